/** Measures each request. The label is the route template, so that ids create no time series. */
import type { RequestHandler } from 'express';

import type { Metrics } from '../metrics/metrics.js';

export function createRequestMetrics({ requestDuration }: Metrics): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const route = request.route as { path: unknown } | undefined;
      const labels = {
        method: request.method,
        route: typeof route?.path === 'string' ? route.path : 'unmatched',
        status: response.headersSent ? response.statusCode : 'aborted',
      };
      requestDuration.observe(labels, (performance.now() - startTime) / 1000);
    });
    next();
  };
}
