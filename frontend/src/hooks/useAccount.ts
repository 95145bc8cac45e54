/** Changes to the signed-in account. */
import { useMutation } from '@tanstack/react-query';

import type { PhoneCodeInput, UpdateMeInput } from '../api';
import {
  addPhone,
  deleteAccount,
  leaveWorkspace,
  setPassword,
  updateMe,
} from '../services/accountService';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useSessionActions } from './useSession';
import { useSessionMutation } from './useSessionMutation';

/** The input is the workspace's name, typed by a sole member to confirm its deletion. */
export type LeaveMutation = Mutation<string | undefined>;

export function useUpdateMe(): Mutation<UpdateMeInput> {
  return useSessionMutation(updateMe);
}

export function useAddPhone(): Mutation<PhoneCodeInput> {
  return useSessionMutation(addPhone);
}

export function useSetPassword(): Mutation<string> {
  return useSessionMutation(setPassword);
}

export function useLeaveWorkspace(): LeaveMutation {
  return useSessionMutation(leaveWorkspace);
}

export function useDeleteAccount(): LeaveMutation {
  const api = useApi();
  const { eraseSession } = useSessionActions();
  return useMutation({
    mutationFn: (workspaceName) => deleteAccount(api, workspaceName),
    onSuccess: () => eraseSession(),
  });
}
