/** Starts a task, and pins it to the version of its SOP. */
import type { Updateable } from 'kysely';

import type { Tasks } from '../../db/tables.generated.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { StartTaskInput } from '../../schemas/taskActions.js';
import type { Task } from '../../schemas/tasks.js';
import type { MemberContext } from '../context.js';
import { findTask } from './getTask.js';
import { applyTaskChange, writeTask, type TaskWrite } from './writeTask.js';

/** Returns the SOP's current version, or `deviceVersion` if an offline device had an older one. */
export async function findSopVersion(
  { db, caller }: MemberContext,
  sopId: string | null,
  deviceVersion = Infinity,
): Promise<number | null> {
  if (!sopId) return null;
  const sop = await db
    .selectFrom('sops')
    .select('version')
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', sopId)
    .executeTakeFirst();
  return sop ? Math.min(sop.version, deviceVersion) : null;
}

/** Returns the columns that the first start sets, and nothing for a task that has been started. */
export async function getStartValues(
  write: TaskWrite,
  deviceSopVersion?: number,
): Promise<Updateable<Tasks>> {
  const { task, performedAt } = write;
  if (task.startedAt) return {};
  return {
    startedAt: performedAt,
    sopVersion: await findSopVersion(write, task.sopId, deviceSopVersion),
  };
}

export async function startTask(
  context: MemberContext,
  taskId: string,
  input: StartTaskInput,
): Promise<Task | undefined> {
  await writeTask(context, taskId, input, async (write) => {
    assertTaskPermission(write.caller, write.task, 'canPerform');
    assertStatusAllows(write.task, 'start');
    if (write.task.status === 'in_progress') return;

    const startValues = await getStartValues(write, input.sopVersion);
    await applyTaskChange(write, { ...startValues, status: 'in_progress' }, { type: 'started' });
  });
  return findTask(context, taskId);
}
