import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PASS_LINE_PERCENT } from '../../domain/mockExam/mockAttempt';
import { formatPercent } from '../../i18n/formatPercent';
import { useTheme } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Reveal } from '../atoms/Reveal';

const VIEW_BOX = '-50 -50 100 100';
const RADIUS = 41;
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;
const MAX_SIZE = 280;

const SIZES = {
  small: { size: 116, strokeWidth: 8.5, textVariant: 'title' },
  large: { size: 196, strokeWidth: 6.5, textVariant: 'display' },
} as const;

interface ScoreGaugeProps {
  /** Null draws the empty track with a dash. */
  percent: number | null;
  caption: string;
  'aria-label': string;
  size?: keyof typeof SIZES;
  onNavy?: boolean;
}

function formatPoint(percent: number, radius: number): string {
  const radians = ((START_DEGREES + (SWEEP_DEGREES * percent) / 100) * Math.PI) / 180;
  return `${(radius * Math.cos(radians)).toFixed(2)} ${(radius * Math.sin(radians)).toFixed(2)}`;
}

function createArcPath(percent: number): string {
  const largeArcFlag = Number((SWEEP_DEGREES * percent) / 100 > 180);
  const end = formatPoint(percent, RADIUS);
  return `M ${formatPoint(0, RADIUS)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}

const PASS_LINE_PATH = `M ${formatPoint(PASS_LINE_PERCENT, RADIUS - 4)} L ${formatPoint(PASS_LINE_PERCENT, RADIUS + 7)}`;

/** A score on an open ring, with a tick at the pass line. It grows with the system text size. */
export function ScoreGauge({
  percent,
  caption,
  size = 'small',
  onNavy = false,
  'aria-label': label,
}: ScoreGaugeProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { strokeWidth, textVariant, size: baseSize } = SIZES[size];
  const width = Math.min(baseSize * Math.max(fontScale, 1), MAX_SIZE);
  const textColor = onNavy ? 'onNavy' : 'text';
  const arcProps = { fill: 'none', strokeWidth, strokeLinecap: 'round' } as const;
  return (
    <View accessible role="img" aria-label={label} style={[styles.gauge, { width, height: width }]}>
      <Svg viewBox={VIEW_BOX} width={width} height={width} style={StyleSheet.absoluteFill}>
        <Path
          {...arcProps}
          d={createArcPath(100)}
          stroke={onNavy ? colors.navyTrack : colors.track}
        />
      </Svg>
      <Reveal effect="zoom" style={StyleSheet.absoluteFill}>
        <Svg viewBox={VIEW_BOX} width={width} height={width}>
          {percent !== null && percent > 0 && (
            <Path {...arcProps} d={createArcPath(percent)} stroke={colors.accent} />
          )}
          <Path {...arcProps} d={PASS_LINE_PATH} stroke={colors[textColor]} strokeWidth={2} />
        </Svg>
      </Reveal>
      <AppText variant={textVariant} font="figures" color={textColor}>
        {formatPercent(percent)}
      </AppText>
      <AppText
        variant="caption"
        color={onNavy ? 'onNavySecondary' : 'secondaryText'}
        centered
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  caption: { maxWidth: '68%' },
});
