/** The review queue of Managers and Admins. */
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../schemas/common.js';
import {
  openTaskQuerySchema,
  reviewTaskFiltersSchema,
  reviewTaskSchema,
} from '../schemas/review.js';
import { listOpenTaskQueries } from '../services/review/listOpenTaskQueries.js';
import { listReviewTasks } from '../services/review/listReviewTasks.js';

export const reviewRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/review/tasks',
      operationId: 'listReviewTasks',
      summary: 'List the submitted tasks that the caller may approve, oldest first',
      access: 'manager',
      query: reviewTaskFiltersSchema,
      response: createPageSchema(reviewTaskSchema),
    },
    (context, { query }) => listReviewTasks(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/review/queries',
      operationId: 'listOpenTaskQueries',
      summary: 'List the open queries addressed to the caller, oldest first',
      access: 'manager',
      query: pageQuerySchema,
      response: createPageSchema(openTaskQuerySchema),
    },
    (context, { query }) => listOpenTaskQueries(context, query),
  ),
];
