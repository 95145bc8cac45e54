/** Endpoints of job roles. */
import type { CreateJobRoleInput, JobRole, JobRoleUsage, MyRole, UpdateJobRoleInput } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listJobRoles(api: ApiClient, params: PageQuery): Promise<Page<JobRole>> {
  return (await api.get<Page<JobRole>>('/job-roles', { params })).data;
}

export async function getMyRole(api: ApiClient): Promise<MyRole> {
  return (await api.get<MyRole>('/me/role')).data;
}

export async function createJobRole(api: ApiClient, input: CreateJobRoleInput): Promise<JobRole> {
  return (await api.post<JobRole>('/job-roles', input)).data;
}

export async function updateJobRole(
  api: ApiClient,
  jobRoleId: string,
  input: UpdateJobRoleInput,
): Promise<JobRole> {
  return (await api.patch<JobRole>(`/job-roles/${jobRoleId}`, input)).data;
}

export async function getJobRoleUsage(api: ApiClient, jobRoleId: string): Promise<JobRoleUsage> {
  return (await api.get<JobRoleUsage>(`/job-roles/${jobRoleId}/usage`)).data;
}

export async function deleteJobRole(api: ApiClient, jobRoleId: string): Promise<void> {
  await api.delete(`/job-roles/${jobRoleId}`);
}
