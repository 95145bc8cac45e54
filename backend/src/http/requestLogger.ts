/** Logs one line per request. Headers, query strings and bodies hold secrets and are left out. */
import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp, type StdSerializedResults } from 'pino-http';

export const REQUEST_ID_HEADER = 'x-request-id';
const REQUEST_ID_PATTERN = /^[\w.-]{1,64}$/;

/** Keeps the id that a proxy assigned, so that its log and this one can be joined. */
function assignRequestId(request: IncomingMessage, response: ServerResponse): string {
  const receivedId = request.headers[REQUEST_ID_HEADER];
  const isValid = typeof receivedId === 'string' && REQUEST_ID_PATTERN.test(receivedId);
  const requestId = isValid ? receivedId : randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  return requestId;
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: ({ id, method, url }: StdSerializedResults['req']) => ({
        id,
        method,
        path: url.split('?', 1)[0],
      }),
      res: ({ statusCode }: StdSerializedResults['res']) => ({ statusCode }),
    },
  });
}
