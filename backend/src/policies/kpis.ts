/** Rules of a KPI: its definition, the periods that have a report, and the band of a value. */
import { addHours } from 'date-fns/addHours';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import { createFieldError } from '../errors.js';
import type { ChecklistItemDefinition } from '../schemas/checklists.js';
import type { KpiBand, KpiPoint } from '../schemas/kpiResults.js';
import type { Kpi } from '../schemas/kpis.js';
import type { PeriodType } from '../schemas/recurrence.js';
import { getStartOfDay, getWeekday, shiftPeriod } from './calendar.js';

const MIN_GREEN_PERCENT = 100;
const MIN_AMBER_PERCENT = 70;

type KpiDefinition = Pick<Kpi, 'target' | 'direction' | 'sourceItemLabel' | 'checklistItems'>;

export function isSourceItem(item: ChecklistItemDefinition, sourceItemLabel: string): boolean {
  return item.kind === 'number' && item.label === sourceItemLabel;
}

export function assertValidKpi(kpi: KpiDefinition): void {
  const { target, direction, sourceItemLabel, checklistItems } = kpi;
  if (target === 0 && direction === 'higher') {
    throw createFieldError('VALIDATION_FAILED', 'target', 'target 0 requires direction lower');
  }
  const sourceItems = checklistItems.filter((item) => isSourceItem(item, sourceItemLabel));
  if (sourceItems.length !== 1 || !sourceItems[0]?.required) {
    throw createFieldError(
      'VALIDATION_FAILED',
      'sourceItemLabel',
      `sourceItemLabel "${sourceItemLabel}" must name exactly one number item of checklistItems, which must be required`,
    );
  }
}

export function isReportingPeriod(
  period: PeriodType,
  periodStart: string,
  workingDays: number[],
): boolean {
  return period !== 'daily' || workingDays.includes(getWeekday(periodStart));
}

/** A day off is left out of a chart, unless it had a task under earlier working days. */
export function isChartedPoint(
  period: PeriodType,
  point: KpiPoint,
  workingDays: number[],
): boolean {
  return point.taskId !== null || isReportingPeriod(period, point.periodStart, workingDays);
}

/** The period ends at its last millisecond, so that a task without grace is due within its period. */
export function calculateKpiDueAt(
  { period, graceHours }: Pick<Kpi, 'period' | 'graceHours'>,
  periodStart: string,
  timeZone: string,
): Date {
  const nextPeriodStartsAt = getStartOfDay(shiftPeriod(periodStart, period, 1), timeZone);
  return addHours(subMilliseconds(nextPeriodStartsAt, 1), graceHours);
}

export function getBand(kpiValue: {
  value: number;
  percent: number;
  direction: Kpi['direction'];
}): KpiBand {
  const { value, percent, direction } = kpiValue;
  if (percent >= MIN_GREEN_PERCENT || (direction === 'lower' && value <= 0)) return 'green';
  return percent >= MIN_AMBER_PERCENT ? 'amber' : 'red';
}
