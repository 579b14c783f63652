import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { CategoryChartFigure } from '../../../../domain/questions/figure';
import { useLocalize } from '../../../../i18n';
import { spacing } from '../../../../theme';
import { LegendItem } from '../../../molecules/LegendItem';
import { Bar, Marker, SeriesLine } from './seriesMarks';

const SWATCH_HEIGHT = 16;
const SWATCH_WIDTHS = { bar: 20, line: 36 };

interface SwatchProps {
  type: CategoryChartFigure['type'];
  seriesIndex: number;
}

function Swatch({ type, seriesIndex }: SwatchProps): ReactElement {
  const width = SWATCH_WIDTHS[type];
  const y = SWATCH_HEIGHT / 2;
  return (
    <Svg width={width} height={SWATCH_HEIGHT}>
      {type === 'bar' ? (
        <Bar seriesIndex={seriesIndex} x={1} y={1} width={width - 2} height={SWATCH_HEIGHT - 2} />
      ) : (
        <G>
          <SeriesLine seriesIndex={seriesIndex} points={[0, width].map(x => ({ x, y }))} />
          <Marker seriesIndex={seriesIndex} x={width / 2} y={y} />
        </G>
      )}
    </Svg>
  );
}

export function Legend({ figure }: { figure: CategoryChartFigure }): ReactElement | null {
  const localize = useLocalize();
  if (figure.series.every(series => series.name === undefined)) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {figure.series.map(({ name = '' }, index) => (
        <LegendItem key={index} label={localize(name)} color="text">
          <Swatch type={figure.type} seriesIndex={index} />
        </LegendItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
});
