/** Endpoints of invite codes. */
import type { CreateInviteInput, Invite } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listInvites(
  api: ApiClient,
  params: PageQuery & { scope?: 'managers' },
): Promise<Page<Invite>> {
  return (await api.get<Page<Invite>>('/invites', { params })).data;
}

export async function createInvite(api: ApiClient, input: CreateInviteInput): Promise<Invite> {
  return (await api.post<Invite>('/invites', input)).data;
}

export async function revokeInvite(api: ApiClient, code: string): Promise<void> {
  await api.delete(`/invites/${code}`);
}

export async function getInvitesCsv(api: ApiClient): Promise<string> {
  return (await api.get<string>('/invites/csv')).data;
}
