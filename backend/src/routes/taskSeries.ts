/** Reading, editing, pausing and stopping a series. A series is created with its first task. */
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  pauseInputSchema,
  taskSeriesSchema,
  taskSeriesSummarySchema,
  updateSeriesSchema,
} from '../schemas/taskSeries.js';
import { setSeriesPause } from '../services/series/pauseSeries.js';
import { getSeries, listIdleSeries } from '../services/series/readSeries.js';
import { stopSeries } from '../services/series/stopSeries.js';
import { updateSeries } from '../services/series/updateSeries.js';

export const taskSeriesRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/task-series/idle',
      operationId: 'listIdleSeries',
      summary:
        'List the series of the caller and their team that are paused or have no current task',
      response: z.object({ items: z.array(taskSeriesSummarySchema) }),
    },
    (context) => listIdleSeries(context),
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
      method: 'patch',
      path: '/task-series/:id',
      operationId: 'updateSeries',
      summary: 'Change the rule of a series, or the fields of its future tasks',
      params: idParamsSchema,
      body: updateSeriesSchema,
    },
    (context, { params, body }) => updateSeries(context, params.id, body),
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
