import { type ReactElement, useState } from 'react';
import { Animated, View } from 'react-native';

import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { type ColorName, createThemedStyles, radii, useTheme } from '../../theme';

interface ProgressBarProps {
  percent: number;
  'aria-label': string;
  color?: ColorName;
  /** Draws a tick, such as the pass line. */
  markerPercent?: number;
}

export function ProgressBar({
  percent,
  color = 'accent',
  markerPercent,
  'aria-label': label,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // The native driver cannot translate by a percentage, so the fill moves by the measured width.
  const [trackWidth, setTrackWidth] = useState(0);
  const translateX = useAnimatedTarget(percent).interpolate({
    inputRange: [0, 100],
    outputRange: [-trackWidth, 0],
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.container}
    >
      <View style={styles.track} onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}>
        {trackWidth > 0 && (
          <Animated.View
            style={[styles.fill, { backgroundColor: colors[color], transform: [{ translateX }] }]}
          />
        )}
      </View>
      {markerPercent !== undefined && (
        <View style={[styles.marker, { left: `${markerPercent}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { height: 14, justifyContent: 'center' },
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { flex: 1, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
