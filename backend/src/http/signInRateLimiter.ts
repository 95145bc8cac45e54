/** Limits the requests per client address that send a message or verify a secret. */
import { secondsInHour } from 'date-fns/constants';
import type { RequestHandler } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../errors.js';
import type { Dependencies } from '../services/context.js';

export const RATE_LIMITED_PATHS = [
  '/auth/phone/:step',
  '/auth/email/:step',
  '/auth/google',
  '/me/email/start',
  '/workspaces/join',
];

export function createSignInRateLimiter({ pool, config }: Dependencies): RequestHandler {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: 'sign-in',
    points: config.HOURLY_SIGN_IN_REQUESTS_PER_IP,
    duration: secondsInHour,
  });

  return async (request, _response, next) => {
    try {
      await limiter.consume(request.ip ?? 'unknown');
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        'RATE_LIMITED',
        `client address exceeded ${limiter.points} sign-in requests per hour`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
      );
    }
    next();
  };
}
