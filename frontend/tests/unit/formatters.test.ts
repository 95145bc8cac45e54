/**
 * Dates on screen, in a zone behind UTC.
 *
 * @jest-environment ./tests/support/timeZoneEnvironment.js
 * @time-zone America/Los_Angeles
 */

import { formatClockTime, formatDate, formatDay, formatTimeAgo } from '../../src/utils/formatters';

const NOW = new Date('2027-01-08T23:30:00-08:00');

it('reads a date without a time as a local date', () => {
  expect(formatDate('2027-03-01')).toBe('1 Mar 2027');
});

it.each([
  ['2027-01-09T07:59:00Z', 'Today'],
  ['2027-01-09T08:00:00Z', 'Tomorrow'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-11', 'Mon 11 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats the day of %s as "%s"', (input, expectedText) => {
  expect(formatDay(input, NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-09T07:35:00Z', 'Just now'],
  ['2027-01-09T06:31:00Z', '59 min ago'],
  ['2027-01-09T06:30:00Z', '1 h ago'],
  ['2027-01-08T07:30:00Z', 'Yesterday'],
])('formats the age of %s as "%s"', (input, expectedText) => {
  expect(formatTimeAgo(input, NOW)).toBe(expectedText);
});

it("follows the phone's clock format", () => {
  expect(formatClockTime(NOW, true)).toBe('23:30');
  expect(formatClockTime(NOW, false)).toBe('11:30 PM');
});
