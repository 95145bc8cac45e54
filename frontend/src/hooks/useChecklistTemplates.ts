/** The workspace's checklist templates, cached in full so that tasks can be created offline. */

import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ChecklistTemplate, ChecklistTemplateInput } from '../api';
import { useDevice } from '../context/DeviceContext';
import type { ApiClient } from '../services/apiClient';
import {
  createChecklistTemplate,
  deleteChecklistTemplate,
  listChecklistTemplates,
  replaceChecklistTemplate,
} from '../services/checklistTemplateService';
import { fetchAllPages } from '../services/pagination';
import type { QueryDefinition } from '../sync/cache/queryClient';
import type { PrefetchContext } from '../sync/cache/ReferencePrefetcher';
import { saveDocument } from './saveDocument';
import { useApi } from './useApi';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useConfirmedDelete, type ConfirmedDelete } from './useConfirmedDelete';

const TEMPLATES_KEY = ['checklistTemplates'];

function createTemplatesQuery(api: ApiClient): QueryDefinition<ChecklistTemplate[]> {
  return {
    queryKey: TEMPLATES_KEY,
    queryFn: () => fetchAllPages((page) => listChecklistTemplates(api, page)),
  };
}

export function prefetchChecklistTemplates({
  api,
  queryClient,
}: PrefetchContext): Promise<ChecklistTemplate[]> {
  return queryClient.query(createTemplatesQuery(api));
}

export function useChecklistTemplates(): UseQueryResult<ChecklistTemplate[]> {
  return useQuery(createTemplatesQuery(useApi()));
}

/** Creates a template when `templateId` is undefined. */
export function useSaveChecklistTemplate(
  templateId: string | undefined,
): Mutation<ChecklistTemplateInput, ChecklistTemplate> {
  const [newId] = useState(useDevice().generateUuid);
  return useApiMutation(TEMPLATES_KEY, (api, input) =>
    templateId
      ? replaceChecklistTemplate(api, templateId, input)
      : saveDocument(null, {
          create: () => createChecklistTemplate(api, { ...input, id: newId }),
          update: () => replaceChecklistTemplate(api, newId, input),
        }),
  );
}

export function useDeleteChecklistTemplate(
  onDeleted: () => void,
): ConfirmedDelete<ChecklistTemplate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useConfirmedDelete({
    describeDeletion: ({ name }) => ({
      title: `Delete “${name}”?`,
      message: 'Tasks and repeating tasks made from it keep their own copy of the checklist.',
    }),
    deleteRecord: ({ id }) => deleteChecklistTemplate(api, id),
    onDeleted: () => {
      onDeleted();
      void queryClient.invalidateQueries({ queryKey: TEMPLATES_KEY });
    },
  });
}
