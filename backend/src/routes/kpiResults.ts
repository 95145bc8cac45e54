/** KPI values: the dashboard, team performance, reports and corrections. */
import { CSV_CONTENT_TYPE, sendCsv } from '../http/csvResponse.js';
import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  correctionSchema,
  dashboardQuerySchema,
  dashboardSchema,
  kpiPointSchema,
  reportQuerySchema,
  reportSchema,
  teamPerformanceQuerySchema,
  teamPerformanceSchema,
} from '../schemas/kpiResults.js';
import { getKpiDashboard } from '../services/kpis/getKpiDashboard.js';
import { getKpiReport } from '../services/kpis/getKpiReport.js';
import { getTeamPerformance } from '../services/kpis/getTeamPerformance.js';
import { getKpiReportCsvRows } from '../services/kpis/kpiReportCsv.js';
import { correctKpiValue, getTaskKpiPoint } from '../services/kpis/kpiValues.js';

export const kpiResultRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/kpi-dashboard',
      operationId: 'getKpiDashboard',
      summary: "Get a member's KPIs with their last 12 periods",
      query: dashboardQuerySchema,
      response: dashboardSchema,
    },
    (context, { query }) => getKpiDashboard(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/team-performance',
      operationId: 'getTeamPerformance',
      summary: 'Get the KPI grid and task figures of the caller and their team',
      access: 'manager',
      query: teamPerformanceQuerySchema,
      response: teamPerformanceSchema,
    },
    (context, { query }) => getTeamPerformance(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/kpi-report',
      operationId: 'getKpiReportCsv',
      summary: 'Download the KPI values of a member or the team as CSV',
      query: reportQuerySchema,
      responseContentTypes: [CSV_CONTENT_TYPE],
    },
    async (context, { query, response }) => {
      sendCsv(response, 'kpi-report.csv', await getKpiReportCsvRows(context, query));
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/kpi-report/charts',
      operationId: 'getKpiReport',
      summary: 'Get the chart data of a KPI report, periods without a value included',
      query: reportQuerySchema,
      response: reportSchema,
    },
    (context, { query }) => getKpiReport(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/tasks/:id/kpi-value',
      operationId: 'getKpiValue',
      summary: 'Get the KPI value of a KPI task',
      params: idParamsSchema,
      response: kpiPointSchema,
    },
    (context, { params }) => getTaskKpiPoint(context, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/tasks/:id/kpi-value',
      operationId: 'correctKpiValue',
      summary: 'Correct the value of an approved KPI task, with a reason',
      access: 'manager',
      params: idParamsSchema,
      body: correctionSchema,
      response: kpiPointSchema,
    },
    (context, { params, body }) => correctKpiValue(context, params.id, body),
  ),
];
