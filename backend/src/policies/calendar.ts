/** Arithmetic on calendar dates (YYYY-MM-DD), and their conversion to and from instants. */
import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { PeriodType } from '../schemas/recurrence.js';

function formatUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(timestamp)) * millisecondsInMinute;
}

export function getLocalDate(instant: Date, timeZone: string): string {
  return new TZDate(instant, timeZone).toISOString().slice(0, 10);
}

/** Returns HH:mm:ss.SSS. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return new TZDate(instant, timeZone).toISOString().slice(11, 23);
}

/**
 * Resolves a clock change as PostgreSQL does: a repeated `time` is its later instant, and a skipped
 * one moves forward by the gap. TZDate resolves a repeated time by the host's zone.
 */
export function getInstant(date: string, time: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  const hasLaterOffset = getOffsetMs(wallClockMs - laterOffsetMs, timeZone) === laterOffsetMs;
  return new Date(wallClockMs - (hasLaterOffset ? laterOffsetMs : earlierOffsetMs));
}

export function getStartOfDay(date: string, timeZone: string): Date {
  return getInstant(date, '00:00', timeZone);
}

export function shiftDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Returns the ISO weekday: Monday is 1. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

/** Returns the first date of the period that contains `date`. Weeks start on Monday. */
export function getPeriodStart(date: string, period: PeriodType): string {
  if (period === 'daily') return date;
  return shiftDate(date, 1 - (period === 'weekly' ? getWeekday(date) : getDayOfMonth(date)));
}

/** Returns the first date of the period `periodCount` after the one that contains `date`. */
export function shiftPeriod(date: string, period: PeriodType, periodCount: number): string {
  const periodStart = getPeriodStart(date, period);
  if (period === 'daily') return shiftDate(periodStart, periodCount);
  if (period === 'weekly') return shiftDate(periodStart, periodCount * 7);
  const monthStart = new Date(periodStart);
  return formatUtcDate(monthStart.setUTCMonth(monthStart.getUTCMonth() + periodCount));
}

/** Returns the last date of the period that contains `date`. */
export function getPeriodEnd(date: string, period: PeriodType): string {
  return shiftDate(shiftPeriod(date, period, 1), -1);
}

/** Returns the start of each period that overlaps `from`..`to`, both inclusive. */
export function listPeriodStarts(from: string, to: string, period: PeriodType): string[] {
  const periodStarts = [];
  let periodStart = getPeriodStart(from, period);
  while (periodStart <= to) {
    periodStarts.push(periodStart);
    periodStart = shiftPeriod(periodStart, period, 1);
  }
  return periodStarts;
}
