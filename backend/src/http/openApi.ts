/** Builds the OpenAPI document from the route contracts. */
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { errorResponseSchema } from '../schemas/common.js';
import type { Route, RouteContract } from './defineRoute.js';
import { idempotencyHeadersSchema } from './idempotency.js';

const filePartSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

function describeRequestBody({
  body,
  maxUploadBytes,
}: RouteContract): ZodOpenApiRequestBodyObject | undefined {
  if (maxUploadBytes) {
    const schema = body ? filePartSchema.and(body) : filePartSchema;
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeResponses(contract: RouteContract): ZodOpenApiResponsesObject {
  const { response, responseContentTypes, isIdempotent, status = 200 } = contract;
  const responses: ZodOpenApiResponsesObject = {
    default: {
      description: 'Error',
      content: { 'application/json': { schema: errorResponseSchema } },
    },
  };
  if (responseContentTypes) {
    const content = Object.fromEntries(
      responseContentTypes.map((type) => [type, { schema: z.string() }]),
    );
    responses[`${status}`] = { description: 'Success', content };
  } else if (response) {
    responses[`${status}`] = {
      description: 'Success',
      content: { 'application/json': { schema: response } },
    };
    if (isIdempotent)
      responses['204'] = { description: 'Applied; the result is no longer readable' };
  } else {
    responses['204'] = { description: 'Success' };
  }
  return responses;
}

function describeOperation(contract: RouteContract): ZodOpenApiOperationObject {
  const { operationId, summary, access = 'member', params, query, isIdempotent } = contract;
  return {
    operationId,
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(isIdempotent && { header: idempotencyHeadersSchema }),
    },
    requestBody: describeRequestBody(contract),
    responses: describeResponses(contract),
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const { contract } of routes) {
    const path = contract.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [contract.method]: describeOperation(contract) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Stepwell API', version: '1.0.0' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
