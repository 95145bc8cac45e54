/**
 * The tabs of the Tasks screen on a phone in Sydney, 11 hours ahead of the server's timestamps.
 *
 * @jest-environment ./tests/support/timeZoneEnvironment.js
 * @time-zone Australia/Sydney
 */

import type { Task } from '../../src/api';
import { deriveTaskLists, filterTasks, groupTasksByDay } from '../../src/utils/taskLists';
import type { TaskListRow } from '../../src/utils/taskLists';
import { buildTask } from '../support/taskFixtures';

function parseSydneyTime(dayAndTime: string) {
  return new Date(`2027-03-${dayAndTime}:00+11:00`);
}

const WEDNESDAY_MORNING = parseSydneyTime('10T08:00');

function buildDueTask(id: string, dayAndTime: string, fields: Partial<Task> = {}) {
  return buildTask({ id, dueAt: parseSydneyTime(dayAndTime).toISOString(), ...fields });
}

function deriveLists(tasks: Task[], now = WEDNESDAY_MORNING) {
  return deriveTaskLists(tasks, 'assignee', now, (assetId) => ({ name: assetId ?? '' }));
}

function getRowIds(rows: TaskListRow[]) {
  return rows.map((row) => (typeof row === 'string' ? row : row.id));
}

it("derives Today from the phone's date when the UTC date is the day before", () => {
  const lists = deriveLists([
    buildDueTask('today', '10T17:00'),
    buildDueTask('tomorrow', '11T08:00'),
  ]);

  expect(getRowIds(lists.today)).toEqual(['today']);
  expect(lists.week.map((task) => task.status)).toEqual(['open', 'open']);
});

it('orders tasks with one due time by asset name', () => {
  const { today } = deriveLists(
    ['Van 10', 'Van 2', 'Van 1'].map((assetId) => buildDueTask(assetId, '10T17:00', { assetId })),
  );

  expect(getRowIds(today)).toEqual(['Van 1', 'Van 2', 'Van 10']);
});

it('orders Today with overdue and returned tasks first and finished tasks last', () => {
  const { today } = deriveLists([
    buildDueTask('approved', '10T06:00', { status: 'approved' }),
    buildDueTask('submitted', '10T07:00', { status: 'submitted' }),
    buildDueTask('open', '10T09:00'),
    buildDueTask('returned', '10T18:00', { status: 'returned' }),
    buildDueTask('overdue', '02T17:00', { status: 'overdue' }),
  ]);

  expect(getRowIds(today)).toEqual(['overdue', 'returned', 'open', 'submitted', 'approved']);
});

it('rolls Today over at midnight without new server data', () => {
  const tasks = [
    buildDueTask('finished', '10T17:00', { status: 'submitted' }),
    buildDueTask('missed', '10T17:00'),
    buildDueTask('next', '11T08:00'),
  ];

  expect(deriveLists(tasks, parseSydneyTime('11T00:00')).today).toMatchObject([
    { id: 'missed', status: 'overdue' },
    { id: 'next', status: 'open' },
  ]);
});

it('groups This week from Monday to Sunday, between Earlier and Later', () => {
  const { week } = deriveLists([
    buildDueTask('nextMonday', '15T00:00'),
    buildDueTask('sunday', '14T23:59'),
    buildDueTask('wednesday', '10T17:00'),
    buildDueTask('monday', '08T00:00', { status: 'approved' }),
    buildDueTask('lastSunday', '07T23:59'),
    buildDueTask('finishedLastWeek', '07T23:59', { status: 'approved' }),
  ]);

  expect(getRowIds(groupTasksByDay(week, WEDNESDAY_MORNING))).toEqual([
    ...['Earlier', 'lastSunday'],
    ...['Mon 8 Mar', 'monday'],
    ...['Today', 'wednesday'],
    ...['Sun 14 Mar', 'sunday'],
    ...['Later', 'nextMonday'],
  ]);
});

it('lists the newest task of each series and KPI under Recurring', () => {
  const { recurring } = deriveLists([
    buildDueTask('older', '09T17:00', { recurrence: 'daily', seriesId: 'a' }),
    buildDueTask('newest', '10T17:00', { recurrence: 'daily', seriesId: 'a' }),
    buildDueTask('createdForOther', '11T17:00', {
      recurrence: 'weekly',
      seriesId: 'b',
      assigneeId: 'other',
    }),
    buildDueTask('kpi', '14T23:59', { recurrence: 'weekly', kpiId: 'c' }),
    buildDueTask('oneOff', '10T17:00'),
  ]);

  expect(getRowIds(recurring)).toEqual(['newest', 'createdForOther', 'kpi']);
});

it("lists another member's task under Delegated by me only", () => {
  const task = buildDueTask('delegated', '10T17:00', {
    assigneeId: 'other',
    isDelegatedByMe: true,
  });

  expect(deriveLists([task])).toEqual({ today: [], week: [], recurring: [], delegated: [task] });
});

it('applies the status and asset filters together', () => {
  const tasks = [
    buildTask({ id: 'match', assetId: 'van' }),
    buildTask({ id: 'otherStatus', assetId: 'van', status: 'approved' }),
    buildTask({ id: 'noAsset' }),
  ];

  expect(getRowIds(filterTasks(tasks, { status: 'open', assetId: 'van' }))).toEqual(['match']);
});
