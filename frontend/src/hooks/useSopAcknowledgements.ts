/** Asking for an SOP to be read, confirming it, and the list of who has. */
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Sop, SopAcknowledgement } from '../api';
import { fetchAllPages } from '../services/pagination';
import {
  acknowledgeSop,
  listSopAcknowledgements,
  requestSopAcknowledgement,
} from '../services/sopService';
import { SOP_KEY } from '../sync/cache/queryKeys';
import { showToast } from '../utils/toast';
import { SOP_LIST_KEY } from './contentQueryKeys';
import { storeSop } from './sopQueries';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';

type SopVersionMutation = Mutation<Sop, Sop>;

function sortPendingFirst(acknowledgements: SopAcknowledgement[]): SopAcknowledgement[] {
  const collator = new Intl.Collator();
  return [...acknowledgements].sort(
    (a, b) =>
      Number(a.isAcknowledged) - Number(b.isAcknowledged) ||
      collator.compare(a.displayName, b.displayName),
  );
}

export function useSopAcknowledgements(sopId: string): UseQueryResult<SopAcknowledgement[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...SOP_LIST_KEY, 'acknowledgements', sopId],
    queryFn: () => fetchAllPages((page) => listSopAcknowledgements(api, sopId, page)),
    select: sortPendingFirst,
  });
}

function useSopVersionMutation(
  sendRequest: typeof acknowledgeSop,
  toastTitle: string,
): SopVersionMutation {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sop) => sendRequest(api, sop.id, sop.version),
    onSuccess: (sop) => {
      showToast('success', toastTitle);
      storeSop(queryClient, sop);
      void queryClient.invalidateQueries({ queryKey: SOP_LIST_KEY });
    },
    onError: (_error, sop) => queryClient.invalidateQueries({ queryKey: [...SOP_KEY, sop.id] }),
  });
}

export function useAcknowledgeSop(): SopVersionMutation {
  return useSopVersionMutation(acknowledgeSop, 'Confirmed as read');
}

export function useRequestSopAcknowledgement(): SopVersionMutation {
  return useSopVersionMutation(requestSopAcknowledgement, 'Members have been asked to read it');
}
