/** The team's task figures, and the grid of its members and KPIs. */

import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';

import FilterChip from '../../components/common/FilterChip';
import IconButton from '../../components/common/IconButton';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatStrip from '../../components/common/StatStrip';
import NoKpisState from '../../components/kpis/NoKpisState';
import PeriodBar from '../../components/kpis/PeriodBar';
import { createGridRows } from '../../components/teamPerformance/gridLayout';
import TeamGrid from '../../components/teamPerformance/TeamGrid';
import { useJobRoles } from '../../hooks/useJobRoles';
import { useTeamPerformance } from '../../hooks/useKpiResults';
import type { ScreenProps } from '../../navigation/types';

export default function TeamPerformanceScreen({
  navigation,
}: ScreenProps<'TeamPerformance'>): ReactElement {
  const [date, setDate] = useState<string>();
  const [jobRoleId, setJobRoleId] = useState<string | null>(null);
  const { data: jobRoles } = useJobRoles();
  const performanceQuery = useTeamPerformance({ date, jobRoleId: jobRoleId ?? undefined });
  const team = performanceQuery.data;
  const rows = useMemo(() => (team ? createGridRows(team, jobRoles ?? []) : []), [team, jobRoles]);
  const onTimePercent = team?.stats.onTimePercent ?? null;

  return (
    <Screen>
      <ScreenHeader
        title="Team performance"
        actions={
          <IconButton
            variant="header"
            icon="share-outline"
            label="Export report"
            onPress={() => navigation.navigate('KpiExport')}
          />
        }
      >
        <StatStrip
          stats={[
            { label: 'Overdue', value: team?.stats.overdueCount ?? '–' },
            { label: 'Awaiting review', value: team?.stats.awaitingReviewCount ?? '–' },
            { label: 'On time, 7 days', value: onTimePercent === null ? '–' : `${onTimePercent}%` },
          ]}
        />
      </ScreenHeader>
      <OfflineBanner />
      <PeriodBar date={date} onChange={setDate} today={team?.today} kpis={team?.kpis}>
        <FilterChip
          label="Job role"
          clearLabel="All job roles"
          options={(jobRoles ?? []).map(({ id, name }) => ({ value: id, label: name }))}
          value={jobRoleId}
          onChange={setJobRoleId}
        />
      </PeriodBar>
      <QueryBoundary query={performanceQuery}>
        {() =>
          rows.length === 0 ? (
            <NoKpisState variant="others" />
          ) : (
            <TeamGrid
              rows={rows}
              onMemberPress={(memberId) => navigation.navigate('MemberKpis', { memberId, date })}
              onRefresh={performanceQuery.refetch}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
