/** Adds and removes the followers of a task. */
import { sql, type RawBuilder } from 'kysely';

import { ApiError } from '../../errors.js';
import { diffFields } from '../../policies/fieldMerge.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import type { FieldChange } from '../../schemas/taskEvents.js';
import { MAX_FOLLOWER_COUNT, type Task } from '../../schemas/tasks.js';
import type { MemberContext } from '../context.js';
import { assertActiveMembers } from '../members/activeMembers.js';
import { findTask } from '../tasks/getTask.js';
import {
  applyTaskChange,
  writeTask,
  type LockedTaskWrite,
  type TaskKey,
} from '../tasks/writeTask.js';

export function buildFollowerInsert(
  task: TaskKey & { dueAt: Date },
  memberIds: string[],
): RawBuilder<unknown> {
  return sql`
    insert into task_followers (workspace_id, task_id, task_due_at, member_id)
    select ${task.workspaceId}, ${task.id}, ${task.dueAt}, unnest(${memberIds}::uuid[])
    on conflict do nothing`;
}

/** Returns the change to record, or an empty list if `memberIds` are already the followers. */
export async function replaceFollowers(
  write: LockedTaskWrite,
  memberIds: string[],
): Promise<FieldChange[]> {
  const { db, task } = write;
  const { changes } = diffFields(task, { followerIds: memberIds.toSorted() }, ['followerIds']);
  if (changes.length === 0) return [];

  const addedIds = memberIds.filter((id) => !task.followerIds.includes(id));
  if (addedIds.length > 0 && memberIds.length > MAX_FOLLOWER_COUNT) {
    throw new ApiError('LIMIT_EXCEEDED', `a task has at most ${MAX_FOLLOWER_COUNT} followers`);
  }
  await assertActiveMembers(write, 'followerIds', addedIds);
  await db
    .deleteFrom('taskFollowers')
    .where('workspaceId', '=', task.workspaceId)
    .where('taskId', '=', task.id)
    .execute();
  await buildFollowerInsert(task, memberIds).execute(db);
  return changes;
}

export async function setFollower(
  context: MemberContext,
  taskId: string,
  { memberId, isFollowing }: { memberId: string; isFollowing: boolean },
): Promise<Task | undefined> {
  await writeTask(context, taskId, {}, async (write) => {
    const { caller, task } = write;
    if (memberId !== caller.id) assertTaskPermission(caller, task, 'canEdit');

    const otherIds = task.followerIds.filter((id) => id !== memberId);
    const followerIds = isFollowing ? [...otherIds, memberId] : otherIds;
    const changes = await replaceFollowers(write, followerIds);
    if (changes.length === 0) return;

    const type = isFollowing ? 'follower_added' : 'follower_removed';
    await applyTaskChange(
      { ...write, task: { ...task, followerIds } },
      {},
      { type, subjectId: memberId, changes },
    );
  });
  return findTask(context, taskId);
}
