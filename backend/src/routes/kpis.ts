/** KPI definitions. */
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import { createKpiSchema, kpiSchema, kpiSummarySchema, updateKpiSchema } from '../schemas/kpis.js';
import { getKpi, listKpis } from '../services/kpis/readKpis.js';
import { createKpi, updateKpi } from '../services/kpis/writeKpis.js';

export const kpiRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/kpis',
      operationId: 'listKpis',
      summary: 'List KPIs by name, archived ones included',
      query: pageQuerySchema,
      response: createPageSchema(kpiSummarySchema),
    },
    (context, { query }) => listKpis(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/kpis/:id',
      operationId: 'getKpi',
      summary: 'Get a KPI with its checklist',
      params: idParamsSchema,
      response: kpiSchema,
    },
    (context, { params }) => getKpi(context, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/kpis',
      operationId: 'createKpi',
      summary: 'Create a KPI and its tasks for the current period',
      access: 'admin',
      body: createKpiSchema,
      status: 201,
      response: kpiSchema,
    },
    (context, { body }) => createKpi(context, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/kpis/:id',
      operationId: 'updateKpi',
      summary: 'Edit, archive or restore a KPI',
      access: 'admin',
      params: idParamsSchema,
      body: updateKpiSchema,
      response: kpiSchema,
    },
    (context, { params, body }) => updateKpi(context, params.id, body),
  ),
];
