/** Creates the TanStack client that holds all server data. */
import { QueryCache, QueryClient, type DefaultOptions, type QueryKey } from '@tanstack/react-query';

import { ApiError, isNotFoundError } from '../../services/ApiError';

/** Options that a hook and a prefetcher share. */
export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

// TanStack's online and focus managers are not used. The API client fails at once without a
// network, and `Synchronizer` refetches on reconnect and foreground, after it has sent the outbox.
export const DEFAULT_OPTIONS: DefaultOptions = {
  queries: {
    networkMode: 'always',
    refetchOnWindowFocus: false,
    retry: (failureCount, error) =>
      failureCount === 0 && error instanceof ApiError && error.status >= 500,
  },
  mutations: { networkMode: 'always', gcTime: 0 },
};

export function createQueryClient(): QueryClient {
  const queryCache = new QueryCache({
    // Cached data outlives every failed refetch, except that of a deleted record.
    onError: (error, query) => {
      if (isNotFoundError(error)) query.setState({ data: undefined });
    },
  });
  return new QueryClient({ queryCache, defaultOptions: DEFAULT_OPTIONS });
}
