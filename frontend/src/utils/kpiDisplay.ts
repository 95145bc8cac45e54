/** The words and tones in which KPIs and their values are shown, on screen and in a PDF. */

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { KpiBand, KpiPoint, KpiSummary, KpiTrend, PeriodType } from '../api';
import type { Tone } from '../styles/theme';
import { formatDate, formatDay, lowercaseRelativeDay, type NumberFormatter } from './formatters';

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

/** The filled part of a progress bar, from 0 to 1. */
export function getTargetFraction({ result }: KpiPoint): number {
  return result?.band === 'green' ? 1 : (result?.percent ?? 0) / 100;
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

/** "for yesterday", "for the week of 4 Jan" or "for January 2027" */
export function describeReportedPeriod(period: PeriodType, periodStart: string): string {
  return period === 'weekly'
    ? `for the week of ${formatShortPeriod(period, periodStart)}`
    : `for ${lowercaseRelativeDay(formatRelativePeriod(period, periodStart))}`;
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

/** Rounded to the most decimal places among `values`, and at least one. */
function calculateMean(values: number[]): number {
  const decimalCount = Math.max(...values.map((value) => `${value}`.split('.')[1]?.length ?? 1));
  return Number((values.reduce((sum, value) => sum + value) / values.length).toFixed(decimalCount));
}

/** The text equivalent of a chart. Periods without a value do not count; empty if none has one. */
export function summarizeTrend(
  { kpi, points }: KpiTrend,
  formatNumber: NumberFormatter,
): { label: string; value: string }[] {
  const results = points.flatMap(({ result }) => result ?? []);
  if (results.length === 0) return [];

  const values = results.map(({ value }) => value);
  const bestValue = kpi.direction === 'higher' ? Math.max(...values) : Math.min(...values);
  const onTargetCount = results.filter(({ band }) => band === 'green').length;
  return [
    { label: 'Average', value: formatNumber(calculateMean(values)) },
    { label: 'Best', value: formatNumber(bestValue) },
    { label: 'On target', value: `${onTargetCount} of ${results.length}` },
  ];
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
