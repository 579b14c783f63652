import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';

interface RevealProps extends ViewProps {
  effect?: 'rise' | 'zoom';
  delayMs?: number;
}

/** Fades its children in when it mounts. */
export function Reveal({
  effect = 'rise',
  delayMs,
  style,
  ...viewProps
}: RevealProps): ReactElement {
  const opacity = useAnimatedTarget(1, {
    initialValue: 0,
    durationMs: effect === 'rise' ? 180 : 420,
    delayMs,
  });
  const transform =
    effect === 'rise'
      ? [{ translateY: opacity.interpolate({ inputRange: [0, 1], outputRange: [16, 0] }) }]
      : [{ scale: opacity.interpolate({ inputRange: [0, 0.8, 1], outputRange: [0.4, 1.1, 1] }) }];
  return <Animated.View {...viewProps} style={[style, { opacity, transform }]} />;
}
