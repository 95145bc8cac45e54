/** Calculates the occurrences of a series from its rule. Every date is local to the workspace. */
import type { PeriodType, RecurrenceRule } from '../schemas/recurrence.js';
import { getDayOfMonth, getPeriodEnd, getWeekday, shiftDate, shiftPeriod } from './calendar.js';

const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export interface Schedule {
  recurrence: PeriodType;
  recurrenceRule: RecurrenceRule;
}

export interface SeriesCursor {
  nextPeriodStart: string;
  nextRunDate: string;
}

export interface Pause {
  pausedFrom: string | null;
  pausedUntil: string | null;
}

export interface Occurrence {
  periodStart: string;
  dueDate: string;
  isPaused: boolean;
}

/** Keeps the fields of `rule` that `recurrence` uses, and fills a missing day from `dueDate`. */
export function createSchedule(
  recurrence: PeriodType,
  rule: RecurrenceRule,
  dueDate: string,
): Schedule {
  const { weekdays = ALL_WEEKDAYS, interval = 1 } = rule;
  const rules: Record<PeriodType, RecurrenceRule> = {
    daily: { weekdays: ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)) },
    weekly: { weekday: rule.weekday ?? getWeekday(dueDate), interval },
    monthly: { dayOfMonth: rule.dayOfMonth ?? getDayOfMonth(dueDate), interval },
  };
  return { recurrence, recurrenceRule: rules[recurrence] };
}

export function getDueDate({ recurrence, recurrenceRule }: Schedule, periodStart: string): string {
  const dayNumber = recurrenceRule.weekday ?? recurrenceRule.dayOfMonth ?? 1;
  const dueDate = shiftDate(periodStart, dayNumber - 1);
  const periodEnd = getPeriodEnd(periodStart, recurrence);
  return dueDate < periodEnd ? dueDate : periodEnd;
}

function getNextPeriodStart({ recurrence, recurrenceRule }: Schedule, date: string): string {
  const { weekdays = ALL_WEEKDAYS, interval = 1 } = recurrenceRule;
  let periodStart = date;
  do {
    periodStart = shiftPeriod(periodStart, recurrence, interval);
  } while (!weekdays.includes(getWeekday(periodStart)));
  return periodStart;
}

/** Positions a new or changed rule after the task due on `anchorDate`, and not before `today`. */
export function createCursor(schedule: Schedule, anchorDate: string, today: string): SeriesCursor {
  let nextPeriodStart = anchorDate;
  do {
    nextPeriodStart = getNextPeriodStart(schedule, nextPeriodStart);
  } while (getDueDate(schedule, nextPeriodStart) < today);
  return { nextPeriodStart, nextRunDate: shiftPeriod(anchorDate, schedule.recurrence, 1) };
}

export function isDatePaused({ pausedFrom, pausedUntil }: Pause, date: string): boolean {
  return pausedFrom !== null && pausedUntil !== null && date >= pausedFrom && date <= pausedUntil;
}

/** Returns the occurrences to create or skip by `today`, and the cursor after them. */
export function planOccurrences(
  series: Schedule & SeriesCursor & Pause,
  today: string,
): { occurrences: Occurrence[]; cursor: SeriesCursor } {
  const occurrences: Occurrence[] = [];
  let { nextPeriodStart, nextRunDate } = series;
  while (nextRunDate <= today) {
    const dueDate = getDueDate(series, nextPeriodStart);
    const isPaused = isDatePaused(series, dueDate);
    // A resume does not move the cursor back, so it waits at an occurrence that can still be unpaused.
    if (isPaused && dueDate >= today) break;

    occurrences.push({ periodStart: nextPeriodStart, dueDate, isPaused });
    nextRunDate = shiftPeriod(nextPeriodStart, series.recurrence, 1);
    nextPeriodStart = getNextPeriodStart(series, nextPeriodStart);
  }
  return { occurrences, cursor: { nextPeriodStart, nextRunDate } };
}
