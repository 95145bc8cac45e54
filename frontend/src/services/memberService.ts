/** Endpoints of the workspace's members. */
import type { Member, UpdateMemberInput } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listMembers(api: ApiClient, params: PageQuery): Promise<Page<Member>> {
  return (await api.get<Page<Member>>('/members', { params })).data;
}

export async function updateMember(
  api: ApiClient,
  memberId: string,
  input: UpdateMemberInput,
): Promise<void> {
  await api.patch(`/members/${memberId}`, input);
}

export async function removeMember(
  api: ApiClient,
  memberId: string,
  successorId: string,
): Promise<void> {
  await api.delete(`/members/${memberId}`, { params: { successorId } });
}
