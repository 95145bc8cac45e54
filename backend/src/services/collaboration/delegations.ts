/** Delegates a task to another member. The previous assignee becomes a follower. */
import { ApiError, createFieldError } from '../../errors.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { DelegateTaskInput, TakeTaskInput } from '../../schemas/taskActions.js';
import type { Task } from '../../schemas/tasks.js';
import type { MemberContext } from '../context.js';
import { lockAssignee } from '../tasks/assignees.js';
import { findTask } from '../tasks/getTask.js';
import { applyTaskChange, writeTask, type LockedTaskWrite } from '../tasks/writeTask.js';
import { buildFollowerInsert } from './followers.js';

function assertExpectedAssignee(
  { task }: LockedTaskWrite,
  { expectedAssigneeId }: TakeTaskInput,
): void {
  if (expectedAssigneeId && expectedAssigneeId !== task.assigneeId) {
    throw new ApiError(
      'ASSIGNEE_CHANGED',
      `expectedAssigneeId ${expectedAssigneeId} is not the assigneeId of task ${task.id}`,
    );
  }
}

async function applyDelegation(
  write: LockedTaskWrite,
  toId: string,
  reason: string | null,
): Promise<void> {
  const { db, caller, task, performedAt } = write;
  const fromId = task.assigneeId;
  assertStatusAllows(task, 'changeAssignee');
  if (toId === fromId) {
    throw createFieldError('VALIDATION_FAILED', 'toId', `toId ${toId} is already the assignee`);
  }
  await lockAssignee(write, 'toId', toId);

  await db
    .insertInto('delegations')
    .values({
      workspaceId: task.workspaceId,
      taskId: task.id,
      fromId,
      toId,
      delegatedBy: caller.id,
      reason,
      createdAt: performedAt,
    })
    .execute();
  await buildFollowerInsert(task, [fromId]).execute(db);
  const changes = [{ field: 'assigneeId', oldValue: fromId, newValue: toId }];
  await applyTaskChange(write, { assigneeId: toId }, { type: 'delegated', note: reason, changes });
}

export async function delegateTask(
  context: MemberContext,
  taskId: string,
  input: DelegateTaskInput,
): Promise<Task | undefined> {
  await writeTask(context, taskId, input, async (write) => {
    assertExpectedAssignee(write, input);
    assertTaskPermission(write.caller, write.task, 'canDelegate');
    await applyDelegation(write, input.toId, input.reason);
  });
  return findTask(context, taskId);
}

/** Delegates an unstarted task on an asset to the caller. */
export async function takeTask(
  context: MemberContext,
  taskId: string,
  input: TakeTaskInput,
): Promise<Task | undefined> {
  await writeTask(context, taskId, input, async (write) => {
    assertExpectedAssignee(write, input);
    assertTaskPermission(write.caller, write.task, 'canTake');
    if (write.task.startedAt) {
      throw new ApiError('INVALID_STATUS', `task ${taskId} has been started and cannot be taken`);
    }
    await applyDelegation(write, write.caller.id, null);
  });
  return findTask(context, taskId);
}
