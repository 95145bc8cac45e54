/** The workspace's checklist templates, held whole so that tasks can be created offline. */

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ChecklistTemplate, ChecklistTemplateInput } from '../api';
import { useDevice } from '../context/DeviceContext';
import {
  createChecklistTemplate,
  deleteChecklistTemplate,
  listChecklistTemplates,
  replaceChecklistTemplate,
} from '../services/checklistTemplateService';
import type { PrefetchContext } from '../sync/cache/ReferencePrefetcher';
import { saveDocument } from './saveDocument';
import { useApi } from './useApi';
import { useConfirmedDelete, type ConfirmedDelete } from './useConfirmedDelete';

const TEMPLATES_KEY = ['checklistTemplates'];

export function prefetchChecklistTemplates({
  api,
  queryClient,
}: PrefetchContext): Promise<ChecklistTemplate[]> {
  return queryClient.query({
    queryKey: TEMPLATES_KEY,
    queryFn: () => listChecklistTemplates(api),
  });
}

export function useChecklistTemplates(): UseQueryResult<ChecklistTemplate[]> {
  const api = useApi();
  return useQuery({ queryKey: TEMPLATES_KEY, queryFn: () => listChecklistTemplates(api) });
}

/** Creates a template when `templateId` is undefined. */
export function useSaveChecklistTemplate(
  templateId: string | undefined,
): UseMutationResult<ChecklistTemplate, Error, ChecklistTemplateInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [newId] = useState(useDevice().generateUuid);
  return useMutation({
    mutationFn: (input) =>
      templateId
        ? replaceChecklistTemplate(api, templateId, input)
        : saveDocument(null, {
            create: () => createChecklistTemplate(api, { ...input, id: newId }),
            update: () => replaceChecklistTemplate(api, newId, input),
          }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TEMPLATES_KEY }),
  });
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
