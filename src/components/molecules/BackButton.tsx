import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../theme';
import { IconButton } from '../atoms/IconButton';

export function BackButton({ color }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      color={color}
      aria-label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
