/** The filtered, paged task list. */
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import type { Caller } from '../../policies/members.js';
import { idSchema, timestampInputSchema } from '../../schemas/common.js';
import type { TaskListQuery } from '../../schemas/taskLists.js';
import type { TaskSummary } from '../../schemas/tasks.js';
import type { MemberContext } from '../context.js';
import { isManagedBy } from '../members/team.js';
import { buildTaskTextFilter } from '../search/searchTasks.js';
import { IS_UNFINISHED, isFollowedBy } from './taskExpressions.js';
import { addPermissions, selectTaskSummaries, type TaskSummaryQuery } from './taskSummaries.js';

const SCOPE_PREDICATES: Record<TaskListQuery['scope'], (caller: Caller) => RawBuilder<boolean>> = {
  assigned: (caller) => sql`tasks.assignee_id = ${caller.id}`,
  following: isFollowedBy,
  team: (caller) => isManagedBy(caller, 'tasks.assigneeId'),
  everyone: () => sql`true`,
};

const cursorSchema = z.tuple([timestampInputSchema, idSchema]);

function applyFilters(summaries: TaskSummaryQuery, filters: TaskListQuery): TaskSummaryQuery {
  const { status, assigneeId, assetId, dueFrom, dueBefore } = filters;
  let query = summaries;
  if (status === 'unfinished') query = query.where(IS_UNFINISHED);
  else if (status) query = query.where('status', '=', sql.lit(status));
  if (assigneeId) query = query.where('assigneeId', '=', assigneeId);
  if (assetId) query = query.where('assetId', '=', assetId);
  if (dueFrom) query = query.where('dueAt', '>=', dueFrom);
  if (dueBefore) query = query.where('dueAt', '<', dueBefore);
  return query;
}

export async function listTasks(
  context: MemberContext,
  filters: TaskListQuery,
): Promise<Page<TaskSummary>> {
  const { scope, text, order, cursor, limit } = filters;
  let query = applyFilters(selectTaskSummaries(context), filters).where(
    SCOPE_PREDICATES[scope](context.caller),
  );
  if (text) query = query.where(await buildTaskTextFilter(context, text));
  if (cursor) {
    const [dueAt, id] = decodeCursor(cursor, cursorSchema);
    query = query.where((eb) =>
      eb(eb.refTuple('dueAt', 'id'), order === 'asc' ? '>' : '<', eb.tuple(dueAt, id)),
    );
  }
  const rows = await query
    .orderBy('dueAt', order)
    .orderBy('id', order)
    .limit(limit + 1)
    .execute();
  const tasks = rows.map((row) => addPermissions(context.caller, row));
  return createPage(tasks, limit, (task) => [task.dueAt, task.id]);
}
