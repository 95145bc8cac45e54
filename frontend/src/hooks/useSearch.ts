/** Search results from the server or, without a connection, from the cache. */
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { SearchKind, SearchResults } from '../api';
import { searchWorkspace } from '../services/searchService';
import { TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import { searchCachedRecords } from '../utils/searchCachedRecords';
import { useApi } from './useApi';
import { useAssets } from './useAssets';
import { useIsOnline } from './useConnection';
import { useIsScreenFocused } from './useIsScreenFocused';
import { usePlaybookPages } from './usePlaybook';
import { useSops } from './useSops';
import { useWorkingSet } from './useTaskLists';

interface SearchState {
  /** While a new text loads, this holds the previous text with its results. */
  data: { text: string; results: SearchResults } | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

const OVERVIEW_RESULT_COUNT = 3;
const SINGLE_KIND_RESULT_COUNT = 50;

/** Without `kind`, returns the first few results of every kind. */
export function useSearch(text: string, kind: SearchKind | undefined): SearchState {
  const api = useApi();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsScreenFocused();
  const limit = kind ? SINGLE_KIND_RESULT_COUNT : OVERVIEW_RESULT_COUNT;

  const { data, error, refetch } = useQuery({
    queryKey: [...TASK_DERIVED_KEY, 'search', { text, limit }, kind],
    queryFn: async () => ({ text, results: await searchWorkspace(api, { text, kind, limit }) }),
    // Regaining focus refetches, so that the results reflect an edit of the opened record.
    enabled: text !== '' && isOnline && isScreenFocused,
    placeholderData: (previousData, previousQuery) =>
      text !== '' && previousQuery?.queryKey.at(-1) === kind ? previousData : undefined,
    meta: { isPersisted: false },
  });

  const tasks = useWorkingSet().data;
  const sops = useSops().data;
  const playbookPages = usePlaybookPages().data;
  const assets = useAssets().data;
  const cachedResults = useMemo(
    () =>
      isOnline ? null : searchCachedRecords({ tasks, sops, playbookPages, assets }, text, limit),
    [isOnline, tasks, sops, playbookPages, assets, text, limit],
  );

  return { data: cachedResults ? { text, results: cachedResults } : data, error, refetch };
}
