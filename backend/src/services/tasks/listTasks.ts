/** The filtered, paged task list. */
import { sql, type RawBuilder } from 'kysely';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { timestampCursorSchema } from '../../schemas/common.js';
import type { TaskListQuery } from '../../schemas/taskLists.js';
import type { TaskSummary } from '../../schemas/tasks.js';
import type { MemberContext } from '../context.js';
import { buildTaskTextFilter } from '../search/searchTasks.js';
import { IS_UNFINISHED, isTakeableBy } from './taskExpressions.js';
import { buildScopeFilter } from './taskScopes.js';
import { addPermissions, selectTaskSummaries } from './taskSummaries.js';

function buildFilter(
  context: MemberContext,
  query: TaskListQuery,
  textCondition: RawBuilder<boolean> | undefined,
): RawBuilder<boolean> {
  const { status, assigneeId, assetId, dueFrom, dueBefore, cursor, order } = query;
  const conditions = [sql`tasks.workspace_id = ${context.caller.workspaceId}`];
  if (status === 'unfinished') conditions.push(IS_UNFINISHED);
  else if (status === 'takeable') conditions.push(isTakeableBy(context.caller));
  else if (status) conditions.push(sql`status = ${sql.lit(status)}`);
  if (assigneeId) conditions.push(sql`assignee_id = ${assigneeId}`);
  if (assetId) conditions.push(sql`asset_id = ${assetId}`);
  if (textCondition) conditions.push(textCondition);
  if (dueFrom) conditions.push(sql`due_at >= ${dueFrom}`);
  if (dueBefore) conditions.push(sql`due_at < ${dueBefore}`);
  if (cursor) {
    const [dueAt, id] = decodeCursor(cursor, timestampCursorSchema);
    conditions.push(sql`(due_at, id) ${order === 'asc' ? sql`>` : sql`<`} (${dueAt}, ${id})`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

export async function listTasks(
  context: MemberContext,
  query: TaskListQuery,
): Promise<Page<TaskSummary>> {
  const { text, order, limit } = query;
  const textFilter = text ? await buildTaskTextFilter(context, text) : undefined;
  const filter = buildFilter(context, query, textFilter?.condition);
  const rows = await selectTaskSummaries(context)
    .where(buildScopeFilter(context.caller, query, filter, textFilter))
    .orderBy('dueAt', order)
    .orderBy('id', order)
    .limit(limit + 1)
    .execute();
  const tasks = rows.map((row) => addPermissions(context.caller, row));
  return createPage(tasks, limit, (task) => [task.dueAt, task.id]);
}
