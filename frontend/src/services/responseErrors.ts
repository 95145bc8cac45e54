/** Classifies an HTTP response as a success, an API error, or a response from a proxy. */
import type { AxiosResponse } from 'axios';
import * as v from 'valibot';

import { ApiError, createConnectionError } from './ApiError';

const ERROR_BODY_SCHEMA = v.object({
  error: v.object({
    code: v.string(),
    message: v.string(),
    fields: v.optional(v.record(v.string(), v.string())),
  }),
});

function isApiSuccess({ status, data, headers }: AxiosResponse<unknown>): boolean {
  const isCsv = String(headers['content-type']).startsWith('text/csv');
  return status === 204 || (status < 300 && (typeof data === 'object' || isCsv));
}

/** Returns null for a success. */
export function findResponseError(response: AxiosResponse<unknown>): ApiError | null {
  if (isApiSuccess(response)) return null;

  const { status, data, headers } = response;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  if (v.is(ERROR_BODY_SCHEMA, data)) {
    return new ApiError({ ...data.error, status, retryAfterSeconds });
  }

  // A proxy or captive portal responded. Its 401 or 404 says nothing about the session or the
  // resource, but its size limit applies to every retry.
  const message = `HTTP ${status} response has no API body`;
  return status === 413
    ? new ApiError({ code: 'PAYLOAD_TOO_LARGE', message, status })
    : createConnectionError(message);
}
