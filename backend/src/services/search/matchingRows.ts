/** Subqueries for the rows whose `search_vector` matches a search text. */
import { sql, type RawBuilder } from 'kysely';

import type { SearchQuery } from '../../schemas/search.js';
import type { MemberContext } from '../context.js';

type SearchText = string | RawBuilder<unknown>;

export const RECENT_ROW_COUNT = 1000;

/** The subquery is evaluated once, and hides the words from the planner, so every text gets one plan. */
export function matchesText({ caller }: MemberContext, text: SearchText): RawBuilder<boolean> {
  return sql`search_vector @@ (select to_search_query(${caller.workspaceId}, ${text}))`;
}

/**
 * Reads the GIN index of `source`. `offset 0` keeps outer conditions from selecting another index.
 * The outer query must filter by workspace.
 */
export function selectMatchingRows(
  context: MemberContext,
  source: RawBuilder<unknown>,
  text: SearchText,
): RawBuilder<unknown> {
  return sql`(select * from ${source} as source where ${matchesText(context, text)} offset 0)`;
}

function filterRows(
  context: MemberContext,
  rows: RawBuilder<unknown>,
  text: string,
): RawBuilder<unknown> {
  return sql`(select * from ${rows} as candidates where ${matchesText(context, text)})`;
}

function selectRecentRows(
  { caller }: MemberContext,
  source: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`(
    select * from ${source} as source where workspace_id = ${caller.workspaceId}
    order by created_at desc limit ${sql.lit(RECENT_ROW_COUNT)}
  )`;
}

/** A prefix scan reads every entry of its word, so words of recent rows are not looked up in the index. */
export function selectByRareWords(
  context: MemberContext,
  source: RawBuilder<unknown>,
  text: string,
): RawBuilder<unknown> {
  const rareWords = sql`coalesce((
    select string_agg(word, ' ') from split_search_words(${text}) as word
    where not exists (
      select from ${selectRecentRows(context, source)} as recent
      where ${matchesText(context, sql`word`)} offset 0
    )
  ), ${text})`;
  return filterRows(context, selectMatchingRows(context, source, rareWords), text);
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
  const recentMatches = filterRows(context, selectRecentRows(context, source), text);
  const { rows } = await buildQuery(recentMatches).execute(context.db);
  if (rows.length === limit) return rows;
  return (await buildQuery(selectByRareWords(context, source, text)).execute(context.db)).rows;
}
