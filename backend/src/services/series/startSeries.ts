/** Creates a series from its first task. */
import { randomUUID } from 'node:crypto';

import { toJsonb } from '../../db/expressions.js';
import { getLocalDate, getLocalTime, getPeriodStart } from '../../policies/calendar.js';
import { createCursor, createSchedule, type Schedule } from '../../policies/recurrence.js';
import { checklistInputSchema } from '../../schemas/checklists.js';
import type { MemberContext } from '../context.js';
import { getCalendar } from '../generation/workspaceCalendar.js';
import type { SeriesRow } from './seriesAccess.js';

type FirstTask = Schedule & { dueAt: Date } & Pick<
    SeriesRow,
    | 'title'
    | 'description'
    | 'creatorId'
    | 'assigneeId'
    | 'isPrivate'
    | 'sopId'
    | 'assetId'
    | 'followerIds'
    | 'checklistItems'
  >;

/**
 * Inserts the series, and returns the columns that link `task` to it. The next occurrence is the
 * first after `anchorDueAt`.
 */
export async function startSeries(
  context: MemberContext,
  task: FirstTask,
  anchorDueAt = task.dueAt,
): Promise<Schedule & { seriesId: string; periodStart: string }> {
  const { workspaceId, timeZone, today } = await getCalendar(context, context.caller.workspaceId);
  const dueDate = getLocalDate(task.dueAt, timeZone);
  const schedule = createSchedule(task.recurrence, task.recurrenceRule, dueDate);
  const seriesId = randomUUID();
  await context.db
    .insertInto('taskSeries')
    .values({
      workspaceId,
      id: seriesId,
      title: task.title,
      description: task.description,
      creatorId: task.creatorId,
      assigneeId: task.assigneeId,
      isPrivate: task.isPrivate,
      sopId: task.sopId,
      assetId: task.assetId,
      followerIds: task.followerIds,
      // Parsing drops the answers. The ids stay, so that one edit addresses every task's items.
      checklistItems: toJsonb(checklistInputSchema.parse(task.checklistItems)),
      dueTime: getLocalTime(task.dueAt, timeZone),
      createdAt: context.clock.now(),
      ...schedule,
      ...createCursor(schedule, getLocalDate(anchorDueAt, timeZone), today),
    })
    .execute();
  return { ...schedule, seriesId, periodStart: getPeriodStart(dueDate, task.recurrence) };
}
