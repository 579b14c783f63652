import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { AppText } from '../../../../components/atoms/AppText';
import { Icon, type LucideIcon } from '../../../../components/atoms/Icon';
import { Reveal } from '../../../../components/atoms/Reveal';
import { type ColorName, spacing, useTheme } from '../../../../theme';

const SIZE = 168;
const RAY_COUNT = 16;

interface ConfettiBadgeProps {
  icon: LucideIcon;
  color: ColorName;
  fill?: ColorName;
  background: ColorName;
}

/** A badge that scales in, followed by a ring of confetti. */
function ConfettiBadge({ background, ...iconProps }: ConfettiBadgeProps): ReactElement {
  const { colors } = useTheme();
  const rayColors = [colors.accent, colors.action, colors.warningFill, colors.action];
  const viewBox = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
  return (
    <View aria-hidden style={styles.frame}>
      <Reveal effect="zoom" delayMs={160} style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE} viewBox={viewBox}>
          {range(RAY_COUNT).map(index => (
            <Rect
              key={index}
              x={-2.5}
              y={index % 2 === 0 ? -80 : -72}
              width={5}
              height={index % 2 === 0 ? 14 : 5}
              rx={2.5}
              fill={rayColors[index % rayColors.length]}
              transform={`rotate(${(360 * index) / RAY_COUNT})`}
            />
          ))}
        </Svg>
      </Reveal>
      <Reveal effect="zoom" style={styles.badge}>
        <Svg width={SIZE} height={SIZE} viewBox={viewBox} style={StyleSheet.absoluteFill}>
          <Circle r={54} fill={colors[background]} />
        </Svg>
        <View>
          <Icon {...iconProps} size={56} />
        </View>
      </Reveal>
    </View>
  );
}

interface CelebrationProps extends ConfettiBadgeProps {
  title: string;
  message: string;
}

export function Celebration({ title, message, ...badgeProps }: CelebrationProps): ReactElement {
  return (
    <View style={styles.container}>
      <ConfettiBadge {...badgeProps} />
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.sm },
  frame: { width: SIZE, height: SIZE, alignSelf: 'center', marginBottom: spacing.sm },
  badge: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
