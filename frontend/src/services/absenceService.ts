/** Endpoints of the dates on which members are away. */
import type { Absence, AbsenceInput } from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export async function listAbsences(api: ApiClient, params: PageQuery): Promise<Page<Absence>> {
  return (await api.get<Page<Absence>>('/absences', { params })).data;
}

export async function createAbsence(api: ApiClient, input: AbsenceInput): Promise<Absence> {
  return (await api.post<Absence>('/absences', input)).data;
}

export async function cancelAbsence(api: ApiClient, absenceId: string): Promise<void> {
  await api.delete(`/absences/${absenceId}`);
}
