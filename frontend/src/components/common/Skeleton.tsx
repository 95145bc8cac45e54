/** Pulsing placeholders, shown while content loads for the first time. */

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

type SkeletonShape = 'card' | 'field' | 'paragraph';

interface SkeletonProps {
  shape?: SkeletonShape;
  rowCount?: number;
  /** `screen` has its own gutters; `inline` is for a container that already has them. */
  variant?: 'screen' | 'inline';
}

function SkeletonRow({ shape }: { shape: SkeletonShape }): ReactElement {
  const styles = useStyles();
  switch (shape) {
    case 'card':
      return (
        <Card>
          <Row gap="md">
            <View style={[styles.block, styles.tile]} />
            <Column flex={1} gap="sm">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        </Card>
      );
    case 'field':
      return (
        <Column gap="sm">
          <View style={[styles.block, styles.subtitle]} />
          <Card>
            <View style={[styles.block, styles.title]} />
          </Card>
        </Column>
      );
    case 'paragraph':
      return (
        <Column gap="sm" style={styles.paragraph}>
          <View style={[styles.block, styles.line]} />
          <View style={[styles.block, styles.line]} />
          <View style={[styles.block, styles.title]} />
        </Column>
      );
  }
}

export default function Skeleton({
  shape = 'card',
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
        <SkeletonRow key={index} shape={shape} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flexGrow: 1, flexShrink: 1, gap: SPACING.md, padding: SPACING.lg, overflow: 'hidden' },
  inline: { gap: SPACING.md },
  block: { borderRadius: RADIUS.sm, backgroundColor: colors.border },
  tile: { width: 40, height: 40 },
  paragraph: { paddingBottom: SPACING.md },
  line: { height: 14 },
  title: { width: '70%', height: 14 },
  subtitle: { width: '40%', height: 10 },
}));
