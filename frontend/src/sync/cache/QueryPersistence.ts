/** Saves each of a member's queries when its data changes, and restores it on first use. */
import {
  hashKey,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import { isNotFoundError } from '../../services/ApiError';
import { isWithinLast } from '../../utils/isWithinLast';
import type { FileStorage } from './fileStorage';
import { DEFAULT_OPTIONS } from './queryClient';

export const CACHE_MAX_AGE_MS = 30 * millisecondsInDay;
const LAST_CLEANUP_KEY = 'lastCleanupAt';

/** A query opts out with `meta: { isPersisted: false }`. */
function isPersisted(query: Pick<Query, 'meta'>): boolean {
  return query.meta?.isPersisted !== false;
}

export class QueryPersistence {
  private isClosed = false;
  private readonly persister;
  private readonly unsubscribe: () => void;
  private readonly pendingWrites = new Set<Promise<void>>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: FileStorage,
    private readonly reportError: (error: unknown) => void,
  ) {
    // Reading expires nothing: a wrong clock must not erase data that cannot be fetched again offline.
    this.persister = experimental_createQueryPersister({ storage, maxAge: Infinity });
    this.unsubscribe = queryClient.getQueryCache().subscribe(this.handleCacheEvent);
    queryClient.setDefaultOptions({
      ...DEFAULT_OPTIONS,
      queries: {
        ...DEFAULT_OPTIONS.queries,
        // Observers show the stored data while the request runs, and keep it if the request fails.
        persister: async (queryFn, context, query) => {
          if (isPersisted(query)) await this.restoreQuery(query.queryKey);
          return queryFn(context);
        },
      },
    });
  }

  /** Loads the stored data of `queryKey` into the cache, unless the cache already has data. */
  async restoreQuery(queryKey: QueryKey): Promise<void> {
    if (this.queryClient.getQueryData(queryKey) !== undefined) return;
    const data = await this.persister.retrieveQuery(hashKey(queryKey));
    if (data === undefined || this.isClosed) return;

    const query = this.queryClient.getQueryCache().build(this.queryClient, { queryKey });
    if (query.state.data === undefined) query.setState({ data, status: 'success' });
  }

  isOpen(): boolean {
    return !this.isClosed;
  }

  /** Resolves to false if a write that is in progress fails. */
  async waitForWrites(): Promise<boolean> {
    const results = await Promise.allSettled(this.pendingWrites);
    return results.every(({ status }) => status === 'fulfilled');
  }

  /** Call after a successful refetch. Reads every file, so it runs at most once a week. */
  async deleteExpiredQueries(): Promise<void> {
    const lastCleanupAt = Number(await this.storage.getItem(LAST_CLEANUP_KEY));
    if (isWithinLast(lastCleanupAt, millisecondsInWeek)) return;
    const options = { storage: this.storage, maxAge: CACHE_MAX_AGE_MS };
    await experimental_createQueryPersister(options).persisterGc();
    await this.storage.setItem(LAST_CLEANUP_KEY, String(Date.now()));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribe();
    this.queryClient.setDefaultOptions(DEFAULT_OPTIONS);
    await this.storage.close();
  }

  private readonly handleCacheEvent = (event: QueryCacheNotifyEvent): void => {
    if (event.type !== 'updated' || !isPersisted(event.query)) return;
    const { action } = event;
    const query = event.query as Query;
    const isDeleted = action.type === 'setState' && isNotFoundError(query.state.error);
    if (action.type !== 'success' && !isDeleted) return;

    const write = this.persister.persistQuery(query);
    this.pendingWrites.add(write);
    void write.catch(this.reportError).finally(() => this.pendingWrites.delete(write));
  };
}
