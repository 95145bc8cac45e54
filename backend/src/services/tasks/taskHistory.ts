/** Reads a task's history. */
import { z } from 'zod';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { getOverwrittenFields } from '../../policies/fieldMerge.js';
import type { PageQuery } from '../../schemas/common.js';
import type { FieldChange, TaskEvent } from '../../schemas/taskEvents.js';
import type { MemberContext } from '../context.js';
import { assertTaskVisible } from './taskAccess.js';
import type { TaskWrite } from './writeTask.js';

/** Lists the events newest first. */
export async function listTaskEvents(
  context: MemberContext,
  taskId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TaskEvent>> {
  await assertTaskVisible(context, taskId);
  let query = context.db
    .selectFrom('taskEvents')
    .selectAll()
    .where('workspaceId', '=', context.caller.workspaceId)
    .where('taskId', '=', taskId);
  if (cursor) query = query.where('version', '<', decodeCursor(cursor, z.int32()));
  const events = await query
    .orderBy('version', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(events, limit, (event) => event.version);
}

interface FieldWrite {
  baseVersion: number | undefined;
  changes: FieldChange[];
  /** Set when the fields belong to a checklist item. */
  itemId?: string;
}

/** Call before the write's own event is recorded. */
export async function findOverwrittenFields(
  { db, session, task }: TaskWrite,
  { baseVersion, changes, itemId }: FieldWrite,
): Promise<string[]> {
  if (baseVersion === undefined || baseVersion >= task.version) return [];
  let query = db
    .selectFrom('taskEvents')
    .select(['sessionId', 'changes'])
    .where('workspaceId', '=', task.workspaceId)
    .where('taskId', '=', task.id)
    .where('version', '>', baseVersion);
  if (itemId) query = query.where('subjectId', '=', itemId);
  return getOverwrittenFields(changes, await query.orderBy('version').execute(), session.id);
}
