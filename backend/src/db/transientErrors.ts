/** Recognizes the database failures after which a retry can succeed. */
import pg from 'pg';

const READ_ONLY_SQL_TRANSACTION = '25006';

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '40', // transaction_rollback, which includes deadlocks
  '53', // insufficient_resources
  '57', // operator_intervention, which includes the statement timeout
];

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// node-postgres gives its own connection errors neither a class nor a code.
const DRIVER_ERROR_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect$|is not queryable$/;

/**
 * True if the error repeats until its connection is replaced: the server became a standby in a
 * failover, or a migration changed the result columns of a prepared statement.
 */
export function isStaleConnectionError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === READ_ONLY_SQL_TRANSACTION || error.routine === 'RevalidateCachedQuery')
  );
}

export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    // FATAL means that PostgreSQL refused or ended the connection.
    return (
      error.severity === 'FATAL' ||
      isStaleConnectionError(error) ||
      TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix))
    );
  }
  if (!(error instanceof Error)) return false;
  const { code = '', message }: NodeJS.ErrnoException = error;
  return NETWORK_ERROR_CODES.includes(code) || DRIVER_ERROR_PATTERN.test(message);
}
