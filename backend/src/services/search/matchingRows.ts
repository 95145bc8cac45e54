/** Subqueries for the rows whose `search_vector` matches a search text. */
import { sql, type RawBuilder } from 'kysely';

import type { SearchQuery } from '../../schemas/search.js';
import type { MemberContext } from '../context.js';

export const RECENT_ROW_COUNT = 1000;

/** The subquery is evaluated once, and hides the words from the planner, so every text gets one plan. */
export function matchesText({ caller }: MemberContext, text: string): RawBuilder<boolean> {
  return sql`search_vector @@ (select to_search_query(${caller.workspaceId}, ${text}))`;
}

/**
 * Reads the GIN index of `source`. `offset 0` keeps outer conditions from selecting another index.
 * The outer query must filter by workspace.
 */
export function selectMatchingRows(
  context: MemberContext,
  source: RawBuilder<unknown>,
  text: string,
): RawBuilder<unknown> {
  return sql`(select * from ${source} as source where ${matchesText(context, text)} offset 0)`;
}

/**
 * Runs `buildQuery` on the matches in `source`, newest first. A GIN index cannot stop at a limit, so
 * it is read only if the newest rows yield too few results, which implies that the words are rare.
 */
export async function listNewestMatches<Row>(
  context: MemberContext,
  source: RawBuilder<unknown>,
  { text, limit }: SearchQuery,
  buildQuery: (matchingRows: RawBuilder<unknown>) => RawBuilder<Row>,
): Promise<Row[]> {
  const recentMatches = sql`(
    select * from (
      select * from ${source} as source where workspace_id = ${context.caller.workspaceId}
      order by created_at desc limit ${sql.lit(RECENT_ROW_COUNT)}
    ) as recent
    where ${matchesText(context, text)}
  )`;
  const { rows } = await buildQuery(recentMatches).execute(context.db);
  if (rows.length === limit) return rows;
  return (await buildQuery(selectMatchingRows(context, source, text)).execute(context.db)).rows;
}
