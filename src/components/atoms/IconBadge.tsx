import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useTheme } from '../../theme';
import { Icon, type LucideIcon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  background?: ColorName;
}

/** An icon on a rounded tile, as at the start of a card or a menu row. */
export function IconBadge({
  size = 44,
  background = 'tint',
  ...iconProps
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon {...iconProps} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});
