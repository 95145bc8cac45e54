/** Downloads the data other than tasks that the app needs offline. */
import type { QueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import type { ApiClient } from '../../services/apiClient';
import { isWithinLast } from '../../utils/isWithinLast';
import type { MediaCache } from './MediaCache';
import type { QueryPersistence } from './QueryPersistence';

export interface PrefetchContext {
  api: ApiClient;
  queryClient: QueryClient;
  mediaCache: MediaCache;
  persistence: QueryPersistence;
}

export type Prefetcher = (context: PrefetchContext) => Promise<unknown>;

export const PREFETCH_INTERVAL_MS = 15 * millisecondsInMinute;

export class ReferencePrefetcher {
  private readonly startTimes = new Map<Prefetcher, number>();

  constructor(
    private readonly prefetchers: readonly Prefetcher[],
    private readonly context: PrefetchContext,
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** Starts each prefetcher whose last run failed or began at least `PREFETCH_INTERVAL_MS` ago. */
  startPrefetchers(): void {
    for (const prefetch of this.prefetchers) {
      if (isWithinLast(this.startTimes.get(prefetch), PREFETCH_INTERVAL_MS)) continue;
      this.startTimes.set(prefetch, Date.now());
      prefetch(this.context).catch((error: unknown) => {
        this.startTimes.delete(prefetch);
        this.reportError(error);
      });
    }
  }
}
