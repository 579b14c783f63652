import { StyleSheet } from 'react-native';

import { contentColumn, spacing } from '../../theme';

export const pageStyles = StyleSheet.create({
  /** The `contentContainerStyle` of a screen's scroll view or list. */
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
});
