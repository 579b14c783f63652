import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, useTheme } from '../../theme';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  fill,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={fill === undefined ? 'none' : colors[fill]}
      strokeWidth={strokeWidth}
      style={{ minWidth: size }}
    />
  );
}
