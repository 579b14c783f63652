import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { LucideIcon } from './Icon';
import { Tag } from './Tag';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  label: string;
  icon?: LucideIcon;
  /** Fills a chip whose role has no checked state. */
  filled?: boolean;
}

/** A pressable `Tag` inside a full-size touch target. `aria-checked` fills it. */
export function Chip({ label, icon, filled = false, ...touchableProps }: ChipProps): ReactElement {
  const isFilled = filled || touchableProps['aria-checked'] === true;
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.touchTarget}>
      <Tag
        label={label}
        icon={icon}
        color={isFilled ? 'onAction' : 'text'}
        background={isFilled ? 'action' : 'tint'}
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
    paddingVertical: spacing.xs,
  },
});
