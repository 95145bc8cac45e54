/** An Admin's changes to a member. Both affect tasks, teams and KPIs, so everything is refetched. */
import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { UpdateMemberInput } from '../api';
import { removeMember, updateMember } from '../services/memberService';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useSessionMutation } from './useSessionMutation';

export function useUpdateMember(memberId: string): Mutation<UpdateMemberInput> {
  const queryClient = useQueryClient();
  return useSessionMutation(async (api, input) => {
    await updateMember(api, memberId, input);
    void queryClient.invalidateQueries();
  });
}

/** The input is the id of the member who takes over the work. */
export function useRemoveMember(memberId: string): Mutation<string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (successorId) => removeMember(api, memberId, successorId),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
