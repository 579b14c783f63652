import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';
import { Icon, type LucideIcon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  color?: ColorName;
  fill?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  color = 'text',
  fill,
  background,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon
        icon={icon}
        size={22}
        color={touchableProps.disabled ? 'strongBorder' : color}
        fill={fill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
