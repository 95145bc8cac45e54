/** Refetches `/me` and stores its unread counts, which saves the badge a request. */
import { selectMe } from '../../store/slices/sessionSlice';
import type { AppDependencies } from '../appDependencies';
import type { ReadMarkQueue } from '../ReadMarkQueue';
import { UNREAD_COUNTS_KEY } from './queryKeys';
import type { QueryPersistence } from './QueryPersistence';

interface RefreshContext extends Pick<AppDependencies, 'queryClient' | 'store'> {
  persistence: QueryPersistence;
  readMarks: ReadMarkQueue;
  refreshSession: () => Promise<void>;
}

export async function refreshMe(context: RefreshContext): Promise<void> {
  const { persistence, queryClient, readMarks, refreshSession, store } = context;
  const previousState = queryClient.getQueryState(UNREAD_COUNTS_KEY);
  await refreshSession();
  const counts = selectMe(store.getState())?.unreadCounts;
  // Sending the queued marks refetches the counts.
  if (!counts || !persistence.isOpen() || readMarks.getMarks().length > 0) return;

  // Counts that changed during the request can be older or newer than its response.
  const isChanged = queryClient.getQueryState(UNREAD_COUNTS_KEY) !== previousState;
  if (isChanged) void queryClient.invalidateQueries({ queryKey: UNREAD_COUNTS_KEY });
  else queryClient.setQueryData(UNREAD_COUNTS_KEY, counts);
}
