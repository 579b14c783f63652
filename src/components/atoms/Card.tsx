import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

/** The primary card of a screen. Its content takes the `onNavy` colours. */
export function NavyCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().navyCard, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  return <Touchable {...touchableProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  navyCard: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
  },
}));
