/** Lists the open queries addressed to the caller, oldest first. */
import { sql } from 'kysely';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { timestampCursorSchema, type PageQuery } from '../../schemas/common.js';
import type { OpenTaskQuery } from '../../schemas/review.js';
import type { MemberContext } from '../context.js';
import { isVisibleTo } from '../tasks/taskExpressions.js';
import { isAssignedToDirectReport } from './reviewScopes.js';

/** A query goes to the task's creator. One that the creator raised also goes to the assignee's manager. */
export async function listOpenTaskQueries(
  { db, caller }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<OpenTaskQuery>> {
  let query = db
    .selectFrom('taskQueries')
    .innerJoin('tasks', (join) =>
      join
        .onRef('tasks.workspaceId', '=', 'taskQueries.workspaceId')
        .onRef('tasks.id', '=', 'taskQueries.taskId'),
    )
    .select([
      'taskQueries.id',
      'raisedBy',
      'text',
      'photoKey',
      'taskQueries.createdAt',
      'taskId',
      'tasks.title as taskTitle',
    ])
    .where('taskQueries.status', '=', sql.lit('open'))
    .where(isVisibleTo(caller))
    .where((eb) =>
      eb.or([
        eb('tasks.creatorId', '=', caller.id),
        eb('tasks.creatorId', '=', eb.ref('raisedBy')).and(isAssignedToDirectReport(caller)),
      ]),
    );
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, timestampCursorSchema);
    query = query.where((eb) =>
      eb(eb.refTuple('taskQueries.createdAt', 'taskQueries.id'), '>', eb.tuple(createdAt, id)),
    );
  }
  const rows = await query
    .orderBy('taskQueries.createdAt')
    .orderBy('taskQueries.id')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}
