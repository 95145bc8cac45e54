/** Searches the titles that are cached on the phone, with results in the server's shape. */
import type { Asset, PlaybookPageSummary, SearchResults, SopSummary, TaskSummary } from '../api';
import { filterBySearchText } from './search';
import { searchAssets } from './searchAssets';
import { compareDueTimes } from './taskLists';

interface CachedRecords {
  tasks?: TaskSummary[];
  sops?: SopSummary[];
  playbookPages?: PlaybookPageSummary[];
  assets?: Asset[];
}

type MatchList<Item> = { items: (Item & { excerpt: null })[]; hasMore: boolean };

export function searchCachedRecords(
  { tasks = [], sops = [], playbookPages = [], assets = [] }: CachedRecords,
  searchText: string,
  limit: number,
): SearchResults {
  function createMatchList<Item>(matches: readonly Item[]): MatchList<Item> {
    return {
      items: matches.slice(0, limit).map((match) => ({ ...match, excerpt: null })),
      hasMore: matches.length > limit,
    };
  }

  function searchTitles<Item extends { title: string }>(records: Item[]): MatchList<Item> {
    return createMatchList(filterBySearchText(records, searchText, ({ title }) => title));
  }

  return {
    tasks: searchTitles([...tasks].sort((a, b) => compareDueTimes(b, a))),
    comments: { items: [], hasMore: false },
    sops: searchTitles(sops),
    playbookPages: searchTitles(playbookPages),
    assets: createMatchList(searchAssets(assets, searchText)),
  };
}
