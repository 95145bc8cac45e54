/** Creates a task with its checklist and followers. */
import { clamp } from 'date-fns/clamp';
import { subDays } from 'date-fns/subDays';

import type { Statement } from '../../db/statements.js';
import type { CreateTaskInput, Task } from '../../schemas/tasks.js';
import { applyAbsences } from '../absences/applyAbsences.js';
import { buildItemInsert, createUnansweredItem } from '../checklists/checklistItems.js';
import { buildFollowerInsert } from '../collaboration/followers.js';
import type { MemberContext } from '../context.js';
import { claimIdempotencyKey, generateResourceId } from '../idempotency.js';
import { assertActiveMembers } from '../members/activeMembers.js';
import { attemptOptimisticWrite } from '../optimisticWrite.js';
import { startSeries } from '../series/startSeries.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { assertCanAssignTo, isAssignableWithoutAbsence } from './assignees.js';
import { findTask } from './getTask.js';
import { recordTaskEvent } from './recordTaskEvent.js';
import type { TaskKey } from './writeTask.js';

const MAX_BACKDATED_DAY_COUNT = 90;

async function insertTask(
  context: MemberContext & TransactionHooks,
  id: string,
  input: CreateTaskInput,
): Promise<TaskKey> {
  const { db, caller, clock } = context;
  const { assigneeId = caller.id, followerIds = [], recurrence = 'none' } = input;
  const checklistItems = (input.checklistItems ?? []).map(createUnansweredItem);
  await assertActiveMembers(context, 'followerIds', followerIds);

  // A task created offline keeps the device's time, because later events cannot precede it.
  const now = clock.now();
  const createdAt = clamp(input.performedAt ?? now, {
    start: subDays(now, MAX_BACKDATED_DAY_COUNT),
    end: now,
  });
  const task = {
    workspaceId: caller.workspaceId,
    id,
    title: input.title,
    description: input.description ?? '',
    creatorId: caller.id,
    assigneeId,
    dueAt: input.dueAt,
    isPrivate: input.isPrivate ?? false,
    sopId: input.sopId ?? null,
    assetId: input.assetId ?? null,
    checklistItemCount: checklistItems.length,
    version: 1,
    createdAt,
    updatedAt: now,
  };
  const seriesColumns =
    recurrence !== 'none' &&
    (await startSeries(context, {
      ...task,
      followerIds,
      checklistItems,
      recurrence,
      recurrenceRule: input.recurrenceRule ?? {},
    }));
  const values = { ...task, ...seriesColumns };
  const inserts: Statement[] = [db.insertInto('tasks').values(values)];
  if (checklistItems.length > 0) inserts.push(buildItemInsert(task, checklistItems));
  if (followerIds.length > 0) inserts.push(buildFollowerInsert(values, followerIds));
  await recordTaskEvent(
    { ...context, performedAt: createdAt },
    { ...task, followerIds },
    { type: 'created' },
    inserts,
  );
  return task;
}

/** A series takes further statements, and so does the delegation to an absent assignee's cover. */
async function attemptInsert(
  context: MemberContext,
  id: string,
  input: CreateTaskInput,
): Promise<TaskKey | undefined> {
  const { assigneeId = context.caller.id, recurrence = 'none' } = input;
  if (recurrence !== 'none') return undefined;
  return attemptOptimisticWrite(context, isAssignableWithoutAbsence(context, assigneeId), (write) =>
    insertTask(write, id, input),
  );
}

function insertInTransaction(
  context: MemberContext,
  id: string,
  input: CreateTaskInput,
): Promise<void> {
  const { assigneeId = context.caller.id } = input;
  return runTransaction(context, async (transaction) => {
    if (!(await claimIdempotencyKey(transaction))) return;
    const { hasAbsence } = await assertCanAssignTo(transaction, assigneeId);
    await insertTask(transaction, id, input);
    if (hasAbsence) await applyAbsences(transaction, [assigneeId]);
  });
}

export async function createTask(
  context: MemberContext,
  input: CreateTaskInput,
): Promise<Task | undefined> {
  const taskId = input.id ?? generateResourceId(context);
  if (!(await attemptInsert(context, taskId, input)))
    await insertInTransaction(context, taskId, input);
  return findTask(context, taskId);
}
