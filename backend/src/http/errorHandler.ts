/** Answers every failure in the API's error shape. */
import type { NextFunction, Request, Response } from 'express';
import pg from 'pg';

import { isTransientDatabaseError } from '../db/transientErrors.js';
import { ApiError, ERROR_STATUSES } from '../errors.js';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError('MALFORMED_REQUEST', 'request path has invalid percent-encoding');
  }
  if (error instanceof Error && error.name === 'RangeNotSatisfiableError') {
    return new ApiError('RANGE_NOT_SATISFIABLE', 'Range header starts after the end of the file');
  }
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(
      'INVALID_REFERENCE',
      `an id refers to no record of this workspace (${error.constraint})`,
    );
  }
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    return new ApiError('ALREADY_EXISTS', `a record with this key exists (${error.constraint})`);
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('DATABASE_UNAVAILABLE', 'database is unreachable or overloaded', {
      cause: error,
      retryAfterSeconds: 2,
    });
  }
  return new ApiError('INTERNAL_ERROR', 'request failed on the server', { cause: error });
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('NOT_FOUND', `no route matches ${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = convertToApiError(error);
  const { code, message, fields, retryAfterSeconds } = apiError;
  const status = ERROR_STATUSES[code];
  // The request logger reports `response.err`.
  if (status >= 500) response.err = apiError;
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).type('json').json({ error: { code, message, fields } });
}
