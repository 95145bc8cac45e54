/** Endpoints that create, join and configure a workspace. */
import type { CreateWorkspaceInput, JoinWorkspaceInput, UpdateWorkspaceInput } from '../api';
import type { ApiClient } from './apiClient';

export async function createWorkspace(api: ApiClient, input: CreateWorkspaceInput): Promise<void> {
  await api.post('/workspaces', input);
}

export async function joinWorkspace(api: ApiClient, input: JoinWorkspaceInput): Promise<void> {
  await api.post('/workspaces/join', input);
}

export async function updateWorkspace(api: ApiClient, input: UpdateWorkspaceInput): Promise<void> {
  await api.patch('/workspace', input);
}

export async function listTimeZones(api: ApiClient): Promise<string[]> {
  return (await api.get<{ items: string[] }>('/time-zones')).data.items;
}
