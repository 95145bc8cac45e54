/** A write that goes straight to the server, without the outbox. */
import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { ApiClient } from '../services/apiClient';
import { useApi } from './useApi';

export type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/** Stays pending until the active queries under `affectedKey` have been refetched. */
export function useApiMutation<Input, Result>(
  affectedKey: QueryKey,
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: affectedKey }),
  });
}
