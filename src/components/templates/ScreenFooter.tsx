import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomGap } from '../../hooks/useBottomInsets';
import { type ColorName, contentColumn, spacing, useTheme } from '../../theme';

interface ScreenFooterProps {
  background?: ColorName;
  children: ReactNode;
}

/** Keeps the main action within thumb reach, above the home indicator. */
export function ScreenFooter({
  background = 'background',
  children,
}: ScreenFooterProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ paddingBottom: useBottomGap(), backgroundColor: colors[background] }}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
