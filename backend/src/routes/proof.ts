/** Proof exports. The app prints the JSON answers as PDFs. */
import { CSV_CONTENT_TYPE, sendCsv } from '../http/csvResponse.js';
import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import { proofReportFiltersSchema, proofReportSchema, taskProofSchema } from '../schemas/proof.js';
import { getProofReport } from '../services/proof/getProofReport.js';
import { getTaskProof } from '../services/proof/getTaskProof.js';
import { createProofCsvRows } from '../services/proof/proofCsv.js';

export const proofRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/tasks/:id/proof',
      operationId: 'getTaskProof',
      summary: "Get a task's answers, embedded photos and sign-offs",
      params: idParamsSchema,
      response: taskProofSchema,
    },
    (context, { params }) => getTaskProof(context, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/proof-report',
      operationId: 'getProofReport',
      summary: 'List the expected checks of an asset or a series between two dates',
      query: proofReportFiltersSchema,
      response: proofReportSchema,
    },
    (context, { query }) => getProofReport(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/proof-report/csv',
      operationId: 'getProofReportCsv',
      summary: 'Download the expected checks of an asset or a series as CSV',
      query: proofReportFiltersSchema,
      responseContentTypes: [CSV_CONTENT_TYPE],
    },
    async (context, { query, response }) => {
      const rows = createProofCsvRows(await getProofReport(context, query));
      sendCsv(response, `proof-${query.from}-${query.to}.csv`, rows);
    },
  ),
];
