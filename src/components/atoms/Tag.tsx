import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type LucideIcon } from './Icon';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  background?: ColorName;
}

/** A pill-shaped label. `Chip` is the pressable form. */
export function Tag({ label, icon, color = 'text', background = 'tint' }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="caption" weight="bold" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
});
