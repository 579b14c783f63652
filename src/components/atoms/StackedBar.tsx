import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, spacing, useTheme } from '../../theme';

interface StackedBarProps {
  segments: { count: number; color: ColorName }[];
  height: number;
  gap: number;
}

/** Parts of a whole, each as wide as its `count`. Decorative: the rows beside it give the counts. */
export function StackedBar({ segments, height, gap }: StackedBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { height, gap }]}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ count, color }, index) => (
          <View
            key={index}
            style={[styles.segment, { flexGrow: count, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
  segment: { minWidth: spacing.sm },
});
