/** Decides which queries a synchronization refetches. */
import { partialMatchKey, type Query } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '../../services/pagination';
import { isWithinLast } from '../../utils/isWithinLast';
import {
  NOTIFICATIONS_KEY,
  TASK_COMMENTS_KEY,
  TASK_DERIVED_KEY,
  TASK_DETAIL_KEY,
  UNREAD_COUNTS_KEY,
  WORKING_SET_KEY,
} from './queryKeys';
import { PREFETCH_INTERVAL_MS } from './ReferencePrefetcher';

const SOCKET_UPDATED_KEYS = [
  TASK_DETAIL_KEY,
  TASK_COMMENTS_KEY,
  TASK_DERIVED_KEY,
  NOTIFICATIONS_KEY,
];
/** A synchronization stores these itself. */
const SYNCHRONIZED_KEYS = [WORKING_SET_KEY, UNREAD_COUNTS_KEY];
const STARTUP_MAX_AGE_MS = 10_000;

/** A list that takes many requests is refetched less often. */
export function isRefetchDue({ queryKey, state }: Query): boolean {
  if (SYNCHRONIZED_KEYS.some((key) => partialMatchKey(queryKey, key))) return false;
  const isMultiPageList = Array.isArray(state.data) && state.data.length > MAX_PAGE_SIZE;
  return !isMultiPageList || !isWithinLast(state.dataUpdatedAt, PREFETCH_INTERVAL_MS);
}

/**
 * At startup the screens have just requested their data. Only a query that can have missed a socket
 * event before the socket connected is requested again.
 */
export function isRefetchDueAtStartup(query: Query): boolean {
  const { fetchStatus, dataUpdatedAt } = query.state;
  const isRecent = fetchStatus === 'fetching' || isWithinLast(dataUpdatedAt, STARTUP_MAX_AGE_MS);
  const isSocketUpdated = SOCKET_UPDATED_KEYS.some(([prefix]) => prefix === query.queryKey[0]);
  return isRefetchDue(query) && (isSocketUpdated || !isRecent);
}
