/** Searches every kind of record, or one. */
import type { SearchKind, SearchQuery, SearchResults } from '../../schemas/search.js';
import type { MemberContext } from '../context.js';
import { searchComments } from './searchComments.js';
import { searchAssets, searchPlaybookPages, searchSops } from './searchContent.js';
import { searchTasks } from './searchTasks.js';

export async function searchWorkspace(
  context: MemberContext,
  query: SearchQuery,
): Promise<SearchResults> {
  async function searchKind<Item>(
    kind: SearchKind,
    listMatches: (context: MemberContext, query: SearchQuery) => Promise<Item[]>,
  ): Promise<{ items: Item[]; hasMore: boolean }> {
    if (query.kind && query.kind !== kind) return { items: [], hasMore: false };
    const matches = await listMatches(context, { ...query, limit: query.limit + 1 });
    return { items: matches.slice(0, query.limit), hasMore: matches.length > query.limit };
  }

  // Sequential, so that a search holds one pooled connection at a time.
  return {
    tasks: await searchKind('tasks', searchTasks),
    comments: await searchKind('comments', searchComments),
    sops: await searchKind('sops', searchSops),
    playbookPages: await searchKind('playbookPages', searchPlaybookPages),
    assets: await searchKind('assets', searchAssets),
  };
}
