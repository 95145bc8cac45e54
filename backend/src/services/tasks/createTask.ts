/** Creates a task with its checklist and followers. */
import { clamp } from 'date-fns/clamp';
import { subDays } from 'date-fns/subDays';

import type { CreateTaskInput, Task } from '../../schemas/tasks.js';
import { applyAbsences } from '../absences/applyAbsences.js';
import { createUnansweredItem, insertChecklistItems } from '../checklists/checklistItems.js';
import { insertFollowers } from '../collaboration/followers.js';
import type { MemberContext } from '../context.js';
import { claimIdempotencyKey, generateResourceId } from '../idempotency.js';
import { assertActiveMembers } from '../members/team.js';
import { startSeries } from '../series/startSeries.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { findTask } from './getTask.js';
import { recordTaskEvent } from './recordTaskEvent.js';
import { assertCanAssignTo } from './taskAccess.js';

const MAX_BACKDATED_DAY_COUNT = 90;

async function insertTask(
  context: MemberContext & TransactionHooks,
  id: string,
  input: CreateTaskInput,
): Promise<void> {
  const { db, caller, clock } = context;
  const { assigneeId = caller.id, followerIds = [], recurrence = 'none' } = input;
  const checklistItems = (input.checklistItems ?? []).map(createUnansweredItem);
  const { hasAbsence } = await assertCanAssignTo(context, assigneeId);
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
  await db
    .insertInto('tasks')
    .values({ ...task, ...seriesColumns })
    .execute();
  await insertChecklistItems(db, task, checklistItems);
  await insertFollowers(db, task, followerIds);
  await recordTaskEvent(
    { ...context, performedAt: createdAt },
    { ...task, followerIds },
    { type: 'created' },
  );
  if (hasAbsence) await applyAbsences(context, [assigneeId]);
}

export async function createTask(
  context: MemberContext,
  input: CreateTaskInput,
): Promise<Task | undefined> {
  const taskId = input.id ?? generateResourceId(context);
  await runTransaction(context, async (transaction) => {
    if (await claimIdempotencyKey(transaction)) await insertTask(transaction, taskId, input);
  });
  return findTask(context, taskId);
}
