/** The workspace's current and future absences. */
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Absence, AbsenceInput } from '../api';
import { cancelAbsence, createAbsence, listAbsences } from '../services/absenceService';
import { fetchAllPages } from '../services/pagination';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';

const ABSENCES_KEY = ['absences'];

function sortByStartDate(absences: Absence[]): Absence[] {
  return [...absences].sort((a, b) => a.startDate.localeCompare(b.startDate));
}

export function useAbsences(): UseQueryResult<Absence[]> {
  const api = useApi();
  return useQuery({
    queryKey: ABSENCES_KEY,
    queryFn: () => fetchAllPages((page) => listAbsences(api, page)),
    select: sortByStartDate,
  });
}

export function useCreateAbsence(): Mutation<AbsenceInput, Absence> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => createAbsence(api, input),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ABSENCES_KEY }),
  });
}

export function useCancelAbsence(): Mutation<string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (absenceId) => cancelAbsence(api, absenceId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ABSENCES_KEY }),
  });
}
