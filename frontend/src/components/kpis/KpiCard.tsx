/** One KPI on a dashboard: the selected period's value against its target, and the chart. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { KpiDashboardCard } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import {
  describeKpi,
  formatPointOutcome,
  formatRelativePeriod,
  getPointTone,
  getTargetFraction,
} from '../../utils/kpiDisplay';
import AppText from '../common/AppText';
import Column from '../common/Column';
import ListCard from '../common/ListCard';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';
import KpiCardActions from './KpiCardActions';
import KpiChart from './KpiChart';
import KpiTrendSummary from './KpiTrendSummary';

interface KpiCardProps {
  card: KpiDashboardCard;
  isOwnDashboard: boolean;
}

export default function KpiCard({ card, isOwnDashboard }: KpiCardProps): ReactElement {
  const { formatNumber } = useFormatters();
  const [selectedPeriodStart, setSelectedPeriodStart] = useState<string | null>(null);
  const { kpi, points, current } = card;
  const point = points.find(({ periodStart }) => periodStart === selectedPeriodStart) ?? current;
  const { result } = point;
  const tone = getPointTone(point);
  const outcome = formatPointOutcome(point);

  return (
    <ListCard
      icon={kpi.direction === 'higher' ? 'trending-up' : 'trending-down'}
      title={kpi.name}
      subtitle={describeKpi({ ...kpi, target: result?.target ?? kpi.target }, formatNumber)}
    >
      <Column gap="xs">
        <AppText variant="caption" tone="secondary">
          {formatRelativePeriod(kpi.period, point.periodStart)}
          {result?.isCorrected && ' · Corrected'}
        </AppText>
        {result ? (
          <Row align="baseline" justify="space-between" wrap>
            <AppText variant="display">
              {formatNumber(result.value)}
              <AppText tone="secondary">{` ${kpi.unit}`}</AppText>
            </AppText>
            <AppText variant="stat" tone={tone}>
              {outcome}
            </AppText>
          </Row>
        ) : (
          <AppText variant="display" weight="500" tone="secondary">
            {outcome}
          </AppText>
        )}
        <ProgressBar
          isLabelHidden
          label={`${kpi.name} against target`}
          valueLabel={outcome}
          fraction={getTargetFraction(point)}
          tone={tone}
        />
      </Column>
      <KpiChart
        trend={card}
        selectedPeriodStart={point.periodStart}
        onSelect={setSelectedPeriodStart}
      />
      <KpiTrendSummary trend={card} />
      <KpiCardActions card={card} point={point} isOwnDashboard={isOwnDashboard} />
    </ListCard>
  );
}
