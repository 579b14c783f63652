import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title: string;
  /** An `IconButton` at the end of the row. */
  action?: ReactNode;
  color?: 'text' | 'onNavy';
}

/** The back button and title of a stack screen. */
export function ScreenHeader({ title, action, color = 'text' }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton color={color} />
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
