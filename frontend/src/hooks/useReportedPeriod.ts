/** The period that a KPI task reports on, as text. */

import type { TaskSummary } from '../api';
import { describeReportedPeriod } from '../utils/kpiDisplay';
import { useKpis } from './useKpis';

/** Null unless the task reports a KPI. */
export function useReportedPeriod({
  kpiId,
  recurrence,
  periodStart,
}: Pick<TaskSummary, 'kpiId' | 'recurrence' | 'periodStart'>): string | null {
  // `recurrence` holds the period until the KPI is archived or no longer applies to the assignee.
  const { data: kpis } = useKpis({ isEnabled: kpiId !== null && recurrence === 'none' });
  if (!kpiId || !periodStart) return null;
  const period = recurrence === 'none' ? kpis?.find(({ id }) => id === kpiId)?.period : recurrence;
  return period ? describeReportedPeriod(period, periodStart) : null;
}
