/** The search endpoint. */
import type { SearchKind, SearchResults } from '../api';
import type { ApiClient } from './apiClient';

export async function searchWorkspace(
  api: ApiClient,
  params: { text: string; kind?: SearchKind; limit: number },
): Promise<SearchResults> {
  return (await api.get<SearchResults>('/search', { params })).data;
}
