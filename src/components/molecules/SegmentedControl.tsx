import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';

interface SegmentedControlProps<Value> {
  'aria-label': string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** One choice among a few. The segments stack when the text is large. */
export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
  'aria-label': label,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isInline = !useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isInline && styles.row]}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isInline && styles.equalWidth, isSelected && styles.selected]}
          >
            <AppText variant="note" weight="bold" color={isSelected ? 'onAction' : 'text'} centered>
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { borderRadius: radii.sm, backgroundColor: colors.tint },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
  equalWidth: { flex: 1 },
  selected: { backgroundColor: colors.action },
}));
