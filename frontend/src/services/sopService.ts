/** Endpoints of SOPs, their versions and their acknowledgements. */
import type {
  CapturedStep,
  CreateSopInput,
  Sop,
  SopAcknowledgement,
  SopSummary,
  SopUsage,
  SopVersion,
  SopVersionSummary,
  UpdateSopInput,
} from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listSops(api: ApiClient, params: PageQuery): Promise<Page<SopSummary>> {
  return (await api.get<Page<SopSummary>>('/sops', { params })).data;
}

export async function getSop(api: ApiClient, sopId: string): Promise<Sop> {
  return (await api.get<Sop>(`/sops/${sopId}`)).data;
}

export async function listSopVersions(
  api: ApiClient,
  sopId: string,
  params: PageQuery,
): Promise<Page<SopVersionSummary>> {
  return (await api.get<Page<SopVersionSummary>>(`/sops/${sopId}/versions`, { params })).data;
}

export async function getSopVersion(
  api: ApiClient,
  sopId: string,
  version: number,
): Promise<SopVersion> {
  return (await api.get<SopVersion>(`/sops/${sopId}/versions/${version}`)).data;
}

export async function createSop(api: ApiClient, input: CreateSopInput): Promise<Sop> {
  return (await api.post<Sop>('/sops', input)).data;
}

export async function updateSop(
  api: ApiClient,
  sopId: string,
  input: UpdateSopInput,
): Promise<Sop> {
  return (await api.patch<Sop>(`/sops/${sopId}`, input)).data;
}

export async function getSopUsage(api: ApiClient, sopId: string): Promise<SopUsage> {
  return (await api.get<SopUsage>(`/sops/${sopId}/usage`)).data;
}

export async function deleteSop(api: ApiClient, sopId: string): Promise<void> {
  await api.delete(`/sops/${sopId}`);
}

export async function requestSopAcknowledgement(
  api: ApiClient,
  sopId: string,
  version: number,
): Promise<Sop> {
  return (await api.post<Sop>(`/sops/${sopId}/request-acknowledgement`, { version })).data;
}

export async function acknowledgeSop(api: ApiClient, sopId: string, version: number): Promise<Sop> {
  return (await api.post<Sop>(`/sops/${sopId}/acknowledge`, { version })).data;
}

export async function listSopAcknowledgements(
  api: ApiClient,
  sopId: string,
  params: PageQuery,
): Promise<Page<SopAcknowledgement>> {
  return (await api.get<Page<SopAcknowledgement>>(`/sops/${sopId}/acknowledgements`, { params }))
    .data;
}

export async function listCapturedSteps(api: ApiClient, taskId: string): Promise<CapturedStep[]> {
  return (await api.get<{ items: CapturedStep[] }>(`/tasks/${taskId}/captured-steps`)).data.items;
}
