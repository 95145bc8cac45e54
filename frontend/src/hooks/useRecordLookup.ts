/** Finds a record by id in a list that the app caches whole. */
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { QueryDefinition } from '../sync/cache/queryClient';
import { indexById } from '../utils/indexById';

/** The ids that have already caused a refetch of each list. An unchanged list keeps its identity. */
const missingIdsByList = new WeakMap<object, Set<string>>();

/**
 * Mounting it sends no request, so every list row can use it. A missing id belongs to a record that
 * was created after the last fetch, so it causes one refetch.
 */
export function useRecordLookup<Item extends { id: string }>(
  definition: QueryDefinition<Item[]>,
): (id: string | null) => Item | undefined {
  const { data: records, refetch } = useQuery({
    ...definition,
    refetchOnMount: false,
    retryOnMount: false,
  });

  return useCallback(
    (id) => {
      if (!records || !id) return undefined;
      const record = indexById(records).get(id);
      if (!record && !missingIdsByList.get(records)?.has(id)) {
        missingIdsByList.set(records, new Set(missingIdsByList.get(records)).add(id));
        // A lookup runs during a render, which must not start a request itself.
        queueMicrotask(() => void refetch({ cancelRefetch: false }));
      }
      return record;
    },
    [records, refetch],
  );
}
