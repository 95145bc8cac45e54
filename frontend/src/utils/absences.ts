/** Compares and formats the dates of absences. */
import type { Absence } from '../api';
import { formatDay } from './formatters';

export type DateRange = Pick<Absence, 'startDate' | 'endDate'>;

export function hasOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** "Today – Fri 15 Jan", or one day alone. */
export function formatAbsenceDates({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? formatDay(startDate)
    : `${formatDay(startDate)} – ${formatDay(endDate)}`;
}
