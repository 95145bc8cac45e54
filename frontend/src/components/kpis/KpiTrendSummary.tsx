/** The average, the best value and the on-target count of the periods in a KPI's chart. */

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KpiTrend } from '../../api';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../styles/tokens';
import { summarizeTrend } from '../../utils/kpiDisplay';
import AppText from '../common/AppText';
import Row from '../common/Row';

interface KpiTrendSummaryProps {
  trend: KpiTrend;
}

export default function KpiTrendSummary({ trend }: KpiTrendSummaryProps): ReactElement | null {
  const styles = useStyles();
  const stats = summarizeTrend(trend, useFormatters().formatNumber);
  if (stats.length === 0) return null;

  return (
    <Row wrap style={styles.summary}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible accessibilityLabel={`${label}: ${value}`} style={styles.stat}>
          <AppText variant="title">{value}</AppText>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  stat: { flexGrow: 1, alignItems: 'center' },
}));
