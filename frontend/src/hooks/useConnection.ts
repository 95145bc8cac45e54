/** Whether the app can reach the server. */
import { useSyncExternalStore } from 'react';

import { useSessionManager } from '../context/SessionContext';

export function useIsOnline(): boolean {
  const { connection } = useSessionManager().dependencies;
  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}

/** Unlike `useIsOnline`, stays true after a failed request, so that the user can retry at once. */
export function useHasNetwork(): boolean {
  const { connection } = useSessionManager().dependencies;
  return useSyncExternalStore(connection.subscribe, connection.hasNetwork);
}
