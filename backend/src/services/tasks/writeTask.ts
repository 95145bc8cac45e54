/** The transaction of a task write: claim the idempotency key, lock the task, apply the change. */
import { clamp } from 'date-fns/clamp';
import { sql, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';

import type { Bind } from '../../db/compiledQueries.js';
import type { Statement } from '../../db/statements.js';
import type { DB, Tasks } from '../../db/tables.generated.js';
import { createTaskNotFoundError } from '../../errors.js';
import type { NewTaskEvent } from '../../policies/notificationRecipients.js';
import type { Task } from '../../schemas/tasks.js';
import type { TaskVersions, TaskWriteInput } from '../../schemas/taskWrites.js';
import type { MemberContext } from '../context.js';
import { claimIdempotencyKey } from '../idempotency.js';
import { isManagedBy, type ViewerContext } from '../members/team.js';
import { compilePerAppRole } from '../members/viewerQueries.js';
import { getDebounceValues } from '../notifications/checklistNotifications.js';
import { attemptOptimisticWrite } from '../optimisticWrite.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { findTask } from './getTask.js';
import { recordTaskEvent } from './recordTaskEvent.js';
import { FOLLOWER_IDS, IS_SNAPSHOT_CURRENT, isVisibleTo } from './taskExpressions.js';

export type TaskKey = Pick<LockedTask, 'workspaceId' | 'id'>;

const COMMON_COLUMNS = [
  'workspaceId',
  'id',
  'version',
  'title',
  'status',
  'isPrivate',
  'creatorId',
  'assigneeId',
  'seriesId',
  'kpiId',
  'assetId',
  'sopId',
  'createdAt',
  'startedAt',
  'filledItemCount',
  'flaggedItemCount',
] as const;

/** What every write reads of its task. */
export interface WritableTask extends Pick<Selectable<Tasks>, (typeof COMMON_COLUMNS)[number]> {
  followerIds: string[];
  isAssigneeManaged: boolean;
}

export type LockedTask = WritableTask & Selectable<Tasks>;

export interface TaskWrite<Row = WritableTask> extends MemberContext, TransactionHooks {
  /** The task as it was before this write. */
  task: Row;
  performedAt: Date;
}

export type LockedTaskWrite = TaskWrite<LockedTask>;

export function selectWritableTask(
  { db, caller }: ViewerContext,
  bind: Bind<{ taskId: string }>,
): SelectQueryBuilder<DB, 'tasks', WritableTask> {
  const id = bind(({ taskId }) => taskId);
  return db
    .selectFrom('tasks')
    .select(COMMON_COLUMNS)
    .select([
      FOLLOWER_IDS.as('followerIds'),
      isManagedBy(caller, 'tasks.assigneeId').as('isAssigneeManaged'),
    ])
    .where('id', '=', id)
    .where(isVisibleTo(caller));
}

export const selectTaskWithoutLock = compilePerAppRole(selectWritableTask);
const selectTaskWithLock = compilePerAppRole((context, bind: Bind<{ taskId: string }>) =>
  selectWritableTask(context, bind)
    .selectAll()
    .select(IS_SNAPSHOT_CURRENT.as('isSnapshotCurrent'))
    .forNoKeyUpdate(),
);

/** After a lock wait, the followers and the visibility that depends on them are read again. */
async function lockTask(context: MemberContext, taskId: string): Promise<LockedTask> {
  let [task] = await selectTaskWithLock(context, { taskId });
  if (!task?.isSnapshotCurrent) [task] = await selectTaskWithLock(context, { taskId });
  if (!task) throw createTaskNotFoundError(taskId);
  return task;
}

function createTaskWrite<Row extends WritableTask>(
  context: MemberContext & TransactionHooks,
  task: Row,
  input: TaskWriteInput,
): TaskWrite<Row> {
  const now = context.clock.now();
  const performedAt = clamp(input.performedAt ?? now, { start: task.createdAt, end: now });
  return { ...context, task, performedAt };
}

/** Returns undefined, without calling `apply`, if the Idempotency-Key has been used. */
export function writeTask<Result>(
  context: MemberContext,
  taskId: string,
  input: TaskWriteInput,
  apply: (write: LockedTaskWrite) => Promise<Result>,
): Promise<Result | undefined> {
  return runTransaction(context, async (transaction) => {
    if (!(await claimIdempotencyKey(transaction))) return undefined;
    const task = await lockTask(transaction, taskId);
    return apply(createTaskWrite(transaction, task, input));
  });
}

/** The optimistic form of `writeTask`. Returns undefined if `task` has changed since it was read. */
export function attemptTaskWrite<Result>(
  context: MemberContext,
  task: WritableTask,
  input: TaskWriteInput,
  apply: (write: TaskWrite) => Promise<Result>,
): Promise<Result | undefined> {
  const isUnchanged = sql<boolean>`exists (
    select from tasks
    where workspace_id = ${task.workspaceId} and id = ${task.id} and version = ${task.version}
    for no key update
  )`;
  return attemptOptimisticWrite(context, isUnchanged, (write) =>
    apply(createTaskWrite(write, task, input)),
  );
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
