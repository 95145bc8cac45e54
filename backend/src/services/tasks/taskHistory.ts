/** Reads a task's history. */
import { z } from 'zod';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import type { PageQuery } from '../../schemas/common.js';
import type { TaskEvent } from '../../schemas/taskEvents.js';
import type { MemberContext } from '../context.js';
import { assertTaskVisible } from './taskVisibility.js';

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
