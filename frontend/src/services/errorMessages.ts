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
  CODE_EXPIRED: 'This code no longer works. Ask for a new one.',
  CONFIRMATION_REQUIRED: 'That is not the name of this workspace.',
  FAULT_OPEN: 'This follow-up has an open fault. Submit it once the fault is dealt with.',
  COVER_AWAY: 'That person is away on some of these dates. Choose someone else to cover.',
  CSV_INVALID_ROWS: 'Some rows are no longer valid, so nothing was imported.',
  CSV_NOT_UTF8:
    'This file is not saved as UTF-8. In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets, choose Download, then CSV.',
  CSV_TOO_MANY_ROWS: 'A file can have up to 10,000 rows. Split it, and import each part.',
  DATABASE_UNAVAILABLE: 'The server is not available right now. Try again in a moment.',
  EMAIL_REQUIRED: 'Add an email address first.',
  FORBIDDEN: 'You do not have permission to do this.',
  GOOGLE_UNAVAILABLE: 'Google cannot be reached right now. Try again in a moment.',
  IDENTIFIER_IN_USE: 'This already belongs to another member’s account.',
  INTERNAL_ERROR: 'The server had a problem. Try again in a moment.',
  INVALID_CODE: 'That code is not right. Check the latest message.',
  INVALID_CREDENTIALS: 'The email or the password is not right.',
  INVALID_GOOGLE_TOKEN: 'Google sign-in did not work. Try again, or sign in another way.',
  INVALID_INVITE: 'This code is wrong, used or expired. Check it, or ask your Admin for a new one.',
  INVALID_LINK: 'It has expired or was already used. Ask for a new link.',
  INVALID_MANAGER: 'People can report only to a Manager or an Admin.',
  INVALID_PHONE: 'Check the phone number and its country code.',
  INVALID_REFERENCE: 'Something you picked has been deleted. Pick another.',
  INVALID_STATUS: 'The status of this task changed in the meantime.',
  KPI_PERIOD_LOCKED: 'This KPI already has reports, so its period cannot change.',
  LAST_ADMIN: 'A workspace needs an Admin. Make someone else an Admin first.',
  LIMIT_EXCEEDED: 'That is more than the limit allows. Remove some and try again.',
  MANAGER_CYCLE: 'They cannot report to someone in their own team.',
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
  RATE_LIMITED: 'Too many tries from this network. Try again later.',
  REPORT_TOO_LARGE: 'This report is too large. Choose a shorter range, one person, or CSV.',
  REQUEST_TIMEOUT: 'The server took too long to answer. Try again in a moment.',
  SEND_LIMIT_REACHED: 'We have sent 5 messages in the last hour. Try again later.',
  SENDER_UNAVAILABLE: 'We could not send the message. Try again in a moment.',
  SERIES_STOPPED: 'This task no longer repeats.',
  SIGN_IN_COOLDOWN: 'Too many wrong tries. Wait a minute, then try again.',
  SIGN_IN_METHOD_DISABLED: 'This way of signing in is turned off. Try another.',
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

/** The message of `error` if the server attributed it to `field`. */
export function getFieldErrorMessage(error: unknown, field: string): string | undefined {
  return error instanceof ApiError && field in error.fields ? getErrorMessage(error) : undefined;
}
