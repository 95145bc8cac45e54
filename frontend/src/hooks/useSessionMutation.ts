/** A direct write that changes the `/me` response. It stays pending until the session shows it. */
import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '../services/apiClient';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useSessionActions } from './useSession';

export function useSessionMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<void>,
): Mutation<Input> {
  const api = useApi();
  const { refreshSession } = useSessionActions();
  return useMutation({
    mutationFn: async (input) => {
      await sendRequest(api, input);
      await refreshSession();
    },
  });
}
