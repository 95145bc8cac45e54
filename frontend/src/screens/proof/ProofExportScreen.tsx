/** Every expected check of an asset or a series in a date range, before it is exported. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ProofRow } from '../../api';
import DateRangeField from '../../components/common/DateRangeField';
import EmptyState from '../../components/common/EmptyState';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import StatStrip from '../../components/common/StatStrip';
import ProofExportActions from '../../components/proof/ProofExportActions';
import ProofRowCard from '../../components/proof/ProofRowCard';
import { useProofReport } from '../../hooks/useProof';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/ApiError';
import { getMonthToDate } from '../../utils/dateRanges';
import { formatCount } from '../../utils/formatters';
import { countOutcome } from '../../utils/proof/proofOutcomes';

const STAT_OUTCOMES = [
  { label: 'On time', outcome: 'done' },
  { label: 'Late', outcome: 'late' },
  { label: 'Not done', outcome: 'not_done' },
  { label: 'Missed', outcome: 'missed' },
] as const;

function createStats(rows: ProofRow[] | undefined): { label: string; value: number | string }[] {
  return STAT_OUTCOMES.map(({ label, outcome }) => ({
    label,
    value: rows ? countOutcome(rows, outcome) : '–',
  }));
}

export default function ProofExportScreen({ route }: ScreenProps<'ProofExport'>): ReactElement {
  const { subject, title } = route.params;
  const [range, setRange] = useState(() => getMonthToDate());
  const filters = { ...subject, ...range };
  const reportQuery = useProofReport(filters);
  const report = reportQuery.data;

  const emptyState = hasErrorCode(reportQuery.error, 'LIMIT_EXCEEDED') ? (
    <EmptyState
      icon="layers-outline"
      title="Too many checks"
      hint="One export holds 5,000 checks. Choose fewer days."
    />
  ) : (
    <QueryBoundary query={reportQuery} skeleton={<Skeleton variant="inline" />}>
      {() => (
        <EmptyState icon="calendar-outline" title="No checks were due" hint="Choose other dates." />
      )}
    </QueryBoundary>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Proof of checks"
        subtitle={
          report ? `${formatCount(report.rows.length, 'expected check')} · ${title}` : title
        }
      >
        <StatStrip stats={createStats(report?.rows)} />
      </ScreenHeader>
      <OfflineBanner />
      <List
        data={report?.rows}
        onRefresh={reportQuery.refetch}
        renderItem={({ item }) => <ProofRowCard row={item} />}
        ListHeaderComponent={<DateRangeField value={range} onChange={setRange} />}
        ListEmptyComponent={emptyState}
      />
      {report && report.rows.length > 0 && <ProofExportActions filters={filters} report={report} />}
    </Screen>
  );
}
