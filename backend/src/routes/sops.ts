/** SOPs and their versions. */
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  capturedStepSchema,
  createSopSchema,
  sopSchema,
  sopSummarySchema,
  sopUsageSchema,
  sopVersionParamsSchema,
  sopVersionSchema,
  sopVersionSummarySchema,
  updateSopSchema,
} from '../schemas/sops.js';
import { listCapturedSteps } from '../services/sops/capturedSteps.js';
import { deleteSop, getSopUsage } from '../services/sops/deleteSop.js';
import { getSop, listSops } from '../services/sops/readSops.js';
import { getSopVersion, listSopVersions } from '../services/sops/sopVersions.js';
import { createSop, updateSop } from '../services/sops/writeSops.js';

export const sopRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/sops',
      operationId: 'listSops',
      summary: 'List SOPs by title',
      query: pageQuerySchema,
      response: createPageSchema(sopSummarySchema),
    },
    (context, { query }) => listSops(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sops/:id',
      operationId: 'getSop',
      summary: 'Get the current version of an SOP',
      params: idParamsSchema,
      response: sopSchema,
    },
    (context, { params }) => getSop(context, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sops/:id/versions',
      operationId: 'listSopVersions',
      summary: 'List the versions of an SOP, newest first',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(sopVersionSummarySchema),
    },
    (context, { params, query }) => listSopVersions(context, params.id, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sops/:id/versions/:version',
      operationId: 'getSopVersion',
      summary: 'Get one immutable version of an SOP',
      params: sopVersionParamsSchema,
      response: sopVersionSchema,
    },
    (context, { params }) => getSopVersion(context, params.id, params.version),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/sops',
      operationId: 'createSop',
      summary: 'Create an SOP',
      access: 'manager',
      body: createSopSchema,
      status: 201,
      response: sopSchema,
    },
    (context, { body }) => createSop(context, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/sops/:id',
      operationId: 'updateSop',
      summary: 'Edit an SOP; a changed title or step makes a new version',
      access: 'manager',
      params: idParamsSchema,
      body: updateSopSchema,
      response: sopSchema,
    },
    (context, { params, body }) => updateSop(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sops/:id/usage',
      operationId: 'getSopUsage',
      summary: 'Report the job roles, tasks and series that use an SOP',
      access: 'manager',
      params: idParamsSchema,
      response: sopUsageSchema,
    },
    (context, { params }) => getSopUsage(context, params.id),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/sops/:id',
      operationId: 'deleteSop',
      summary: 'Delete an SOP; tasks that link to it can still read it',
      access: 'manager',
      params: idParamsSchema,
    },
    (context, { params }) => deleteSop(context, params.id),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/tasks/:id/captured-steps',
      operationId: 'listCapturedSteps',
      summary: "List the SOP steps to which a task's attachments belong",
      params: idParamsSchema,
      response: z.object({ items: z.array(capturedStepSchema) }),
    },
    async (context, { params }) => ({ items: await listCapturedSteps(context, params.id) }),
  ),
];
