/** Extends an edit with scope `future` to the later tasks that the series has already created. */
import { randomUUID } from 'node:crypto';

import { getInstant, getLocalDate, getLocalTime } from '../../policies/calendar.js';
import type { UpdateTaskInput } from '../../schemas/tasks.js';
import { isVisibleTo } from '../tasks/taskExpressions.js';
import type { LockedTaskWrite } from '../tasks/writeTask.js';
import type { LockedSeries } from './seriesAccess.js';

/** Gives new checklist items their ids, so that the series and each edited task share them. */
export function assignItemIds<Input extends Pick<UpdateTaskInput, 'checklistItems'>>(
  input: Input,
): Input {
  const checklistItems = input.checklistItems?.map((item) => ({
    ...item,
    id: item.id ?? randomUUID(),
  }));
  return { ...input, checklistItems };
}

/** Each later task keeps its date and takes the new time of day. Submitted work is left as it is. */
export async function listLaterTaskEdits(
  { db, caller, task }: LockedTaskWrite,
  series: LockedSeries,
  input: UpdateTaskInput,
): Promise<{ taskId: string; edit: UpdateTaskInput }[]> {
  const laterTasks = await db
    .selectFrom('tasks')
    .select(['id', 'dueAt'])
    .where(isVisibleTo(caller))
    .where('seriesId', '=', series.id)
    .where('periodStart', '>', task.periodStart)
    .where('status', 'not in', ['submitted', 'approved'])
    .forNoKeyUpdate()
    .execute();

  const { timeZone } = series.calendar;
  const dueTime = input.dueAt && getLocalTime(input.dueAt, timeZone);
  return laterTasks.map(({ id, dueAt }) => ({
    taskId: id,
    edit: {
      ...input,
      baseVersion: undefined,
      dueAt: dueTime ? getInstant(getLocalDate(dueAt, timeZone), dueTime, timeZone) : undefined,
    },
  }));
}
