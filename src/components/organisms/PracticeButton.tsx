import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useStartStudy } from '../../hooks/useStartStudy';
import { selectExamPracticeIds } from '../../store/planSelectors';
import { Button, type ButtonVariant } from '../atoms/Button';

/** Starts exam-day practice. It needs an exam date that has not passed. */
export function PracticeButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const startStudy = useStartStudy();
  return (
    <Button
      variant={variant}
      icon={Zap}
      label={t('plan.practice.start')}
      onPress={() =>
        startStudy({ kind: 'questions', questionIds: selectExamPracticeIds(store.getState()) })
      }
    />
  );
}
