import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartStudy } from '../../hooks/useStartStudy';
import { Button } from '../atoms/Button';

interface ReviewButtonProps {
  /** The compact form for a navy card that has another primary action. */
  secondary?: boolean;
  testID?: string;
}

export function ReviewButton({ secondary = false, testID }: ReviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const startStudy = useStartStudy();
  return (
    <Button
      testID={testID}
      variant={secondary ? 'onNavy' : 'accent'}
      compact={secondary}
      icon={secondary ? undefined : Play}
      label={t(secondary ? 'home.review.startSecondary' : 'home.review.start')}
      onPress={() => startStudy({ kind: 'review' })}
    />
  );
}
