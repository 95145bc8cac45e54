/** One definition per route: access, request validation, handler types and response filtering. */
import type { Request, Response } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../services/context.js';
import { authorizeRequest, type Access, type ContextByAccess } from './access.js';
import { readJsonBody, readUpload } from './requestBody.js';
import { parseInput } from './validation.js';

export interface RouteContract {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  /** Defaults to `member`: an active member of any app role. `manager` includes Admins. */
  access?: Access;
  /** Honours `Idempotency-Key`, and answers 204 when the caller can no longer read the result. */
  isIdempotent?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes the body multipart: a part named `file` of at most this size, and the `body` fields. */
  maxUploadBytes?: number;
  status?: 200 | 201 | 202;
  /** Without `response` or `responseContentTypes`, the route answers 204. */
  response?: z.ZodType;
  /** For a handler that writes a file or a page to `response` itself. */
  responseContentTypes?: string[];
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<Contract extends RouteContract> {
  params: Parsed<Contract['params']>;
  query: Parsed<Contract['query']>;
  body: Parsed<Contract['body']>;
  file: Contract['maxUploadBytes'] extends number ? Buffer : undefined;
  request: Request;
  response: Response;
}

type RouteContext<Contract extends RouteContract> =
  ContextByAccess[Contract['access'] extends Access ? Contract['access'] : 'member'];

type RouteResult<Contract extends RouteContract> = Contract['response'] extends z.ZodType
  ? z.input<Contract['response']> | (Contract['isIdempotent'] extends true ? undefined : never)
  : unknown;

export interface Route {
  contract: RouteContract;
  handleRequest(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

export function defineRoute<const Contract extends RouteContract>(
  contract: Contract,
  handler: (
    context: RouteContext<Contract>,
    input: RouteInput<Contract>,
  ) => RouteResult<Contract> | Promise<RouteResult<Contract>>,
): Route {
  let responseSchema: z.ZodType | undefined;
  return {
    contract,
    async handleRequest(dependencies, request, response) {
      // Authorize first, so that the body of an unauthenticated request is never buffered.
      const context = await authorizeRequest(dependencies, request, contract.access ?? 'member');
      const file = contract.maxUploadBytes
        ? await readUpload(request, response, contract.maxUploadBytes)
        : undefined;
      if (contract.body && !file) await readJsonBody(request, response);

      const input = {
        params: contract.params && parseInput(contract.params, request.params),
        query: contract.query && parseInput(contract.query, request.query),
        body: contract.body && parseInput(contract.body, request.body ?? {}),
        file,
        request,
        response,
      };
      const result = await handler(
        context as RouteContext<Contract>,
        input as RouteInput<Contract>,
      );

      if (contract.responseContentTypes) return;
      if (contract.response && result !== undefined) {
        responseSchema ??= z.compile(contract.response);
        response.status(contract.status ?? 200).json(responseSchema.parse(result));
      } else {
        response.status(204).end();
      }
    },
  };
}
