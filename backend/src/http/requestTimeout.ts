/** Bounds the time that a route takes to read its body and answer. */
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { RequestHandler } from 'express';

import { ApiError } from '../errors.js';
import type { Dependencies } from '../services/context.js';
import type { Route } from './defineRoute.js';

/** The handler is not cancelled and may still commit. An Idempotency-Key makes the retry safe. */
export function createHandlerWithTimeout(dependencies: Dependencies, route: Route): RequestHandler {
  const setting = route.contract.maxUploadBytes
    ? 'UPLOAD_TIMEOUT_SECONDS'
    : 'REQUEST_TIMEOUT_SECONDS';
  const timeoutSeconds = dependencies.config[setting];
  const message = `request exceeded ${setting} (${timeoutSeconds})`;

  return (request, response) =>
    new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => {
        // The rest of the body may never arrive, so the connection cannot be reused.
        if (!response.headersSent) response.set('Connection', 'close');
        reject(new ApiError('REQUEST_TIMEOUT', message, { retryAfterSeconds: 5 }));
      }, secondsToMilliseconds(timeoutSeconds));
      route
        .handleRequest(dependencies, request, response)
        .finally(() => {
          clearTimeout(timer);
        })
        .then(resolve, reject);
    });
}
