import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { contentColumn, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';

interface ScreenHeaderProps {
  title: string;
  /** An `IconButton` at the end of the row. */
  action?: ReactNode;
  color?: 'text' | 'onNavy';
}

/** The back button and title of a stack screen. */
export function ScreenHeader({ title, action, color = 'text' }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        color={color}
        aria-label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="stem" color={color} centered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
