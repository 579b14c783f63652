import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { Icon, type LucideIcon } from '../atoms/Icon';

export interface IllustrationProps {
  icon: LucideIcon;
  tone?: 'accent' | 'warning';
}

const WIDTH = 176;
const HEIGHT = 140;
const BADGE = { x: 126, y: 100, radius: 26 };
const ICON_SIZE = 26;

/** A stack of question cards with a badge that names the state. */
export function Illustration({ icon, tone = 'accent' }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const badgeColor = tone === 'accent' ? colors.accent : colors.warningFill;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={88} cy={70} r={66} fill={colors.tint} />
        <Circle cx={14} cy={40} r={5} fill={badgeColor} />
        <Circle cx={164} cy={30} r={3.5} fill={colors.strongBorder} />
        <Rect
          x={46}
          y={22}
          width={76}
          height={92}
          rx={12}
          fill={colors.navyTrack}
          transform="rotate(-11 84 68)"
        />
        <G transform="rotate(4 90 70)">
          <Rect
            x={52}
            y={24}
            width={76}
            height={92}
            rx={12}
            fill={colors.surface}
            stroke={colors.track}
          />
          <Rect x={63} y={38} width={50} height={7} rx={3.5} fill={colors.action} />
          {[58, 75, 92].map(y => (
            <G key={y}>
              <Circle cx={68} cy={y + 3} r={5} fill={y === 58 ? badgeColor : colors.track} />
              <Rect x={78} y={y} width={34} height={6} rx={3} fill={colors.track} />
            </G>
          ))}
        </G>
        <Circle cx={BADGE.x} cy={BADGE.y} r={BADGE.radius} fill={badgeColor} />
      </Svg>
      <View style={styles.icon}>
        <Icon icon={icon} size={ICON_SIZE} color="onAccent" strokeWidth={2.4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  icon: { position: 'absolute', left: BADGE.x - ICON_SIZE / 2, top: BADGE.y - ICON_SIZE / 2 },
});
