import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_DURATION_MS = 90;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function createPressAnimation(): {
  progress: Animated.Value;
  style: Animated.WithAnimatedObject<ViewStyle>;
} {
  const progress = new Animated.Value(0);
  return {
    progress,
    style: {
      opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.75] }),
      transform: [{ scale: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.98] }) }],
    },
  };
}

/** The base of every control: a labelled pressable that dims and shrinks under the finger. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [animation] = useState(createPressAnimation);
  const animateTo = (toValue: number): void =>
    Animated.timing(animation.progress, {
      toValue,
      duration: isMotionReduced ? 0 : PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[style, animation.style]}
    />
  );
}
