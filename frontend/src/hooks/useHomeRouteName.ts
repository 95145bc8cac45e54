/** The route at the bottom of the stack in the current session state. */
import { useSessionStatus } from './useSession';

export type HomeRouteName = 'SignIn' | 'JoinWorkspace' | 'Main';

export function useHomeRouteName(): HomeRouteName {
  const sessionStatus = useSessionStatus();
  if (sessionStatus === 'member') return 'Main';
  return sessionStatus === 'noWorkspace' ? 'JoinWorkspace' : 'SignIn';
}
