/** Endpoints of checklist templates. */

import type {
  ChecklistTemplate,
  ChecklistTemplateInput,
  CreateChecklistTemplateInput,
} from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listChecklistTemplates(
  api: ApiClient,
  params: PageQuery,
): Promise<Page<ChecklistTemplate>> {
  return (await api.get<Page<ChecklistTemplate>>('/checklist-templates', { params })).data;
}

export async function createChecklistTemplate(
  api: ApiClient,
  input: CreateChecklistTemplateInput,
): Promise<ChecklistTemplate> {
  return (await api.post<ChecklistTemplate>('/checklist-templates', input)).data;
}

export async function replaceChecklistTemplate(
  api: ApiClient,
  templateId: string,
  input: ChecklistTemplateInput,
): Promise<ChecklistTemplate> {
  return (await api.put<ChecklistTemplate>(`/checklist-templates/${templateId}`, input)).data;
}

export async function deleteChecklistTemplate(api: ApiClient, templateId: string): Promise<void> {
  await api.delete(`/checklist-templates/${templateId}`);
}
