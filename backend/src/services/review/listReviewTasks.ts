/** Lists the submitted tasks that the caller may approve, oldest submission first. */
import { sql } from 'kysely';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { timestampCursorSchema } from '../../schemas/common.js';
import {
  MAX_REVIEW_EXCERPT_LENGTH,
  MAX_REVIEW_VALUE_COUNT,
  type ReviewTask,
  type ReviewTaskFilters,
} from '../../schemas/review.js';
import { selectSubmittedValues, SUBMITTED_VALUE_COUNT } from '../checklists/submittedValues.js';
import type { MemberContext } from '../context.js';
import { addPermissions, selectTaskSummaries } from '../tasks/taskSummaries.js';
import { isAssignedToDirectReport, isReviewableBy } from './reviewScopes.js';

const SCOPE_PREDICATES = { direct: isAssignedToDirectReport, all: isReviewableBy };

const NOTE_EXCERPT = sql<string | null>`left(
  coalesce(not_done_reason, submitted_note), ${sql.lit(MAX_REVIEW_EXCERPT_LENGTH)}
)`;

export async function listReviewTasks(
  context: MemberContext,
  { scope, cursor, limit }: ReviewTaskFilters,
): Promise<Page<ReviewTask>> {
  let query = selectTaskSummaries(context)
    .select([
      NOTE_EXCERPT.as('noteExcerpt'),
      selectSubmittedValues(MAX_REVIEW_VALUE_COUNT).as('values'),
      SUBMITTED_VALUE_COUNT.as('valueCount'),
    ])
    .where('status', '=', sql.lit('submitted'))
    .where(SCOPE_PREDICATES[scope](context.caller));
  if (cursor) {
    const [submittedAt, id] = decodeCursor(cursor, timestampCursorSchema);
    query = query.where((eb) =>
      eb(eb.refTuple('submittedAt', 'id'), '>', eb.tuple(submittedAt, id)),
    );
  }
  const rows = await query
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const tasks = rows.map((row) => addPermissions(context.caller, row));
  return createPage(tasks, limit, (task) => [task.submittedAt, task.id]);
}
