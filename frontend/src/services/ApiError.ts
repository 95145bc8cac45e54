/** The error that every failed API call rejects with. */

interface ApiErrorDetails {
  code: string;
  message: string;
  status?: number;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

const NO_CONNECTION_CODE = 'NO_CONNECTION';
const RETRIED_CLIENT_STATUSES = [408, 429];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The server's error code, or `NO_CONNECTION`. */
  readonly code: string;
  /** The HTTP status, or 0 when the API did not respond. */
  readonly status: number;
  /** Technical messages by request field. */
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor({ code, message, status = 0, fields = {}, retryAfterSeconds }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createConnectionError(message: string): ApiError {
  return new ApiError({ code: NO_CONNECTION_CODE, message });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, NO_CONNECTION_CODE);
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** True for the only two responses that end a session. */
export function isSessionError(error: ApiError): boolean {
  return error.status === 401 || error.code === 'MEMBER_REMOVED';
}

/** A 4xx response that a retry would only repeat. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || isSessionError(error)) return false;
  const { status } = error;
  return status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status);
}
