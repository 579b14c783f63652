import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';

import type { CategoryChartFigure } from '../../../../domain/questions/figure';
import { useLocalize } from '../../../../i18n';
import { ChartFrame, type Plot } from './ChartFrame';
import { Legend } from './Legend';
import { CategoryLabels, MarkLayer, ValueLabel } from './PlotLayers';
import { getBandCenter } from './scales';
import { Bar } from './seriesMarks';
import { useLabelMetrics } from './useLabelMetrics';

/** The share of a category's band that its bars take. */
const BAND_FILL = 0.8;
const MIN_SLOT_WIDTH = 12;
const MAX_SLOT_WIDTH = 64;
const BAR_GAP = 4;
const MIN_GROUP_GAP = 8;

export function BarChart({ figure }: { figure: CategoryChartFigure }): ReactElement {
  const { series, yAxis, showValues = false } = figure;
  const names = figure.categories.map(useLocalize());
  const { lineHeight, getNameWidth, getValueWidth } = useLabelMetrics();
  const minSlotWidth = showValues
    ? getValueWidth(series.flatMap(({ values }) => values))
    : MIN_SLOT_WIDTH;
  const groupGap = series.length > 1 ? MIN_GROUP_GAP : 0;
  const minBandWidth = Math.max(getNameWidth(names), series.length * minSlotWidth + groupGap);
  // Bars start at zero, or at the nearest end of an axis that leaves zero out.
  const baseValue = clamp(0, Math.min(...yAxis.ticks), Math.max(...yAxis.ticks));

  function renderPlot(plot: Plot): ReactElement {
    const fittedSlotWidth = (BAND_FILL * plot.width) / names.length / series.length;
    const slotWidth = Math.max(minSlotWidth, Math.min(fittedSlotWidth, MAX_SLOT_WIDTH));
    const baseY = plot.getY(baseValue);
    const bars = series.flatMap(({ values }, seriesIndex) => {
      const offset = (seriesIndex - (series.length - 1) / 2) * slotWidth;
      return values.map((value, index) => ({
        value,
        seriesIndex,
        x: getBandCenter(index, names.length, plot.width) + offset,
        y: plot.getY(value),
      }));
    });
    return (
      <>
        {showValues &&
          bars.map(({ value, x, y }, index) => (
            <ValueLabel
              key={index}
              value={value}
              x={x}
              y={Math.min(y, baseY) - lineHeight / 2 - 1}
            />
          ))}
        <MarkLayer plot={plot}>
          {bars.map(({ seriesIndex, x, y }, index) => (
            <Bar
              key={index}
              seriesIndex={seriesIndex}
              x={x - (slotWidth - BAR_GAP) / 2}
              y={Math.min(y, baseY)}
              width={slotWidth - BAR_GAP}
              height={Math.abs(baseY - y)}
            />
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
      minPlotWidth={names.length * minBandWidth}
    >
      {renderPlot}
    </ChartFrame>
  );
}
