/** The Admin's list of KPIs, grouped by job role, with archived ones last. */

import type { ReactElement } from 'react';

import type { JobRole, KpiSummary } from '../../api';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import ListCard from '../../components/common/ListCard';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Section from '../../components/common/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useJobRoles } from '../../hooks/useJobRoles';
import { useKpis } from '../../hooks/useKpis';
import type { ScreenProps } from '../../navigation/types';
import { describeKpi } from '../../utils/kpiDisplay';

/** A string is a section title. */
type KpiListRow = KpiSummary | string;

function groupKpis(kpis: KpiSummary[], jobRoles: JobRole[]): KpiListRow[] {
  const getSectionTitle = ({ isArchived, jobRoleId }: KpiSummary): string =>
    isArchived ? 'Archived' : (jobRoles.find(({ id }) => id === jobRoleId)?.name ?? 'Active');
  const titles = new Set([...jobRoles.map(({ name }) => name), 'Active', 'Archived']);

  return [...titles].flatMap((title) => {
    const sectionKpis = kpis.filter((kpi) => getSectionTitle(kpi) === title);
    return sectionKpis.length > 0 ? [title, ...sectionKpis] : [];
  });
}

export default function KpiListScreen({ navigation }: ScreenProps<'KpiList'>): ReactElement {
  const kpisQuery = useKpis();
  const { data: jobRoles = [] } = useJobRoles();
  const { formatNumber } = useFormatters();

  function renderRow({ item: row }: { item: KpiListRow }): ReactElement {
    if (typeof row === 'string') return <Section title={row} />;
    return (
      <ListCard
        icon={row.isArchived ? 'archive-outline' : 'stats-chart-outline'}
        tone={row.isArchived ? 'neutral' : 'accent'}
        title={row.name}
        subtitle={describeKpi(row, formatNumber)}
        onPress={() => navigation.navigate('KpiEditor', { kpiId: row.id })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="KPIs" />
      <OfflineBanner />
      <QueryBoundary query={kpisQuery}>
        {(kpis) => (
          <List
            data={groupKpis(kpis, jobRoles)}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={renderRow}
            onRefresh={kpisQuery.refetch}
            hasFloatingButton
            ListEmptyComponent={
              <EmptyState
                icon="stats-chart-outline"
                title="No KPIs yet"
                hint="A KPI is a number that a job role reports each day, week or month, with a target to reach."
                action={{ label: 'Create a KPI', onPress: () => navigation.navigate('KpiEditor') }}
              />
            }
          />
        )}
      </QueryBoundary>
      <FloatingButton label="New KPI" onPress={() => navigation.navigate('KpiEditor')} />
    </Screen>
  );
}
