/** The Express application factory. */
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger, REQUEST_ID_HEADER } from './http/requestLogger.js';
import { createRequestMetrics } from './http/requestMetrics.js';
import { createHandlerWithTimeout } from './http/requestTimeout.js';
import { createSignInRateLimiter, RATE_LIMITED_PATHS } from './http/signInRateLimiter.js';
import { routes } from './routes/index.js';
import type { Dependencies } from './services/context.js';

/** iOS would write each response to a disk cache that outlives sign-out. A route may override this. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(dependencies: Dependencies): Express {
  const { config, logger, metrics } = dependencies;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.TRUST_PROXY);
  app.use(createRequestLogger(logger));
  app.use(createRequestMetrics(metrics));
  app.use(helmet());
  app.use(disableCaching);
  if (config.CORS_ORIGINS) {
    const exposedHeaders = ['Retry-After', 'Content-Disposition', REQUEST_ID_HEADER];
    app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders }));
  }
  app.use(compression({ threshold: '8kb' }));
  app.post(RATE_LIMITED_PATHS, createSignInRateLimiter(dependencies));

  for (const route of routes) {
    app[route.contract.method](route.contract.path, createHandlerWithTimeout(dependencies, route));
  }

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
