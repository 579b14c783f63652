import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { type ColorName, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  background: ColorName | null;
  content: ColorName;
}

const VARIANT_COLORS = {
  /** The one primary action of a screen. */
  accent: { background: 'accent', content: 'onAccent' },
  filled: { background: 'action', content: 'onAction' },
  tinted: { background: 'tint', content: 'text' },
  /** For a tinted panel. */
  surface: { background: 'surface', content: 'text' },
  danger: { background: 'danger', content: 'onDanger' },
  text: { background: null, content: 'secondaryText' },
  dangerText: { background: null, content: 'danger' },
  onNavy: { background: 'navyControl', content: 'onNavy' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { background: 'track', content: 'secondaryText' };

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  compact?: boolean;
  disabled?: boolean;
  /** For a `label` that is ambiguous out of context. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  compact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  // At a large font scale `icon` is hidden, to widen `label`.
  const isIconVisible = !useIsLargeText();
  const { background, content } = touchableProps.disabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        compact && styles.compact,
        background !== null && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && isIconVisible && <Icon icon={icon} color={content} size={compact ? 18 : 20} />}
      <AppText
        variant={compact ? 'note' : 'label'}
        weight="bold"
        color={content}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.sm },
  label: { flexShrink: 1 },
});
