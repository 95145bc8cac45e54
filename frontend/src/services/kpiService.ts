/** Endpoints of KPI definitions, values and reports. */

import type {
  CreateKpiInput,
  GetKpiDashboardData,
  GetKpiReportData,
  GetTeamPerformanceData,
  Kpi,
  KpiCorrectionInput,
  KpiDashboard,
  KpiPoint,
  KpiReport,
  KpiSummary,
  TeamPerformance,
  UpdateKpiInput,
} from '../api';
import type { ApiClient } from './apiClient';
import type { Page, PageQuery } from './pagination';

export type DashboardParams = NonNullable<GetKpiDashboardData['query']>;
export type TeamPerformanceParams = NonNullable<GetTeamPerformanceData['query']>;
export type KpiReportParams = NonNullable<GetKpiReportData['query']>;

export async function listKpis(api: ApiClient, params: PageQuery): Promise<Page<KpiSummary>> {
  return (await api.get<Page<KpiSummary>>('/kpis', { params })).data;
}

export async function getKpi(api: ApiClient, kpiId: string): Promise<Kpi> {
  return (await api.get<Kpi>(`/kpis/${kpiId}`)).data;
}

export async function createKpi(api: ApiClient, input: CreateKpiInput): Promise<Kpi> {
  return (await api.post<Kpi>('/kpis', input)).data;
}

export async function updateKpi(
  api: ApiClient,
  kpiId: string,
  input: UpdateKpiInput,
): Promise<Kpi> {
  return (await api.patch<Kpi>(`/kpis/${kpiId}`, input)).data;
}

export async function getKpiDashboard(
  api: ApiClient,
  params: DashboardParams,
): Promise<KpiDashboard> {
  return (await api.get<KpiDashboard>('/kpi-dashboard', { params })).data;
}

export async function getTeamPerformance(
  api: ApiClient,
  params: TeamPerformanceParams,
): Promise<TeamPerformance> {
  return (await api.get<TeamPerformance>('/team-performance', { params })).data;
}

export async function getKpiValue(api: ApiClient, taskId: string): Promise<KpiPoint> {
  return (await api.get<KpiPoint>(`/tasks/${taskId}/kpi-value`)).data;
}

export async function correctKpiValue(
  api: ApiClient,
  taskId: string,
  input: KpiCorrectionInput,
): Promise<KpiPoint> {
  return (await api.put<KpiPoint>(`/tasks/${taskId}/kpi-value`, input)).data;
}

export async function getKpiReport(api: ApiClient, params: KpiReportParams): Promise<KpiReport> {
  return (await api.get<KpiReport>('/kpi-report/charts', { params })).data;
}

export async function getKpiReportCsv(api: ApiClient, params: KpiReportParams): Promise<string> {
  return (await api.get<string>('/kpi-report', { params })).data;
}
