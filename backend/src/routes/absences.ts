/** The dates on which members are away, and who covers them. */
import { defineRoute } from '../http/defineRoute.js';
import { absenceInputSchema, absenceSchema } from '../schemas/absences.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import { cancelAbsence, createAbsence, listAbsences } from '../services/absences/absences.js';

export const absenceRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/absences',
      operationId: 'listAbsences',
      summary: "List the workspace's current and future absences",
      query: pageQuerySchema,
      response: createPageSchema(absenceSchema),
    },
    (context, { query }) => listAbsences(context, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/absences',
      operationId: 'createAbsence',
      summary: 'Set the caller or a member of their team as away, and delegate to the cover',
      body: absenceInputSchema,
      status: 201,
      response: absenceSchema,
    },
    (context, { body }) => createAbsence(context, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/absences/:id',
      operationId: 'cancelAbsence',
      summary: 'Cancel an absence, and return the open tasks that the cover has not started',
      params: idParamsSchema,
    },
    (context, { params }) => cancelAbsence(context, params.id),
  ),
];
