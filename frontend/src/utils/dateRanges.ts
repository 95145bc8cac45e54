/** Inclusive ranges of calendar dates, for exports. */

import { addDays } from 'date-fns/addDays';
import { clamp } from 'date-fns/clamp';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatIsoDate } from './formatters';

/** Both dates are `yyyy-MM-dd`. */
export interface DateRange {
  from: string;
  to: string;
}

const MAX_RANGE_DAY_COUNT = 366;

function createDateRange(from: Date, to: Date): DateRange {
  return { from: formatIsoDate(from), to: formatIsoDate(to) };
}

export function getMonthToDate(today = new Date()): DateRange {
  return createDateRange(startOfMonth(today), today);
}

export function listRangePresets(today = new Date()): { label: string; range: DateRange }[] {
  return [
    { label: 'This month', range: getMonthToDate(today) },
    { label: 'Last month', range: getMonthToDate(addDays(startOfMonth(today), -1)) },
    { label: 'Last 90 days', range: createDateRange(addDays(today, -89), today) },
  ];
}

/** Moves one end of `range`. The other follows where needed, so that the result is always valid. */
export function moveRangeEnd(range: DateRange, end: keyof DateRange, date: Date): DateRange {
  const maxDistance = MAX_RANGE_DAY_COUNT - 1;
  return end === 'from'
    ? createDateRange(
        date,
        clamp(parseISO(range.to), { start: date, end: addDays(date, maxDistance) }),
      )
    : createDateRange(
        clamp(parseISO(range.from), { start: addDays(date, -maxDistance), end: date }),
        date,
      );
}
