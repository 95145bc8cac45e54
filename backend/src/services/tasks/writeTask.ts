/** The transaction of a task write: claim the idempotency key, lock the task, apply the change. */
import { clamp } from 'date-fns/clamp';
import type { Selectable, Updateable } from 'kysely';

import type { Statement } from '../../db/statements.js';
import type { Tasks } from '../../db/tables.generated.js';
import type { Task } from '../../schemas/tasks.js';
import type { TaskVersions, TaskWriteInput } from '../../schemas/taskWrites.js';
import type { MemberContext } from '../context.js';
import { claimIdempotencyKey } from '../idempotency.js';
import { isManagedBy } from '../members/team.js';
import { getDebounceValues } from '../notifications/checklistNotifications.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { createTaskNotFoundError, findTask } from './getTask.js';
import { recordTaskEvent, type NewTaskEvent } from './recordTaskEvent.js';
import { FOLLOWER_IDS, isVisibleTo } from './taskExpressions.js';

export type TaskKey = Pick<LockedTask, 'workspaceId' | 'id'>;

export interface LockedTask extends Selectable<Tasks> {
  followerIds: string[];
  isAssigneeManaged: boolean;
}

export interface TaskWrite extends MemberContext, TransactionHooks {
  /** The task as it was before this write. */
  task: LockedTask;
  performedAt: Date;
}

async function lockTask({ db, caller }: MemberContext, taskId: string): Promise<LockedTask> {
  const task = await db
    .selectFrom('tasks')
    .selectAll()
    .select([
      FOLLOWER_IDS.as('followerIds'),
      isManagedBy(caller, 'tasks.assigneeId').as('isAssigneeManaged'),
    ])
    .where('id', '=', taskId)
    .where(isVisibleTo(caller))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!task) throw createTaskNotFoundError(taskId);
  return task;
}

/** Returns undefined, without calling `apply`, if the Idempotency-Key has been used. */
export function writeTask<Result>(
  context: MemberContext,
  taskId: string,
  input: TaskWriteInput,
  apply: (write: TaskWrite) => Promise<Result>,
): Promise<Result | undefined> {
  return runTransaction(context, async (transaction) => {
    if (!(await claimIdempotencyKey(transaction))) return undefined;
    const task = await lockTask(transaction, taskId);
    const now = context.clock.now();
    const performedAt = clamp(input.performedAt ?? now, { start: task.createdAt, end: now });
    return apply({ ...transaction, task, performedAt });
  });
}

/**
 * Sets `values` on the task, increments its version, records `event` and runs `statements`, all in
 * one round trip. Call it once per write.
 */
export async function applyTaskChange(
  write: TaskWrite,
  values: Updateable<Tasks>,
  event: NewTaskEvent,
  statements: Statement[] = [],
): Promise<TaskVersions> {
  const { db, caller, clock, task } = write;
  const version = task.version + 1;
  const updateTask = db
    .updateTable('tasks')
    .set({ ...values, ...getDebounceValues(event, caller.id), version, updatedAt: clock.now() })
    .where('workspaceId', '=', task.workspaceId)
    .where('id', '=', task.id);
  await recordTaskEvent(
    write,
    { ...task, ...values, version, previousAssigneeId: task.assigneeId },
    event,
    [updateTask, ...statements],
  );
  return { version, previousVersion: task.version };
}

export function getUnchangedVersions({ version }: { version: number }): TaskVersions {
  return { version, previousVersion: version };
}

/** Builds the answer to a repeated request from the task as it is now. */
export async function findRepeatedResult<Resource>(
  context: MemberContext,
  taskId: string,
  findResource: (task: Task) => Resource | undefined,
): Promise<(Resource & TaskVersions) | undefined> {
  const task = await findTask(context, taskId);
  const resource = task && findResource(task);
  return task && resource ? { ...resource, ...getUnchangedVersions(task) } : undefined;
}
