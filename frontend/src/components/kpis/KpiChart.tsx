/** A KPI's line chart. A tap selects a period; a screen reader steps through them as a slider. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { KpiTrend } from '../../api';
import { useTheme } from '../../context/WorkspaceThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { renderKpiChart } from '../../utils/kpiChart';
import { describePoint } from '../../utils/kpiDisplay';

interface KpiChartProps {
  trend: KpiTrend;
  selectedPeriodStart: string;
  onSelect: (periodStart: string) => void;
}

const CHART_HEIGHT = 164;
const WIDTH_BEFORE_LAYOUT = 320;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export default function KpiChart({
  trend,
  selectedPeriodStart,
  onSelect,
}: KpiChartProps): ReactElement {
  const theme = useTheme();
  const { formatNumber } = useFormatters();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const { kpi, points } = trend;
  const selectedIndex = points.findIndex(({ periodStart }) => periodStart === selectedPeriodStart);
  const selectedPoint = points[selectedIndex];
  const { markup, geometry } = renderKpiChart(trend, {
    width,
    height: CHART_HEIGHT,
    theme,
    formatNumber,
    selectedIndex,
  });

  function selectIndex(index: number): void {
    const point = points[index];
    if (point) onSelect(point.periodStart);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={`${kpi.name} chart, ${points.length} periods`}
      aria-valuetext={selectedPoint && describePoint(kpi, selectedPoint, formatNumber)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        selectIndex(geometry.getIndex(nativeEvent.locationX))
      }
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={styles.chart}
    >
      <SvgXml xml={markup} width={width} height={CHART_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  // locationX is relative to the touched view, so the shapes must not receive touches.
  chart: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'box-only' },
});
