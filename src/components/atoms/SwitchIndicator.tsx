import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { createThemedStyles, radii } from '../../theme';
import { Icon } from './Icon';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

/** A presentational switch. The control around it has the role, the state and the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, { transform: [{ translateX }] }]}
      >
        {isOn && <Icon icon={Check} size={14} strokeWidth={3} color="accent" />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onNavy,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));
