/** The KPIs of the member's job role, each with its latest result. */

import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useKpiDashboard } from '../../hooks/useKpiResults';
import { describeKpi, describePoint } from '../../utils/kpiDisplay';
import ListCard from '../common/ListCard';
import LoadErrorBanner from '../common/LoadErrorBanner';
import Section from '../common/Section';
import KpiOutcomeBadge from './KpiOutcomeBadge';

export default function RoleKpiSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const dashboardQuery = useKpiDashboard();
  const cards = dashboardQuery.data?.cards;
  if (!cards) return <LoadErrorBanner query={dashboardQuery} subject="your KPIs" />;
  if (cards.length === 0) return null;

  return (
    <Section title="KPIs">
      {cards.map(({ kpi, current }) => (
        <ListCard
          key={kpi.id}
          icon="stats-chart-outline"
          title={kpi.name}
          subtitle={describeKpi(kpi, formatNumber)}
          accessibilityLabel={`${kpi.name}, ${describePoint(kpi, current, formatNumber)}`}
          trailing={<KpiOutcomeBadge point={current} />}
          onPress={() =>
            navigation.navigate('Main', { screen: 'Tabs', params: { screen: 'Kpis' } })
          }
        />
      ))}
    </Section>
  );
}
