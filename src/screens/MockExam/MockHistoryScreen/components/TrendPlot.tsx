import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import {
  createScale,
  getBandCenter,
} from '../../../../components/organisms/FigureView/charts/scales';
import { PASS_LINE_PERCENT } from '../../../../domain/mockExam/mockAttempt';
import type { MockScore } from '../../../../domain/mockExam/mockScore';
import { useTheme } from '../../../../theme';

const HEIGHT = 132;
const MARKER_RADIUS = 5;
const TOP_MARGIN = 8;
/** Percentage points between the baseline and the lowest score or the pass line. */
const BASELINE_MARGIN = 20;

export const PASS_LINE_STROKE = { strokeWidth: 1.5, strokeDasharray: '5 4' } as const;

/** `scores`, oldest first, as a line over equal bands, with the pass line dashed. */
export function TrendPlot({ scores }: { scores: MockScore[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const baselinePercent =
    Math.min(PASS_LINE_PERCENT, ...scores.map(score => score.percent)) - BASELINE_MARGIN;
  const getX = (index: number): number => getBandCenter(index, scores.length, width);
  const getY = createScale({ label: '', ticks: [baselinePercent, 100] }, HEIGHT, TOP_MARGIN);
  const points = scores.map(({ percent }, index) => `${getX(index)},${getY(percent)}`).join(' ');
  const passLineY = getY(PASS_LINE_PERCENT);
  return (
    <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {scores.map(({ percent }, index) => (
            <Line
              key={index}
              x1={getX(index)}
              x2={getX(index)}
              y1={getY(percent)}
              y2={HEIGHT}
              stroke={colors.accentGlow}
              strokeWidth={2}
            />
          ))}
          <Polygon
            points={`${getX(0)},${HEIGHT} ${points} ${getX(scores.length - 1)},${HEIGHT}`}
            fill={colors.accentGlow}
          />
          <Line x2={width} y1={HEIGHT} y2={HEIGHT} stroke={colors.navyTrack} strokeWidth={2} />
          <Line
            {...PASS_LINE_STROKE}
            x2={width}
            y1={passLineY}
            y2={passLineY}
            stroke={colors.onNavySecondary}
          />
          <Polyline
            points={points}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          {scores.map(({ percent, isPassed }, index) => (
            <Circle
              key={index}
              cx={getX(index)}
              cy={getY(percent)}
              r={MARKER_RADIUS}
              fill={isPassed ? colors.accent : colors.primary}
              stroke={colors.accent}
              strokeWidth={2.5}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
});
