/** The workspace's job roles, and the member's own. */
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { CreateJobRoleInput, JobRole, MyRole } from '../api';
import {
  createJobRole,
  deleteJobRole,
  getJobRoleUsage,
  getMyRole,
  listJobRoles,
  updateJobRole,
} from '../services/jobRoleService';
import { fetchAllPages } from '../services/pagination';
import { describeJobRoleUsage } from '../utils/usageDescriptions';
import { invalidateRolesAndSops, JOB_ROLES_KEY } from './contentQueryKeys';
import { saveDocument } from './saveDocument';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useConfirmedDelete, type ConfirmedDelete } from './useConfirmedDelete';
import { useCurrentMember } from './useSession';

/** By name. */
export function useJobRoles(): UseQueryResult<JobRole[]> {
  const api = useApi();
  return useQuery({
    queryKey: JOB_ROLES_KEY,
    queryFn: () => fetchAllPages((page) => listJobRoles(api, page)),
  });
}

export function useMyRole(): UseQueryResult<MyRole> {
  const api = useApi();
  const { jobRoleId } = useCurrentMember();
  return useQuery({
    queryKey: [...JOB_ROLES_KEY, 'mine', jobRoleId],
    queryFn: () => getMyRole(api),
  });
}

/** Creates a job role with `newId` when `jobRoleId` is undefined. */
export function useSaveJobRole(
  jobRoleId: string | undefined,
  newId: string,
): Mutation<CreateJobRoleInput, JobRole> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) =>
      jobRoleId
        ? updateJobRole(api, jobRoleId, input)
        : saveDocument(null, {
            create: () => createJobRole(api, { ...input, id: newId }),
            update: () => updateJobRole(api, newId, input),
          }),
    onSuccess: () => invalidateRolesAndSops(queryClient),
  });
}

export function useDeleteJobRole(onDeleted: () => void): ConfirmedDelete<JobRole> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useConfirmedDelete({
    describeDeletion: async (jobRole) => ({
      title: `Delete “${jobRole.name}”?`,
      message: describeJobRoleUsage(await getJobRoleUsage(api, jobRole.id)),
    }),
    deleteRecord: (jobRole) => deleteJobRole(api, jobRole.id),
    onDeleted: () => {
      onDeleted();
      // Members, invites, KPIs and SOPs all change.
      void queryClient.invalidateQueries();
    },
  });
}
