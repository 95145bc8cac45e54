/** Describes a recurrence rule in words. Occurrences are calculated on the server only. */

import type { Recurrence, RecurrenceRule, SeriesPauseInput } from '../api';
import { formatDate } from './formatters';

/** ISO weekdays: Monday is 1. */
export const WEEKDAY_OPTIONS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((label, index) => ({
  value: index + 1,
  label,
  shortLabel: label.slice(0, 3),
}));

const SHORTEST_MONTH_DAY_COUNT = 28;

function describeInterval(unit: 'week' | 'month', interval = 1): string {
  return interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`;
}

function describeDailyRule({ weekdays }: RecurrenceRule): string {
  const days = WEEKDAY_OPTIONS.filter(({ value }) => weekdays?.includes(value) ?? true);
  if (days.length === 7) return 'Every day';
  if (days.length === 5 && days.every(({ value }) => value <= 5)) return 'Monday to Friday';
  return `Every ${days.map(({ shortLabel }) => shortLabel).join(', ')}`;
}

function describeWeeklyRule({ weekday, interval }: RecurrenceRule): string {
  const frequency = describeInterval('week', interval);
  const day = WEEKDAY_OPTIONS.find(({ value }) => value === weekday);
  return day ? `${frequency} on ${day.label}` : frequency;
}

function describeMonthlyRule({ dayOfMonth, interval }: RecurrenceRule): string {
  const frequency = describeInterval('month', interval);
  if (dayOfMonth === undefined) return frequency;
  if (dayOfMonth === 31) return `${frequency} on the last day`;
  const fallback = dayOfMonth > SHORTEST_MONTH_DAY_COUNT ? ', or the last day of February' : '';
  return `${frequency} on day ${dayOfMonth}${fallback}`;
}

export function describeRecurrence(recurrence: Recurrence, rule: RecurrenceRule | null): string {
  if (recurrence === 'none') return 'Does not repeat';
  const describeRule = {
    daily: describeDailyRule,
    weekly: describeWeeklyRule,
    monthly: describeMonthlyRule,
  }[recurrence];
  return describeRule(rule ?? {});
}

export function describePause({ from, until }: SeriesPauseInput): string {
  return from === until
    ? `Paused on ${formatDate(from)}`
    : `Paused ${formatDate(from)} to ${formatDate(until)}`;
}
