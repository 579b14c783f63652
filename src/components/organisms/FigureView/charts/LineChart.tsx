import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { CategoryChartFigure } from '../../../../domain/questions/figure';
import { useLocalize } from '../../../../i18n';
import { ChartFrame, type Plot } from './ChartFrame';
import { isSteepMinimum } from './labelLayout';
import { Legend } from './Legend';
import { CategoryLabels, MarkLayer, ValueLabel } from './PlotLayers';
import { getBandCenter } from './scales';
import { Marker, MARKER_RADIUS, SeriesLine } from './seriesMarks';
import { useLabelMetrics } from './useLabelMetrics';

export function LineChart({ figure }: { figure: CategoryChartFigure }): ReactElement {
  const { series, yAxis, showValues = false } = figure;
  const names = figure.categories.map(useLocalize());
  const { lineHeight, getNameWidth, getValueWidth } = useLabelMetrics();
  const valueWidth = showValues ? getValueWidth(series.flatMap(({ values }) => values)) : 0;
  const labelOffset = MARKER_RADIUS + lineHeight / 2;

  function renderPlot(plot: Plot): ReactElement {
    const lowestLabelY = plot.getY(Math.min(...yAxis.ticks)) - lineHeight / 2;
    const lines = series.map(({ values }) => {
      const yCoordinates = values.map(plot.getY);
      return values.map((value, index) => {
        const y = plot.getY(value);
        const isLabelBelow =
          isSteepMinimum(yCoordinates, index, lineHeight) && y + labelOffset < lowestLabelY;
        return {
          value,
          x: getBandCenter(index, names.length, plot.width),
          y,
          labelY: isLabelBelow ? y + labelOffset : y - labelOffset,
        };
      });
    });
    return (
      <>
        {showValues &&
          lines
            .flat()
            .map(({ value, x, labelY }, index) => (
              <ValueLabel key={index} value={value} x={x} y={labelY} />
            ))}
        <MarkLayer plot={plot}>
          {lines.map((points, seriesIndex) => (
            <G key={seriesIndex}>
              <SeriesLine seriesIndex={seriesIndex} points={points} />
              {points.map(({ x, y }, index) => (
                <Marker key={index} seriesIndex={seriesIndex} x={x} y={y} />
              ))}
            </G>
          ))}
        </MarkLayer>
        <CategoryLabels names={names} />
      </>
    );
  }

  return (
    <ChartFrame
      figure={figure}
      xLabel={figure.xLabel}
      legend={<Legend figure={figure} />}
      minPlotWidth={names.length * Math.max(getNameWidth(names), valueWidth)}
    >
      {renderPlot}
    </ChartFrame>
  );
}
