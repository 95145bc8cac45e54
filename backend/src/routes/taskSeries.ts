/** Reading, pausing and stopping a series. A series is created and edited through its tasks. */
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import { pauseInputSchema, taskSeriesSchema } from '../schemas/taskSeries.js';
import { setSeriesPause } from '../services/series/pauseSeries.js';
import { getSeries, listPausedSeries } from '../services/series/readSeries.js';
import { stopSeries } from '../services/series/stopSeries.js';

export const taskSeriesRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/task-series/paused',
      operationId: 'listPausedSeries',
      summary: 'List the paused series that the caller is assigned or may edit',
      response: z.object({ items: z.array(taskSeriesSchema) }),
    },
    (context) => listPausedSeries(context),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/task-series/:id',
      operationId: 'getSeries',
      summary: 'Get a series',
      params: idParamsSchema,
      response: taskSeriesSchema,
    },
    (context, { params }) => getSeries(context, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/task-series/:id/pause',
      operationId: 'pauseSeries',
      summary: 'Skip the occurrences that are due between two dates',
      params: idParamsSchema,
      body: pauseInputSchema,
      response: taskSeriesSchema,
    },
    (context, { params, body }) => setSeriesPause(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/task-series/:id/pause',
      operationId: 'resumeSeries',
      summary: 'End the pause of a series',
      params: idParamsSchema,
      response: taskSeriesSchema,
    },
    (context, { params }) => setSeriesPause(context, params.id, null),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/task-series/:id/stop',
      operationId: 'stopSeries',
      summary: 'Stop a series; its existing tasks stay',
      params: idParamsSchema,
      response: taskSeriesSchema,
    },
    (context, { params }) => stopSeries(context, params.id),
  ),
];
