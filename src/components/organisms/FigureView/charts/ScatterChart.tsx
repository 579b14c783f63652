import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Line } from 'react-native-svg';

import type { ScatterChartFigure } from '../../../../domain/questions/figure';
import { useTheme } from '../../../../theme';
import { ChartFrame, type Plot } from './ChartFrame';
import { MarkLayer, ValueLabel } from './PlotLayers';
import { createScale } from './scales';
import { Marker } from './seriesMarks';
import { useLabelMetrics } from './useLabelMetrics';

export function ScatterChart({ figure }: { figure: ScatterChartFigure }): ReactElement {
  const { xAxis, yAxis, points } = figure;
  const { colors } = useTheme();
  const { lineHeight, getValueWidth } = useLabelMetrics();
  const tickWidth = getValueWidth(xAxis.ticks);

  function renderPlot(plot: Plot): ReactElement {
    const getX = createScale(xAxis, tickWidth / 2, plot.width - tickWidth / 2);
    return (
      <>
        <MarkLayer plot={plot}>
          {xAxis.ticks.map((tick, index) => (
            <Line
              key={tick}
              x1={getX(tick)}
              x2={getX(tick)}
              y1={plot.getY(Math.max(...yAxis.ticks))}
              y2={plot.getY(Math.min(...yAxis.ticks))}
              stroke={index === 0 ? colors.strongBorder : colors.track}
            />
          ))}
          {points.map(([x, y], index) => (
            <Marker key={index} seriesIndex={0} x={getX(x)} y={plot.getY(y)} />
          ))}
        </MarkLayer>
        <View style={{ height: lineHeight }}>
          {xAxis.ticks.map(tick => (
            <ValueLabel key={tick} value={tick} x={getX(tick)} y={lineHeight / 2} isTick />
          ))}
        </View>
      </>
    );
  }

  return (
    <ChartFrame figure={figure} xLabel={xAxis.label} minPlotWidth={xAxis.ticks.length * tickWidth}>
      {renderPlot}
    </ChartFrame>
  );
}
