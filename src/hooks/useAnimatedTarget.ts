import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

interface AnimationOptions {
  /** The value at mount. Defaults to `target`, which skips the first animation. */
  initialValue?: number;
  durationMs?: number;
  delayMs?: number;
}

/** A native-driver value that eases to `target`, or jumps to it under reduced motion. */
export function useAnimatedTarget(
  target: number,
  { initialValue = target, durationMs = 220, delayMs = 0 }: AnimationOptions = {},
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : initialValue));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: isMotionReduced ? 0 : durationMs,
      delay: isMotionReduced ? 0 : delayMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [delayMs, durationMs, isMotionReduced, target, value]);
  return value;
}
