/** The API client of the current session, to pass to a service function. */
import { useSessionManager } from '../context/SessionContext';
import type { ApiClient } from '../services/apiClient';
import { useAppSelector } from './useAppStore';

export function useApi(): ApiClient {
  const sessionManager = useSessionManager();
  // Every change of token is followed by a store update, which runs this selector.
  return useAppSelector(() => sessionManager.api);
}
