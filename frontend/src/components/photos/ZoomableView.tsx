/** Fills the window. Pinch or double-tap to zoom, drag to pan, and swipe while not zoomed. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ZoomableViewProps {
  /** Receives 1 for a swipe to the left and -1 for one to the right. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const ZOOM_TIMING = { duration: 200 };

export default function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const setClampedOffset = (x: number, y: number): void => {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(x, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(y, -height * overflowRatio, height * overflowRatio));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const ratio = nextScale / scale.get();
    scale.set(nextScale);
    // Keeps the point between the fingers stationary.
    setClampedOffset(
      offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio),
      offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio),
    );
  });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      setClampedOffset(offsetX.get() + changeX, offsetY.get() + changeY);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale, ZOOM_TIMING));
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale), ZOOM_TIMING));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale), ZOOM_TIMING));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  // The gesture's view is not transformed, so its coordinates do not depend on the zoom.
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
