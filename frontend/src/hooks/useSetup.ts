/** The progress of Getting started, and the starter packs. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { SetupProgress, StarterPack, StarterPackId } from '../api';
import { addStarterPack, getSetupProgress, listStarterPacks } from '../services/setupService';
import { TASK_DERIVED_KEY } from '../sync/cache/queryKeys';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useIsAdmin } from './useSession';

/** Refetched each time its screen regains focus, because the steps are done on other screens. */
export function useSetupProgress(): UseQueryResult<SetupProgress> {
  const api = useApi();
  const isFocused = useIsScreenFocused();
  const isAdmin = useIsAdmin();
  return useQuery({
    queryKey: [...TASK_DERIVED_KEY, 'setupProgress'],
    queryFn: () => getSetupProgress(api),
    enabled: isAdmin && isFocused,
  });
}

export function useStarterPacks(): UseQueryResult<StarterPack[]> {
  const api = useApi();
  return useQuery({ queryKey: ['starterPacks'], queryFn: () => listStarterPacks(api) });
}

export function useAddStarterPack(): Mutation<StarterPackId> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (packId) => addStarterPack(api, packId),
    // A pack adds to five resources, and its KPIs can create tasks.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
