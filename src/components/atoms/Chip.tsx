import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import type { LucideIcon } from './Icon';
import { Tag } from './Tag';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  label: string;
  icon?: LucideIcon;
}

/** A pressable `Tag` inside a full-size touch target. `aria-checked` fills it. */
export function Chip({ label, icon, ...touchableProps }: ChipProps): ReactElement {
  const isChecked = touchableProps['aria-checked'] === true;
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.touchTarget}>
      <Tag
        label={label}
        icon={icon}
        color={isChecked ? 'onAction' : 'text'}
        background={isChecked ? 'action' : 'tint'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
});
