/** Creates a KPI, or edits the one named by the route. */

import type { ReactElement } from 'react';

import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import KpiForm from '../../components/kpiEditor/KpiForm';
import { useKpi } from '../../hooks/useKpis';
import type { ScreenProps } from '../../navigation/types';

function SavedKpiForm({ kpiId }: { kpiId: string }): ReactElement {
  const kpiQuery = useKpi(kpiId);
  return (
    <QueryBoundary query={kpiQuery} skeleton={<Skeleton shape="field" />}>
      {(kpi) => <KpiForm kpi={kpi} />}
    </QueryBoundary>
  );
}

export default function KpiEditorScreen({ route }: ScreenProps<'KpiEditor'>): ReactElement {
  const kpiId = route.params?.kpiId;
  return (
    <Screen>
      <ScreenHeader title={kpiId ? 'Edit KPI' : 'New KPI'} />
      {kpiId ? <SavedKpiForm kpiId={kpiId} /> : <KpiForm />}
    </Screen>
  );
}
