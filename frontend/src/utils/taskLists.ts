/** Derives the tabs of the Tasks screen from the working set, in the phone's time zone. */

import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { TaskStatus, TaskSummary, WorkingSetTask } from '../api';
import { formatDay } from './formatters';
import { isTaskToDo } from './taskRules';

export type TaskTab = 'today' | 'week' | 'recurring' | 'delegated';

/** A string is the heading of the tasks that follow it. */
export type TaskListRow = WorkingSetTask | string;

export interface TaskFilters {
  status: TaskStatus | null;
  assetId: string | null;
}

const STATUS_RANKS: Record<TaskStatus, number> = {
  overdue: 0,
  returned: 0,
  open: 1,
  in_progress: 1,
  submitted: 2,
  approved: 3,
};

function getDueTime(task: TaskSummary): number {
  return Date.parse(task.dueAt);
}

export function compareDueTimes(first: TaskSummary, second: TaskSummary): number {
  return getDueTime(first) - getDueTime(second);
}

function compareTasks(first: WorkingSetTask, second: WorkingSetTask): number {
  return STATUS_RANKS[first.status] - STATUS_RANKS[second.status] || compareDueTimes(first, second);
}

/** Anticipates the server's overdue job, whose result does not arrive while offline. */
function applyOverdueStatus(task: WorkingSetTask, now: Date): WorkingSetTask {
  return task.status === 'open' && getDueTime(task) < now.getTime()
    ? { ...task, status: 'overdue' }
    : task;
}

function isDueFromOrToDo(task: WorkingSetTask, start: Date): boolean {
  return getDueTime(task) >= start.getTime() || isTaskToDo(task);
}

/** Returns the newest task of each series and KPI. */
function selectCurrentOccurrences(tasks: WorkingSetTask[]): WorkingSetTask[] {
  const newestTasks = new Map<string, WorkingSetTask>();
  for (const task of tasks) {
    const sourceId = task.seriesId ?? task.kpiId ?? task.id;
    const newestTask = newestTasks.get(sourceId);
    if (!newestTask || getDueTime(task) > getDueTime(newestTask)) newestTasks.set(sourceId, task);
  }
  return [...newestTasks.values()].filter((task) => task.recurrence !== 'none').sort(compareTasks);
}

/** Orders overdue and returned tasks first and finished ones last, then by due time and asset name. */
export function deriveTaskLists(
  workingSet: readonly WorkingSetTask[],
  memberId: string,
  now: Date,
  findAsset: (assetId: string | null) => { name: string } | undefined,
): Record<TaskTab, WorkingSetTask[]> {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const getAssetName = ({ assetId }: WorkingSetTask): string => findAsset(assetId)?.name ?? '';
  const tasks = workingSet
    .map((task) => applyOverdueStatus(task, now))
    .sort(
      (first, second) =>
        compareTasks(first, second) || compare(getAssetName(first), getAssetName(second)),
    );
  const assignedTasks = tasks.filter((task) => task.assigneeId === memberId);
  const [dayStart, dayEnd, weekStart] = [startOfDay(now), endOfDay(now), startOfISOWeek(now)];
  return {
    today: assignedTasks.filter(
      (task) => isDueFromOrToDo(task, dayStart) && getDueTime(task) <= dayEnd.getTime(),
    ),
    week: assignedTasks.filter((task) => isDueFromOrToDo(task, weekStart)),
    recurring: selectCurrentOccurrences(tasks),
    delegated: tasks.filter((task) => task.isDelegatedByMe),
  };
}

export function filterTasks(
  tasks: WorkingSetTask[],
  { status, assetId }: TaskFilters,
): WorkingSetTask[] {
  return tasks.filter(
    (task) => (!status || task.status === status) && (!assetId || task.assetId === assetId),
  );
}

/** Groups `tasks` under "Earlier", each day of this week and "Later", keeping their order. */
export function groupTasksByDay(tasks: WorkingSetTask[], now: Date): TaskListRow[] {
  const weekStart = startOfISOWeek(now).getTime();
  const weekEnd = endOfISOWeek(now).getTime();
  const getHeading = (dueTime: number): string => {
    if (dueTime < weekStart) return 'Earlier';
    return dueTime > weekEnd ? 'Later' : formatDay(new Date(dueTime), now);
  };

  const groups = new Map<string, { dueTime: number; rows: TaskListRow[] }>();
  for (const task of tasks) {
    const dueTime = getDueTime(task);
    const heading = getHeading(dueTime);
    const group = groups.get(heading) ?? { dueTime, rows: [heading] };
    group.rows.push(task);
    groups.set(heading, group);
  }
  return [...groups.values()]
    .sort((first, second) => first.dueTime - second.dueTime)
    .flatMap((group) => group.rows);
}

export function countTasks(tasks: WorkingSetTask[]): {
  toDoCount: number;
  overdueCount: number;
  finishedCount: number;
} {
  const toDoCount = tasks.filter(isTaskToDo).length;
  return {
    toDoCount,
    overdueCount: tasks.filter((task) => task.status === 'overdue').length,
    finishedCount: tasks.length - toDoCount,
  };
}
