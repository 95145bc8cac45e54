/** Endpoints of the playbook. */
import type {
  CreatePlaybookPageInput,
  PlaybookOutlineInput,
  PlaybookPage,
  PlaybookPageSummary,
  UpdatePlaybookPageInput,
} from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listPlaybookPages(
  api: ApiClient,
  params: PageQuery,
): Promise<Page<PlaybookPageSummary>> {
  return (await api.get<Page<PlaybookPageSummary>>('/playbook-pages', { params })).data;
}

export async function getPlaybookPage(api: ApiClient, pageId: string): Promise<PlaybookPage> {
  return (await api.get<PlaybookPage>(`/playbook-pages/${pageId}`)).data;
}

export async function createPlaybookPage(
  api: ApiClient,
  input: CreatePlaybookPageInput,
): Promise<PlaybookPage> {
  return (await api.post<PlaybookPage>('/playbook-pages', input)).data;
}

export async function updatePlaybookPage(
  api: ApiClient,
  pageId: string,
  input: UpdatePlaybookPageInput,
): Promise<PlaybookPage> {
  return (await api.patch<PlaybookPage>(`/playbook-pages/${pageId}`, input)).data;
}

export async function deletePlaybookPage(api: ApiClient, pageId: string): Promise<void> {
  await api.delete(`/playbook-pages/${pageId}`);
}

export async function replacePlaybookOutline(
  api: ApiClient,
  input: PlaybookOutlineInput,
): Promise<void> {
  await api.put('/playbook-outline', input);
}
