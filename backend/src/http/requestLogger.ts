/** Logs one line per request. Headers, query strings and bodies hold secrets and are left out. */
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp, type StdSerializedResults } from 'pino-http';

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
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
