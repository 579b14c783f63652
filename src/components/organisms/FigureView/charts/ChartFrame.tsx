import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { ChartFigure, FigureText } from '../../../../domain/questions/figure';
import { useLocalize } from '../../../../i18n';
import { spacing, useTheme } from '../../../../theme';
import { AppText } from '../../../atoms/AppText';
import { Card } from '../../../atoms/Card';
import { HorizontalScroller } from '../HorizontalScroller';
import { createScale, formatValue, type Scale } from './scales';
import { useLabelMetrics } from './useLabelMetrics';

const MIN_AXIS_HEIGHT = 180;
/** The least distance between two ticks, in label heights. */
const MIN_TICK_SPACING = 1.25;

export interface Plot {
  width: number;
  height: number;
  getY: Scale;
}

interface ChartFrameProps {
  figure: ChartFigure;
  xLabel?: FigureText;
  legend?: ReactNode;
  /** Below this width the labels would collide, so the plot scrolls instead. */
  minPlotWidth: number;
  /** Absolutely positioned marks and labels, then the labels of the x axis. */
  children: (plot: Plot) => ReactNode;
}

interface AxisProps {
  ticks: number[];
  getY: Scale;
}

function TickLabels({ ticks, getY }: AxisProps): ReactElement {
  const { lineHeight } = useLabelMetrics();
  // Offset within the flow, not absolute, so that the column is as wide as the widest label.
  return (
    <View style={styles.tickLabels}>
      {ticks.map((tick, index) => (
        <View
          key={tick}
          style={{ top: getY(tick) - (index + 0.5) * lineHeight, height: lineHeight }}
        >
          <AppText variant="caption" font="figures" color="secondaryText">
            {formatValue(tick)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function GridLines({ ticks, getY, width, height }: AxisProps & Plot): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height}>
      {ticks.map((tick, index) => (
        <Line
          key={tick}
          x1={0}
          x2={width}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={index === 0 || tick === 0 ? colors.strongBorder : colors.track}
        />
      ))}
    </Svg>
  );
}

/**
 * The card, axis titles, y axis and text alternative that every chart shares. Labels are native
 * text over the SVG, because SVG text neither wraps nor follows the system text size.
 */
export function ChartFrame(props: ChartFrameProps): ReactElement {
  const { figure, xLabel, legend, minPlotWidth, children } = props;
  const localize = useLocalize();
  const { lineHeight } = useLabelMetrics();
  const { ticks, label } = figure.yAxis;

  const axisHeight = Math.max(MIN_AXIS_HEIGHT, (ticks.length - 1) * MIN_TICK_SPACING * lineHeight);
  const hasValueLabels = 'showValues' in figure && figure.showValues;
  // Half a tick label, or a whole value label, fits above the last tick.
  const axisTop = hasValueLabels ? lineHeight + spacing.xs : lineHeight / 2;
  const height = axisTop + axisHeight + lineHeight / 2;
  const getY = createScale(figure.yAxis, axisTop + axisHeight, axisTop);

  function renderPlot(viewportWidth: number): ReactElement {
    const plot = { width: Math.max(viewportWidth, minPlotWidth), height, getY };
    return (
      <View style={[styles.plotContent, { width: plot.width }]}>
        <GridLines ticks={ticks} {...plot} />
        {children(plot)}
      </View>
    );
  }

  return (
    <Card accessible role="img" aria-label={localize(figure.altText)} style={styles.card}>
      <AppText variant="caption" weight="bold" color="secondaryText">
        {localize(label)}
      </AppText>
      <View style={styles.body}>
        <TickLabels ticks={ticks} getY={getY} />
        <HorizontalScroller style={styles.plot}>{renderPlot}</HorizontalScroller>
      </View>
      {xLabel !== undefined && (
        <AppText variant="caption" weight="bold" color="secondaryText" centered>
          {localize(xLabel)}
        </AppText>
      )}
      {legend}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  body: { flexDirection: 'row', gap: spacing.sm },
  tickLabels: { alignItems: 'flex-end' },
  plot: { flex: 1 },
  plotContent: { overflow: 'hidden' },
});
