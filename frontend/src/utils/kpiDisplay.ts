/** The words and tones in which KPIs and their values are shown, on screen and in a PDF. */

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { KpiBand, KpiPoint, KpiSummary, PeriodType } from '../api';
import type { Tone } from '../styles/theme';
import { formatDate, formatDay } from './formatters';

export type NumberFormatter = (value: number, unit?: string) => string;

export const PERIOD_LABELS: Record<PeriodType, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const KPI_BANDS: Record<KpiBand, { label: string; tone: Tone }> = {
  green: { label: 'On target', tone: 'success' },
  amber: { label: 'Near target', tone: 'warning' },
  red: { label: 'Off target', tone: 'error' },
};

const STATUS_LABELS: Record<KpiPoint['status'], string> = {
  approved: 'Approved',
  awaiting_review: 'Awaiting review',
  not_done: 'Not done',
  no_report: 'No report',
};

export function getPointTone({ result }: KpiPoint): Tone {
  return result ? KPI_BANDS[result.band].tone : 'neutral';
}

/** "80%", "Target met" for a zero where lower is better, or why the point has no value. */
export function formatPointOutcome({ result, status }: KpiPoint): string {
  if (!result) return STATUS_LABELS[status];
  return result.band === 'green' && result.percent === 0 ? 'Target met' : `${result.percent}%`;
}

/** "8 Jan 2027", "Week of 4 Jan 2027" or "January 2027" */
export function formatPeriod(period: PeriodType, periodStart: string): string {
  if (period === 'monthly') return format(parseISO(periodStart), 'MMMM yyyy');
  return period === 'weekly' ? `Week of ${formatDate(periodStart)}` : formatDate(periodStart);
}

/** As `formatPeriod`, but a day is named relative to today. */
export function formatRelativePeriod(period: PeriodType, periodStart: string): string {
  return period === 'daily' ? formatDay(periodStart) : formatPeriod(period, periodStart);
}

/** "8 Jan" or "Jan 2027" */
export function formatShortPeriod(period: PeriodType, periodStart: string): string {
  return format(parseISO(periodStart), period === 'monthly' ? 'MMM yyyy' : 'd MMM');
}

/** "Daily · Target 50 pallets" */
export function describeKpi(
  { period, target, unit, direction }: Pick<KpiSummary, 'period' | 'target' | 'unit' | 'direction'>,
  formatNumber: NumberFormatter,
): string {
  const suffix = direction === 'lower' && target > 0 ? ' or less' : '';
  return `${PERIOD_LABELS[period]} · Target ${formatNumber(target, unit)}${suffix}`;
}

/** The text equivalent of a chart point or a grid cell: "Today: 40 pallets, 80%, Near target". */
export function describePoint(
  kpi: KpiSummary,
  point: KpiPoint,
  formatNumber: NumberFormatter,
): string {
  const { result } = point;
  const outcome = formatPointOutcome(point);
  const details = result
    ? `${formatNumber(result.value, kpi.unit)}, ${outcome}, ${KPI_BANDS[result.band].label}`
    : outcome;
  return `${formatRelativePeriod(kpi.period, point.periodStart)}: ${details}`;
}
