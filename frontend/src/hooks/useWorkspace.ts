/** Creating, joining and configuring a workspace. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CreateWorkspaceInput, JoinWorkspaceInput, UpdateWorkspaceInput } from '../api';
import { hasErrorCode } from '../services/ApiError';
import {
  createWorkspace,
  joinWorkspace,
  listTimeZones,
  updateWorkspace,
} from '../services/workspaceService';
import { useApi } from './useApi';
import type { Mutation } from './useApiMutation';
import { useSessionMutation } from './useSessionMutation';

/** A retry after a lost response finds the membership that the first request created. */
function acceptExistingMembership(error: unknown): void {
  if (!hasErrorCode(error, 'ALREADY_MEMBER')) throw error;
}

export function useCreateWorkspace(): Mutation<CreateWorkspaceInput> {
  return useSessionMutation((api, input) =>
    createWorkspace(api, input).catch(acceptExistingMembership),
  );
}

export function useJoinWorkspace(): Mutation<JoinWorkspaceInput> {
  return useSessionMutation((api, input) =>
    joinWorkspace(api, input).catch(acceptExistingMembership),
  );
}

export function useUpdateWorkspace(): Mutation<UpdateWorkspaceInput> {
  return useSessionMutation(updateWorkspace);
}

export function useTimeZones(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: () => listTimeZones(api),
    staleTime: Infinity,
  });
}
