import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { BoxChartFigure, BoxSummary } from '../../../../domain/questions/figure';
import { useLocalize } from '../../../../i18n';
import { spacing, useTheme } from '../../../../theme';
import { ChartFrame, type Plot } from './ChartFrame';
import { spreadPositions } from './labelLayout';
import { CategoryLabels, MarkLayer, ValueLabel } from './PlotLayers';
import { getBandCenter } from './scales';
import { MARKER_RADIUS, useSeriesColor } from './seriesMarks';
import { useLabelMetrics } from './useLabelMetrics';

const BOX_WIDTH = 40;
const WHISKER_CAP_WIDTH = 20;

interface BoxProps {
  box: BoxSummary;
  x: number;
  plot: Plot;
}

function getDescendingValues({ min, q1, median, q3, max, outliers = [] }: BoxSummary): number[] {
  return [...new Set([min, q1, median, q3, max, ...outliers])].sort((a, b) => b - a);
}

function Box({ box, x, plot: { getY } }: BoxProps): ReactElement {
  const { colors } = useTheme();
  const left = x - BOX_WIDTH / 2;
  const getCapPath = (value: number): string =>
    `M${x - WHISKER_CAP_WIDTH / 2} ${getY(value)}h${WHISKER_CAP_WIDTH}`;
  return (
    <G stroke={useSeriesColor(0)} strokeWidth={1.5}>
      <Path
        d={`M${x} ${getY(box.min)}V${getY(box.max)}${getCapPath(box.min)}${getCapPath(box.max)}`}
      />
      <Rect
        x={left}
        y={getY(box.q3)}
        width={BOX_WIDTH}
        height={getY(box.q1) - getY(box.q3)}
        rx={2}
        fill={colors.tint}
      />
      <Path d={`M${left} ${getY(box.median)}h${BOX_WIDTH}`} strokeWidth={3} />
      {box.outliers?.map((value, index) => (
        <Circle key={index} cx={x} cy={getY(value)} r={MARKER_RADIUS} fill={colors.surface} />
      ))}
    </G>
  );
}

function BoxValues({ box, x, plot: { getY, height } }: BoxProps): ReactElement[] {
  const { lineHeight } = useLabelMetrics();
  const values = getDescendingValues(box);
  const positions = spreadPositions(values.map(getY), lineHeight, height);
  return values.map((value, index) => (
    <ValueLabel
      key={value}
      value={value}
      x={x + BOX_WIDTH / 2 + spacing.xs}
      y={positions[index] ?? getY(value)}
      anchor="start"
    />
  ));
}

export function BoxChart({ figure }: { figure: BoxChartFigure }): ReactElement {
  const { boxes, showValues = false } = figure;
  const localize = useLocalize();
  const names = boxes.map(box => localize(box.name));
  const { getNameWidth, getValueWidth } = useLabelMetrics();
  const margin = showValues ? getValueWidth(boxes.flatMap(getDescendingValues)) : spacing.xs;
  const minBandWidth = Math.max(getNameWidth(names), BOX_WIDTH + 2 * margin);

  function renderPlot(plot: Plot): ReactElement {
    const boxProps = boxes.map((box, index) => ({
      box,
      x: getBandCenter(index, boxes.length, plot.width),
      plot,
    }));
    return (
      <>
        {showValues && boxProps.map((props, index) => <BoxValues key={index} {...props} />)}
        <MarkLayer plot={plot}>
          {boxProps.map((props, index) => (
            <Box key={index} {...props} />
          ))}
        </MarkLayer>
        <CategoryLabels names={names} />
      </>
    );
  }

  return (
    <ChartFrame figure={figure} minPlotWidth={boxes.length * minBandWidth}>
      {renderPlot}
    </ChartFrame>
  );
}
