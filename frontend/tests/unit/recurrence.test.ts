/** Recurrence rules in words. */

import type { Recurrence, RecurrenceRule } from '../../src/api';
import { describeRecurrence } from '../../src/utils/recurrence';

it.each<[Recurrence, RecurrenceRule | null, string]>([
  ['none', null, 'Does not repeat'],
  ['daily', null, 'Every day'],
  ['daily', { weekdays: [1, 2, 3, 4, 5] }, 'Monday to Friday'],
  ['daily', { weekdays: [7, 1, 3] }, 'Every Mon, Wed, Sun'],
  ['weekly', null, 'Every week'],
  ['weekly', { weekday: 7, interval: 2 }, 'Every 2 weeks on Sunday'],
  ['monthly', { dayOfMonth: 28, interval: 3 }, 'Every 3 months on day 28'],
  ['monthly', { dayOfMonth: 30 }, 'Every month on day 30, or the last day of February'],
  ['monthly', { dayOfMonth: 31 }, 'Every month on the last day'],
])('describes %s %j as "%s"', (recurrence, rule, expectedText) => {
  expect(describeRecurrence(recurrence, rule)).toBe(expectedText);
});
