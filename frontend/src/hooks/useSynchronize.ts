/** Pull to refresh for the whole app. */
import { useMemberRuntime } from './useMemberRuntime';

/** The function sends the outbox, then refetches what is on screen and `/me`. It never rejects. */
export function useSynchronize(): () => Promise<void> {
  return useMemberRuntime().synchronize;
}
