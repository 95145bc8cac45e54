/** The workspace's unused invite codes. */
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { CreateInviteInput, Invite } from '../api';
import { useDevice } from '../context/DeviceContext';
import { getErrorMessage } from '../services/errorMessages';
import { createInvite, getInvitesCsv, listInvites, revokeInvite } from '../services/inviteService';
import { CURSOR_PAGINATION, fetchAllPages, flattenPages } from '../services/pagination';
import { createCsvFile } from '../utils/exportFiles';
import { formatInviteCode } from '../utils/invites';
import { showToast } from '../utils/toast';
import { useApi } from './useApi';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useConfirmedDelete, type ConfirmedDelete } from './useConfirmedDelete';

export const INVITES_KEY = ['invites'] as const;

/** Newest first. */
export function useInvites(): UseInfiniteQueryResult<Invite[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: INVITES_KEY,
    queryFn: ({ pageParam }) => listInvites(api, { cursor: pageParam }),
    select: flattenPages<Invite>,
  });
}

/** The open invites of Managers and Admins, to whom another invite can report. */
export function useManagerInvites(): Invite[] {
  const api = useApi();
  const { data: invites = [] } = useQuery({
    queryKey: [...INVITES_KEY, 'managers'],
    queryFn: () => fetchAllPages((page) => listInvites(api, { ...page, scope: 'managers' })),
  });
  return invites;
}

export function useCreateInvite(): Mutation<CreateInviteInput, Invite> {
  return useApiMutation(INVITES_KEY, (api, input) => createInvite(api, input));
}

export function useRevokeInvite(): ConfirmedDelete<Invite> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useConfirmedDelete({
    describeDeletion: ({ code }) => ({
      title: `Revoke ${formatInviteCode(code)}?`,
      message: 'Nobody will be able to join with this code.',
      confirmLabel: 'Revoke',
    }),
    deleteRecord: ({ code }) => revokeInvite(api, code),
    onDeleted: () => void queryClient.invalidateQueries({ queryKey: INVITES_KEY }),
  });
}

/** Opens the share sheet with every open invite as CSV. */
export function useExportInvites(): Mutation<void> {
  const api = useApi();
  const { sharing } = useDevice();
  return useMutation({
    mutationFn: async () =>
      sharing.shareTextFile(createCsvFile('Invite codes', await getInvitesCsv(api))),
    onError: (error) => showToast('error', 'The codes were not exported', getErrorMessage(error)),
  });
}
