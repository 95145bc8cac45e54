/** Finds, creates and versions the follow-up task of a fault. */
import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';

import { truncateText } from '../../policies/excerpts.js';
import type { NewTaskEvent } from '../../policies/notificationRecipients.js';
import { buildFollowerInsert } from '../collaboration/followers.js';
import {
  CHANGED_TASK_COLUMNS,
  publishTaskUpdate,
  type ChangedTask,
} from '../tasks/changedTasks.js';
import { buildEventInsert } from '../tasks/recordTaskEvent.js';
import { IS_UNFINISHED } from '../tasks/taskExpressions.js';
import type { TaskWrite } from '../tasks/writeTask.js';

const DUE_AFTER_HOURS = 24;
const MAX_TITLE_LENGTH = 120;

/** Locks the key first, so that concurrent reports of a new fault create one follow-up. */
export async function lockOpenFollowUp(
  { db, task }: TaskWrite,
  faultKey: string,
): Promise<ChangedTask | undefined> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${faultKey}, 0))`.execute(db);
  // The report of a private task never joins a follow-up that has been made visible to everyone.
  const { rows } = await sql<ChangedTask>`
    select ${CHANGED_TASK_COLUMNS} from tasks
    where workspace_id = ${task.workspaceId} and fault_key = ${faultKey} and ${IS_UNFINISHED}
      and (is_private or not ${task.isPrivate})
    order by created_at desc limit 1
    for no key update`.execute(db);
  return rows[0];
}

async function getFollowUpTitle({ db, task }: TaskWrite, label: string): Promise<string> {
  const asset = await db
    .selectFrom('assets')
    .select('name')
    .where('workspaceId', '=', task.workspaceId)
    .where('id', '=', task.assetId)
    .executeTakeFirst();
  return truncateText(`Follow up: ${label} (${asset?.name ?? task.title})`, MAX_TITLE_LENGTH);
}

/** The assignee is also its creator, so that the reporter, who follows it, cannot delete it. */
export async function createFollowUp(
  write: TaskWrite,
  { faultKey, label, assigneeId }: { faultKey: string; label: string; assigneeId: string },
): Promise<ChangedTask> {
  const { db, caller, clock, task, performedAt } = write;
  const values = {
    workspaceId: task.workspaceId,
    id: randomUUID(),
    title: await getFollowUpTitle(write, label),
    creatorId: assigneeId,
    assigneeId,
    dueAt: addHours(clock.now(), DUE_AFTER_HOURS),
    isPrivate: task.isPrivate,
    assetId: task.assetId,
    parentTaskId: task.id,
    faultKey,
    version: 1,
    createdAt: performedAt,
    updatedAt: clock.now(),
  };
  const followerIds = caller.id === assigneeId ? [] : [caller.id];
  await db.insertInto('tasks').values(values).execute();
  await buildFollowerInsert(values, followerIds).execute(db);
  await buildEventInsert(write, values, { type: 'created' }).execute(db);
  return { ...values, followerIds };
}

export async function recordFollowUpEvent(
  write: TaskWrite,
  followUp: ChangedTask,
  event: NewTaskEvent,
): Promise<void> {
  const { db, clock } = write;
  const changedTask = { ...followUp, version: followUp.version + 1 };
  await db
    .updateTable('tasks')
    .set({ version: changedTask.version, updatedAt: clock.now() })
    .where((eb) => eb.and({ workspaceId: followUp.workspaceId, id: followUp.id }))
    .execute();
  await buildEventInsert(write, changedTask, event).execute(db);
  publishTaskUpdate(write, changedTask);
}

/** Deletes the reports whose follow-up and source task have both been deleted. */
export async function deleteOrphanedFaultReports({ db, task }: TaskWrite): Promise<void> {
  await db
    .deleteFrom('faultReports')
    .where('workspaceId', '=', task.workspaceId)
    .where('taskId', 'is', null)
    .where('sourceTaskId', 'is', null)
    .execute();
}
