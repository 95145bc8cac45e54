/** A member's KPI cards under a header that counts them by band. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useKpiDashboard } from '../../hooks/useKpiResults';
import { useMemberLookup } from '../../hooks/useMembers';
import { useCurrentMember } from '../../hooks/useSession';
import { formatCount } from '../../utils/formatters';
import { KPI_BANDS } from '../../utils/kpiDisplay';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import OfflineBanner from '../common/OfflineBanner';
import QueryBoundary from '../common/QueryBoundary';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ScrollContent from '../common/ScrollContent';
import StatStrip from '../common/StatStrip';
import KpiCard from './KpiCard';
import NoKpisState from './NoKpisState';
import PeriodBar from './PeriodBar';

interface KpiDashboardProps {
  /** Undefined on the KPIs tab, which shows the signed-in member. */
  memberId?: string;
  initialDate?: string;
}

export default function KpiDashboard({ memberId, initialDate }: KpiDashboardProps): ReactElement {
  const navigation = useAppNavigation();
  const currentMember = useCurrentMember();
  const { getMemberName } = useMemberLookup();
  const [date, setDate] = useState(initialDate);
  const dashboardQuery = useKpiDashboard({ memberId, date });
  const { cards, today } = dashboardQuery.data ?? {};
  const isOwnDashboard = memberId === undefined || memberId === currentMember.id;
  const hasNoKpis = cards?.length === 0;
  const stats = Object.entries(KPI_BANDS).map(([band, { label }]) => ({
    label,
    value: cards?.filter(({ current }) => current.result?.band === band).length ?? '–',
  }));

  const actions = (
    <>
      {!memberId && currentMember.appRole !== 'employee' && (
        <IconButton
          variant="header"
          icon="people-outline"
          label="Open team performance"
          onPress={() => navigation.navigate('TeamPerformance')}
        />
      )}
      <IconButton
        variant="header"
        icon="share-outline"
        label="Export report"
        onPress={() => navigation.navigate('KpiExport', { memberId: memberId ?? currentMember.id })}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        variant={memberId ? 'stack' : 'tab'}
        title={memberId ? getMemberName(memberId) : 'My KPIs'}
        actions={actions}
      >
        {!hasNoKpis && <StatStrip stats={stats} />}
      </ScreenHeader>
      <OfflineBanner />
      {(!hasNoKpis || date !== undefined) && (
        <PeriodBar date={date} onChange={setDate} today={today} kpis={cards?.map(({ kpi }) => kpi)}>
          <AppText weight="600" tone="secondary">
            {cards && formatCount(cards.length, 'KPI')}
          </AppText>
        </PeriodBar>
      )}
      <QueryBoundary query={dashboardQuery}>
        {(dashboard) => (
          <ScrollContent onRefresh={dashboardQuery.refetch}>
            {hasNoKpis && <NoKpisState variant={memberId ? 'others' : 'own'} />}
            {dashboard.cards.map((card) => (
              <KpiCard key={`${card.kpi.id}/${date}`} card={card} isOwnDashboard={isOwnDashboard} />
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
