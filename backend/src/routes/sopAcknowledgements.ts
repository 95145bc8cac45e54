/** Asking for an SOP to be read, and confirming that it was. */
import { defineRoute } from '../http/defineRoute.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import { sopAcknowledgementSchema, sopVersionInputSchema } from '../schemas/sopAcknowledgements.js';
import { sopSchema } from '../schemas/sops.js';
import {
  acknowledgeSop,
  listSopAcknowledgements,
  requestSopAcknowledgement,
} from '../services/sops/sopAcknowledgements.js';

export const sopAcknowledgementRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/sops/:id/request-acknowledgement',
      operationId: 'requestSopAcknowledgement',
      summary: "Ask the members of an SOP's job roles to read its current version",
      access: 'manager',
      params: idParamsSchema,
      body: sopVersionInputSchema,
      response: sopSchema,
    },
    (context, { params, body }) => requestSopAcknowledgement(context, params.id, body.version),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/sops/:id/acknowledge',
      operationId: 'acknowledgeSop',
      summary: 'Confirm that the caller has read a version of an SOP',
      params: idParamsSchema,
      body: sopVersionInputSchema,
      response: sopSchema,
    },
    (context, { params, body }) => acknowledgeSop(context, params.id, body.version),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sops/:id/acknowledgements',
      operationId: 'listSopAcknowledgements',
      summary: 'List who has and has not acknowledged an SOP',
      access: 'manager',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(sopAcknowledgementSchema),
    },
    (context, { params, query }) => listSopAcknowledgements(context, params.id, query),
  ),
];
