/** One member's result for one KPI, in the colour of its band. */

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { KpiPoint, KpiSummary } from '../../api';
import { useTheme } from '../../context/WorkspaceThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { RADIUS, SPACING } from '../../styles/tokens';
import {
  describePoint,
  formatPointOutcome,
  formatShortPeriod,
  getPointTone,
  getTargetFraction,
} from '../../utils/kpiDisplay';
import AppText from '../common/AppText';

interface TeamGridCellProps {
  memberName: string;
  kpi: KpiSummary;
  point: KpiPoint;
  width: number;
  onPress: () => void;
}

export default function TeamGridCell({
  memberName,
  kpi,
  point,
  width,
  onPress,
}: TeamGridCellProps): ReactElement {
  const { tones } = useTheme();
  const { formatNumber } = useFormatters();
  const tone = getPointTone(point);
  const outcome = formatPointOutcome(point);

  // PressableScale would add an animated value to each of the hundreds of mounted cells.
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${memberName}, ${kpi.name}, ${describePoint(kpi, point, formatNumber)}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        { width, backgroundColor: tones[tone].tint },
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant={outcome.endsWith('%') ? 'bodyLarge' : 'caption'}
        weight={point.result ? '700' : '500'}
        tone={tone}
        align="center"
        numberOfLines={2}
      >
        {outcome}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {formatShortPeriod(kpi.period, point.periodStart)}
      </AppText>
      <View
        style={[
          styles.bar,
          { width: width * getTargetFraction(point), backgroundColor: tones[tone].solid },
        ]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', bottom: 0, left: 0, height: 3 },
  pressed: { opacity: 0.6 },
});
