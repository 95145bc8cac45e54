/** The open faults of the workspace. */
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema } from '../schemas/common.js';
import { faultListQuerySchema, faultSchema } from '../schemas/faults.js';
import { listOpenFaults } from '../services/faults/listOpenFaults.js';

export const faultRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/faults',
      operationId: 'listOpenFaults',
      summary: 'List the failed checks whose follow-up task is not approved',
      query: faultListQuerySchema,
      response: createPageSchema(faultSchema),
    },
    (context, { query }) => listOpenFaults(context, query),
  ),
];
