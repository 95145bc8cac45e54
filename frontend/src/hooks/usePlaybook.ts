/** The playbook's pages, and the Admin's writes to them. */
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { PlaybookPage, PlaybookPageSummary } from '../api';
import { useDevice } from '../context/DeviceContext';
import type { ApiClient } from '../services/apiClient';
import { fetchAllPages } from '../services/pagination';
import {
  createPlaybookPage,
  deletePlaybookPage,
  getPlaybookPage,
  listPlaybookPages,
  replacePlaybookOutline,
  updatePlaybookPage,
} from '../services/playbookService';
import type { QueryDefinition } from '../sync/cache/queryClient';
import type { PrefetchContext } from '../sync/cache/ReferencePrefetcher';
import type { PlaybookPageValues } from '../utils/playbookForm';
import type { PlaybookSection } from '../utils/playbookSections';
import { saveDocument } from './saveDocument';
import { useApi } from './useApi';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useConfirmedDelete, type ConfirmedDelete } from './useConfirmedDelete';

const PAGE_LIST_KEY = ['playbookPages'] as const;
const PAGE_KEY = ['playbookPage'] as const;

function createPageListQuery(api: ApiClient): QueryDefinition<PlaybookPageSummary[]> {
  return {
    queryKey: PAGE_LIST_KEY,
    queryFn: () => fetchAllPages((page) => listPlaybookPages(api, page)),
  };
}

/** The list only, unless it is stored. Viewing a page stores that page and refetches the list. */
export async function prefetchPlaybookPages({
  api,
  queryClient,
  persistence,
}: PrefetchContext): Promise<void> {
  const query = createPageListQuery(api);
  await persistence.restoreQuery(query.queryKey);
  if (queryClient.getQueryData(query.queryKey) === undefined) await queryClient.query(query);
}

export function usePlaybookPages(): UseQueryResult<PlaybookPageSummary[]> {
  return useQuery(createPageListQuery(useApi()));
}

export function usePlaybookPage(pageId: string): UseQueryResult<PlaybookPage> {
  const api = useApi();
  // Keeps a page that was opened from a search in the list, so that it can be found offline.
  useQuery({ ...createPageListQuery(api), notifyOnChangeProps: [] });
  return useQuery({ queryKey: [...PAGE_KEY, pageId], queryFn: () => getPlaybookPage(api, pageId) });
}

/** Creates a page when `existingPageId` is undefined. */
export function useSavePlaybookPage(
  existingPageId: string | undefined,
): Mutation<PlaybookPageValues, PlaybookPage> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { generateUuid } = useDevice();
  const [pageId] = useState(() => existingPageId ?? generateUuid());
  return useMutation({
    mutationFn: ({ baseVersion, ...input }) =>
      saveDocument(baseVersion, {
        create: () => createPlaybookPage(api, { ...input, id: pageId }),
        update: (version) => updatePlaybookPage(api, pageId, { ...input, baseVersion: version }),
      }),
    onSuccess: (page) => {
      queryClient.setQueryData([...PAGE_KEY, pageId], page);
      void queryClient.invalidateQueries({ queryKey: PAGE_LIST_KEY });
    },
    // After a version conflict, the editor needs the newer version.
    onError: () => queryClient.invalidateQueries({ queryKey: [...PAGE_KEY, pageId] }),
  });
}

export function useDeletePlaybookPage(onDeleted: () => void): ConfirmedDelete<PlaybookPage> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useConfirmedDelete({
    describeDeletion: (page) => ({
      title: `Delete “${page.title}”?`,
      message: 'It will be removed for everyone. This cannot be undone.',
    }),
    deleteRecord: (page) => deletePlaybookPage(api, page.id),
    onDeleted: () => {
      onDeleted();
      void queryClient.invalidateQueries({ queryKey: PAGE_LIST_KEY });
    },
  });
}

export function useSavePlaybookOutline(): Mutation<PlaybookSection[]> {
  return useApiMutation(PAGE_LIST_KEY, (api, sections) =>
    replacePlaybookOutline(api, {
      sections: sections.map(({ name, pages }) => ({ name, pageIds: pages.map(({ id }) => id) })),
    }),
  );
}
