/** Pages of the company playbook. */
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  createPlaybookPageSchema,
  playbookOutlineSchema,
  playbookPageSchema,
  playbookPageSummarySchema,
  updatePlaybookPageSchema,
} from '../schemas/playbook.js';
import {
  createPlaybookPage,
  deletePlaybookPage,
  getPlaybookPage,
  listPlaybookPages,
  replacePlaybookOutline,
  updatePlaybookPage,
} from '../services/playbook/playbookPages.js';

export const playbookRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/playbook-pages',
      operationId: 'listPlaybookPages',
      summary: 'List playbook pages in order, without their bodies',
      query: pageQuerySchema,
      response: createPageSchema(playbookPageSummarySchema),
    },
    (context, { query }) => listPlaybookPages(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/playbook-pages/:id',
      operationId: 'getPlaybookPage',
      summary: 'Get a playbook page',
      params: idParamsSchema,
      response: playbookPageSchema,
    },
    (context, { params }) => getPlaybookPage(context, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/playbook-pages',
      operationId: 'createPlaybookPage',
      summary: 'Create a playbook page; its HTML is sanitized',
      access: 'admin',
      body: createPlaybookPageSchema,
      status: 201,
      response: playbookPageSchema,
    },
    (context, { body }) => createPlaybookPage(context, body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/playbook-pages/:id',
      operationId: 'updatePlaybookPage',
      summary: 'Edit the given fields of a playbook page',
      access: 'admin',
      params: idParamsSchema,
      body: updatePlaybookPageSchema,
      response: playbookPageSchema,
    },
    (context, { params, body }) => updatePlaybookPage(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/playbook-pages/:id',
      operationId: 'deletePlaybookPage',
      summary: 'Delete a playbook page',
      access: 'admin',
      params: idParamsSchema,
    },
    (context, { params }) => deletePlaybookPage(context, params.id),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/playbook-outline',
      operationId: 'replacePlaybookOutline',
      summary: 'Set the names and order of sections, and the order of their pages',
      access: 'admin',
      body: playbookOutlineSchema,
    },
    (context, { body }) => replacePlaybookOutline(context, body),
  ),
];
