/** The base of every control: dims while pressed, and shrinks unless Reduce Motion is on. */

import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { duration: 150, dampingRatio: 1 };

export default function PressableScale({
  accessibilityRole = 'button',
  disabled,
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const scaleReduction = useReducedMotion() ? 0 : 0.03;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      accessibilityRole={accessibilityRole}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
