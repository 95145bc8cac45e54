/** Finds the comments on the tasks that the caller may see, newest first. */
import { sql } from 'kysely';

import type { Matches, SearchQuery } from '../../schemas/search.js';
import type { MemberContext } from '../context.js';
import { isVisibleTo } from '../tasks/taskExpressions.js';
import { listNewestMatches } from './matchingRows.js';

export function searchComments(
  context: MemberContext,
  query: SearchQuery,
): Promise<Matches<'comments'>> {
  // The matches are sorted before the join, so that tasks are read only until the limit is reached.
  return listNewestMatches(
    context,
    sql`comments`,
    query,
    (comments) => sql<Matches<'comments'>[number]>`
      select id, task_id, task_title, author_id, created_at,
        get_search_excerpt(body, ${query.text}) as excerpt
      from (
        select id, task_id, author_id, created_at, body from ${comments} as comments
        order by created_at desc
      ) as comment, lateral (
        select title as task_title from tasks
        where id = comment.task_id and ${isVisibleTo(context.caller)} limit 1
      ) as task
      order by created_at desc limit ${sql.lit(query.limit)}`,
  );
}
