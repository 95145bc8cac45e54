/** Pulsing placeholder cards, shown while content loads for the first time. */

import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../styles/tokens';
import Card from './Card';
import Column from './Column';
import Row from './Row';

interface SkeletonProps {
  rowCount?: number;
  /** `screen` has its own gutters; `inline` is for a container that already has them. */
  variant?: 'screen' | 'inline';
}

export default function Skeleton({
  rowCount = 4,
  variant = 'screen',
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the repetition under Reduce Motion.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading"
      style={[styles[variant], animatedStyle]}
    >
      {Array.from({ length: rowCount }, (_value, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.block, styles.tile]} />
            <Column flex={1} gap="sm">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flexGrow: 1, flexShrink: 1, gap: SPACING.md, padding: SPACING.lg, overflow: 'hidden' },
  inline: { gap: SPACING.md },
  block: { borderRadius: RADIUS.sm, backgroundColor: colors.border },
  tile: { width: 40, height: 40 },
  title: { width: '70%', height: 14 },
  subtitle: { width: '40%', height: 10 },
}));
