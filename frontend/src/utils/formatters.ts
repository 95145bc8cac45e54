/** Formats dates, times and numbers for display, in the phone's time zone. */

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A Date, an ISO timestamp, or a `yyyy-MM-dd` date, which is read as a local date. */
export type DateInput = Date | string;

export type NumberFormatter = (value: number, unit?: string | null) => string;

const RELATIVE_DAY_LABELS: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function parseDateInput(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : input;
}

/** "8 Jan 2027" */
export function formatDate(input: DateInput): string {
  return format(parseDateInput(input), 'd MMM yyyy');
}

/** "2027-01-08", the API's format for a date without a time. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "Today", "Tomorrow", "Yesterday", "Fri 8 Jan", or "8 Jan 2026" in another year. */
export function formatDay(input: DateInput, now = new Date()): string {
  const date = parseDateInput(input);
  const relativeLabel = RELATIVE_DAY_LABELS[differenceInCalendarDays(date, now)];
  if (relativeLabel) return relativeLabel;
  return date.getFullYear() === now.getFullYear() ? format(date, 'EEE d MMM') : formatDate(date);
}

/** "17:00" or "5:00 PM" */
export function formatClockTime(input: DateInput, uses24HourClock: boolean): string {
  return format(parseDateInput(input), uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "Just now", "5 min ago", "3 h ago", then as `formatDay`. */
export function formatTimeAgo(input: DateInput, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, parseDateInput(input));
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  return minuteCount < 24 * 60 ? `${Math.floor(minuteCount / 60)} h ago` : formatDay(input, now);
}

/** "1 task", "3 tasks" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "7", "99+" */
export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Adapts the result of `formatDay` or `formatDateTime` to the middle of a sentence. */
export function lowercaseRelativeDay(text: string): string {
  return text.replace(/^(Yesterday|Today|Tomorrow)/, (label) => label.toLowerCase());
}
