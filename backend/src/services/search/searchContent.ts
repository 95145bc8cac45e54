/** Finds SOPs, playbook pages and assets, which every member of a workspace may see. */
import { sql, type RawBuilder } from 'kysely';

import type { Matches, SearchQuery } from '../../schemas/search.js';
import type { MemberContext } from '../context.js';
import { selectMatchingRows } from './matchingRows.js';

interface ContentSource {
  rows: RawBuilder<unknown>;
  titleColumn: string;
  resultColumns: RawBuilder<unknown>;
}

/** Lists the records whose title contains every word first, and each part in title order. */
async function listContentMatches<Row>(
  context: MemberContext,
  { text, limit }: SearchQuery,
  source: ContentSource,
): Promise<Row[]> {
  const title = sql.ref(source.titleColumn);
  const order = sql`is_title_match desc, lower(${title}), id`;
  const { rows } = await sql<Row>`
    select id, ${title}, ${source.resultColumns}
    from (
      select *, fold_search_text(${title}) like all(array(
        select '%' || word || '%' from split_search_words(${text}) as word
      )) as is_title_match
      from ${selectMatchingRows(context, source.rows, text)} as matches
      where workspace_id = ${context.caller.workspaceId}
      order by ${order} limit ${limit}
    ) as matches
    order by ${order}`.execute(context.db);
  return rows;
}

export function searchSops(context: MemberContext, query: SearchQuery): Promise<Matches<'sops'>> {
  return listContentMatches(context, query, {
    rows: sql`(select * from sops where deleted_at is null)`,
    titleColumn: 'title',
    resultColumns: sql`
      get_search_excerpt(get_sop_text(workspace_id, id, version), ${query.text}) as excerpt`,
  });
}

export function searchPlaybookPages(
  context: MemberContext,
  query: SearchQuery,
): Promise<Matches<'playbookPages'>> {
  return listContentMatches(context, query, {
    rows: sql`playbook_pages`,
    titleColumn: 'title',
    resultColumns: sql`
      section, get_search_excerpt(convert_html_to_text(body_html), ${query.text}) as excerpt`,
  });
}

export function searchAssets(
  context: MemberContext,
  query: SearchQuery,
): Promise<Matches<'assets'>> {
  return listContentMatches(context, query, {
    rows: sql`(select * from assets where not is_archived)`,
    titleColumn: 'name',
    resultColumns: sql`type, location`,
  });
}
