/** Creates the store, query cache and session of one mounted `App`, and provides them. */
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { createAppDependencies, type AppOptions } from '../sync/appDependencies';
import { SessionManager } from '../sync/session/SessionManager';

interface SessionProviderProps extends AppOptions {
  children: ReactNode;
}

const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({ children, ...options }: SessionProviderProps): ReactElement {
  const [sessionManager] = useState(() => new SessionManager(createAppDependencies(options)));
  useEffect(() => sessionManager.start(), [sessionManager]);

  const { store, queryClient } = sessionManager.dependencies;
  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <SessionContext value={sessionManager}>{children}</SessionContext>
      </QueryClientProvider>
    </StoreProvider>
  );
}

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionContext);
  if (!sessionManager) throw new Error('useSessionManager was called outside SessionProvider');
  return sessionManager;
}
