import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createThemedStyles } from '../../../../theme';
import { AppText } from '../../../atoms/AppText';
import type { Plot } from './ChartFrame';
import { formatValue } from './scales';
import { useLabelMetrics } from './useLabelMetrics';

export function MarkLayer({ plot, children }: { plot: Plot; children: ReactNode }): ReactElement {
  return (
    <Svg width={plot.width} height={plot.height} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

interface ValueLabelProps {
  value: number;
  /** The center of the label, or its left edge when `anchor` is `start`. */
  x: number;
  y: number;
  anchor?: 'middle' | 'start';
  isTick?: boolean;
}

/** A number on the plot. Its background hides the grid line behind it, so render it before marks. */
export function ValueLabel(props: ValueLabelProps): ReactElement {
  const { value, x, y, anchor = 'middle', isTick = false } = props;
  const styles = useStyles();
  const { lineHeight, getValueWidth } = useLabelMetrics();
  // Twice the estimate, so that a number never wraps.
  const width = 2 * getValueWidth([value]);
  const left = anchor === 'middle' ? x - width / 2 : x;
  return (
    <View style={[styles[anchor], { left, top: y - lineHeight / 2, width }]}>
      <AppText
        variant="caption"
        font="figures"
        weight={isTick ? 'regular' : 'bold'}
        color={isTick ? 'secondaryText' : 'text'}
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
    </View>
  );
}

/** One label under each of the equal bands of the plot. */
export function CategoryLabels({ names }: { names: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.categories}>
      {names.map((name, index) => (
        <AppText
          key={index}
          variant="caption"
          color="secondaryText"
          centered
          style={styles.category}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  middle: { position: 'absolute', alignItems: 'center' },
  start: { position: 'absolute', alignItems: 'flex-start' },
  value: { backgroundColor: colors.surface },
  categories: { flexDirection: 'row' },
  category: { flex: 1 },
}));
