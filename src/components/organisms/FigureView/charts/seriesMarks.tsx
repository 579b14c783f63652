import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, Path, Pattern, Polygon, Polyline, Rect } from 'react-native-svg';

import { useTheme } from '../../../../theme';

// Each series has its own fill, dash and marker, so that colour is never the only signal.
const BAR_FILLS = ['solid', 'hatched', 'hollow'] as const;
const LINE_DASHES = [undefined, '6 4', '2 4'];
const MARKER_SHAPES = ['circle', 'square', 'triangle'] as const;

export const MARKER_RADIUS = 4;
const HATCH_SIZE = 8;
/** A diagonal across the tile, and the two corners that join it to the next tiles. */
const HATCH_PATH = 'M0 8L8 0M-2 2L2 -2M6 10L10 6';

export interface Point {
  x: number;
  y: number;
}

interface SeriesProps {
  seriesIndex: number;
}

export function useSeriesColor(seriesIndex: number): string {
  const { colors } = useTheme();
  return colors.chartSeries[seriesIndex] ?? colors.text;
}

type BarProps = SeriesProps & Point & { width: number; height: number };

export function Bar({ seriesIndex, ...bounds }: BarProps): ReactElement {
  const color = useSeriesColor(seriesIndex);
  const { colors } = useTheme();
  const patternId = useId();
  const fillStyle = BAR_FILLS[seriesIndex] ?? 'solid';
  const fill = { solid: color, hatched: `url(#${patternId})`, hollow: colors.surface }[fillStyle];
  return (
    <G>
      {fillStyle === 'hatched' && (
        <Defs>
          <Pattern
            id={patternId}
            patternUnits="userSpaceOnUse"
            width={HATCH_SIZE}
            height={HATCH_SIZE}
          >
            <Rect width={HATCH_SIZE} height={HATCH_SIZE} fill={colors.surface} />
            <Path d={HATCH_PATH} stroke={color} strokeWidth={2} />
          </Pattern>
        </Defs>
      )}
      <Rect
        {...bounds}
        rx={2}
        fill={fill}
        stroke={color}
        strokeWidth={fillStyle === 'solid' ? 0 : 1.5}
      />
    </G>
  );
}

export function Marker({ seriesIndex, x, y }: SeriesProps & Point): ReactElement {
  const color = useSeriesColor(seriesIndex);
  const [left, right] = [x - MARKER_RADIUS, x + MARKER_RADIUS];
  const [top, bottom] = [y - MARKER_RADIUS, y + MARKER_RADIUS];
  switch (MARKER_SHAPES[seriesIndex] ?? 'circle') {
    case 'circle':
      return <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={color} />;
    case 'square':
      return <Rect x={left} y={top} width={right - left} height={bottom - top} fill={color} />;
    case 'triangle':
      return <Polygon points={[x, top, right, bottom, left, bottom]} fill={color} stroke={color} />;
  }
}

export function SeriesLine({
  seriesIndex,
  points,
}: SeriesProps & { points: Point[] }): ReactElement {
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={useSeriesColor(seriesIndex)}
      strokeWidth={2}
      strokeLinejoin="round"
      strokeDasharray={LINE_DASHES[seriesIndex]}
    />
  );
}
