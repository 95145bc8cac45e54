/** Endpoints of the proof exports. */
import type { GetProofReportData, ProofReport, TaskProof } from '../api';
import type { ApiClient } from './apiClient';

export type ProofReportFilters = GetProofReportData['query'];

// The response embeds every photo of the task.
const TASK_PROOF_TIMEOUT_MS = 120_000;

export async function getTaskProof(api: ApiClient, taskId: string): Promise<TaskProof> {
  return (await api.get<TaskProof>(`/tasks/${taskId}/proof`, { timeout: TASK_PROOF_TIMEOUT_MS }))
    .data;
}

export async function getProofReport(
  api: ApiClient,
  params: ProofReportFilters,
): Promise<ProofReport> {
  return (await api.get<ProofReport>('/proof-report', { params })).data;
}

export async function getProofReportCsv(
  api: ApiClient,
  params: ProofReportFilters,
): Promise<string> {
  return (await api.get<string>('/proof-report/csv', { params, responseType: 'text' })).data;
}
