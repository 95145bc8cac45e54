/** Liveness and readiness probes. */
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { checkReadiness } from '../services/health.js';

const statusSchema = z.object({ status: z.literal('ok') });

export const healthRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Report that the process is running',
      access: 'public',
      response: statusSchema,
    },
    () => ({ status: 'ok' as const }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/ready',
      operationId: 'getReadiness',
      summary: 'Report that the database is reachable and the process is not draining',
      access: 'public',
      response: statusSchema,
    },
    (context) => checkReadiness(context),
  ),
];
