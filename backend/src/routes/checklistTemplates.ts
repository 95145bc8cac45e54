/** Checklist templates: read by every member, edited by Admins. */
import { defineRoute } from '../http/defineRoute.js';
import {
  checklistTemplateInputSchema,
  checklistTemplateSchema,
  createChecklistTemplateInputSchema,
} from '../schemas/checklistTemplates.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  createChecklistTemplate,
  deleteChecklistTemplate,
  listChecklistTemplates,
  replaceChecklistTemplate,
} from '../services/checklists/checklistTemplates.js';

export const checklistTemplateRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/checklist-templates',
      operationId: 'listChecklistTemplates',
      summary: 'List checklist templates by name',
      query: pageQuerySchema,
      response: createPageSchema(checklistTemplateSchema),
    },
    (context, { query }) => listChecklistTemplates(context, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/checklist-templates',
      operationId: 'createChecklistTemplate',
      summary: 'Create a checklist template',
      access: 'admin',
      body: createChecklistTemplateInputSchema,
      status: 201,
      response: checklistTemplateSchema,
    },
    (context, { body }) => createChecklistTemplate(context, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/checklist-templates/:id',
      operationId: 'replaceChecklistTemplate',
      summary: 'Replace the name and items of a checklist template',
      access: 'admin',
      params: idParamsSchema,
      body: checklistTemplateInputSchema,
      response: checklistTemplateSchema,
    },
    (context, { params, body }) => replaceChecklistTemplate(context, params.id, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/checklist-templates/:id',
      operationId: 'deleteChecklistTemplate',
      summary: 'Delete a checklist template; tasks keep their copies',
      access: 'admin',
      params: idParamsSchema,
    },
    (context, { params }) => deleteChecklistTemplate(context, params.id),
  ),
];
