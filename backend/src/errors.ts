/** The API's error codes, their HTTP statuses, and the exception that carries one. */

export const ERROR_STATUSES = {
  MALFORMED_REQUEST: 400,

  UNAUTHENTICATED: 401,

  FORBIDDEN: 403,
  MEMBERSHIP_REQUIRED: 403,
  MEMBER_REMOVED: 403,

  NOT_FOUND: 404,
  SIGN_IN_METHOD_DISABLED: 404,
  TASK_NOT_FOUND: 404,

  ABSENCE_OVERLAP: 409,
  ALREADY_EXISTS: 409,
  ALREADY_MEMBER: 409,
  ASSIGNEE_CHANGED: 409,
  IDENTIFIER_IN_USE: 409,
  COVER_AWAY: 409,
  FAULT_OPEN: 409,
  INVALID_STATUS: 409,
  KPI_PERIOD_LOCKED: 409,
  LAST_ADMIN: 409,
  QUERY_ALREADY_RESOLVED: 409,
  SERIES_STOPPED: 409,
  SUBMISSION_CHANGED: 409,
  VERSION_CONFLICT: 409,

  PAYLOAD_TOO_LARGE: 413,

  RANGE_NOT_SATISFIABLE: 416,

  ABSENCE_TOO_EARLY: 422,
  AUDIO_TOO_LONG: 422,
  CHECKLIST_INCOMPLETE: 422,
  CODE_EXPIRED: 422,
  CONFIRMATION_REQUIRED: 422,
  CSV_HEADER_MISSING: 422,
  CSV_INVALID_ROWS: 422,
  CSV_NOT_UTF8: 422,
  CSV_TOO_MANY_ROWS: 422,
  EMAIL_REQUIRED: 422,
  INVALID_CODE: 422,
  INVALID_CREDENTIALS: 422,
  INVALID_GOOGLE_TOKEN: 422,
  INVALID_INVITE: 422,
  INVALID_LINK: 422,
  INVALID_MANAGER: 422,
  INVALID_PHONE: 422,
  INVALID_REFERENCE: 422,
  LIMIT_EXCEEDED: 422,
  MANAGER_CYCLE: 422,
  MEDIA_NOT_FOUND: 422,
  MEMBER_NOT_ACTIVE: 422,
  MENTION_NOT_ALLOWED: 422,
  NUMBER_OUT_OF_RANGE: 422,
  REPORT_TOO_LARGE: 422,
  SOP_WITHOUT_JOB_ROLE: 422,
  UNSUPPORTED_MEDIA: 422,
  VALIDATION_FAILED: 422,

  RATE_LIMITED: 429,
  SEND_LIMIT_REACHED: 429,
  SIGN_IN_COOLDOWN: 429,

  INTERNAL_ERROR: 500,

  DATABASE_UNAVAILABLE: 503,
  GOOGLE_UNAVAILABLE: 503,
  MEDIA_STORE_UNAVAILABLE: 503,
  REQUEST_TIMEOUT: 503,
  SENDER_UNAVAILABLE: 503,
  SHUTTING_DOWN: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

interface ApiErrorOptions extends ErrorOptions {
  /** A message for each invalid field, keyed by its path in the request. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createFieldError(code: ErrorCode, field: string, message: string): ApiError {
  return new ApiError(code, message, { fields: { [field]: message } });
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('NOT_FOUND', `${resourceName} ${id} was not found`);
}

export function createTaskNotFoundError(taskId: string): ApiError {
  return new ApiError('TASK_NOT_FOUND', `task ${taskId} was not found`);
}
