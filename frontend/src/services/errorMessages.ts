/** Maps error codes to the words that members see. */
import type { ErrorCode } from '../api';
import { ApiError } from './ApiError';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';

const ERROR_MESSAGES: Record<string, string> = {
  ABSENCE_OVERLAP: 'These dates overlap time away that is already set.',
  ABSENCE_TOO_EARLY:
    'Time away can start yesterday at the earliest, or 30 days ago if a manager sets it.',
  ALREADY_EXISTS: 'This already exists.',
  ASSIGNEE_CHANGED: 'This task was given to someone else in the meantime.',
  AUDIO_TOO_LONG: 'A voice note can be up to 2 minutes long.',
  CHECKLIST_INCOMPLETE: 'The checklist has required items that are not filled in.',
  COVER_AWAY: 'That person is away on some of these dates. Choose someone else to cover.',
  DATABASE_UNAVAILABLE: 'The server is not available right now. Try again in a moment.',
  FORBIDDEN: 'You do not have permission to do this.',
  INTERNAL_ERROR: 'The server had a problem. Try again in a moment.',
  INVALID_REFERENCE: 'Something you picked has been deleted. Pick another.',
  INVALID_STATUS: 'The status of this task changed in the meantime.',
  KPI_PERIOD_LOCKED: 'This KPI already has reports, so its period cannot change.',
  LIMIT_EXCEEDED: 'That is more than the limit allows. Remove some and try again.',
  MEDIA_NOT_FOUND: 'The photo or voice note is missing. Add it again.',
  MEDIA_STORE_UNAVAILABLE: 'The server cannot store files right now. Try again later.',
  MEMBER_NOT_ACTIVE: 'That person is no longer in this workspace.',
  MEMBER_REMOVED: 'No access to this workspace',
  MEMBERSHIP_REQUIRED: 'Join or create a workspace first.',
  MENTION_NOT_ALLOWED: 'Someone you mentioned cannot see this task.',
  NO_CONNECTION: 'No connection. Check your signal and try again.',
  NOT_FOUND: 'This has been deleted, or you no longer have access to it.',
  NUMBER_OUT_OF_RANGE: 'The number is outside the allowed range.',
  PAYLOAD_TOO_LARGE: 'This is too large to send. Try a smaller size.',
  QUERY_ALREADY_RESOLVED: 'Someone has already resolved this query.',
  REPORT_TOO_LARGE: 'This report is too large. Choose a shorter range, one person, or CSV.',
  SERIES_STOPPED: 'This task no longer repeats.',
  SOP_WITHOUT_JOB_ROLE: 'Link this SOP to an activity of a job role first.',
  SUBMISSION_CHANGED: 'This task was submitted again. Review the new submission.',
  TASK_NOT_FOUND: 'This task was deleted, or you no longer have access to it.',
  UNAUTHENTICATED: 'You were signed out. Sign in again to continue.',
  UNSUPPORTED_MEDIA: 'That kind of file cannot be used. Try another.',
  VALIDATION_FAILED: 'Some of the details are not valid. Check them and try again.',
  VERSION_CONFLICT: 'Someone saved a newer version in the meantime.',
} satisfies Partial<Record<ErrorCode | 'NO_CONNECTION', string>>;

export function getMessageForCode(code: string): string {
  return ERROR_MESSAGES[code] ?? FALLBACK_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getMessageForCode(error.code) : FALLBACK_MESSAGE;
}
