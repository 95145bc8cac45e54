/**
 * Runs a frequent write as one SQL statement, which saves the round trips of a transaction. The
 * statement first takes the transaction's locks and checks that what was read still holds.
 */
import pg from 'pg';

import type { Precondition } from '../db/statements.js';
import { ApiError } from '../errors.js';
import type { MemberContext } from './context.js';
import { buildKeyClaim } from './idempotency.js';
import { isInTransaction, runWithCommitHooks, type TransactionHooks } from './transaction.js';

const OBJECT_NOT_IN_PREREQUISITE_STATE = '55000';

// A refusal is not final either: the request may repeat one that succeeded.
function isRetryable(error: unknown): boolean {
  return (
    error instanceof ApiError ||
    (error instanceof pg.DatabaseError && error.code === OBJECT_NOT_IN_PREREQUISITE_STATE)
  );
}

/**
 * `execute` may read, and must write only through one call of `recordTaskEvent`. Returns undefined
 * if nothing was written; the caller then runs the same write in a transaction.
 */
export async function attemptOptimisticWrite<Result>(
  context: MemberContext,
  precondition: Precondition,
  execute: (write: MemberContext & TransactionHooks) => Promise<Result>,
): Promise<Result | undefined> {
  // A failed precondition would abort the enclosing transaction.
  if (isInTransaction(context)) return undefined;

  const preconditions = [buildKeyClaim(context), precondition];
  try {
    return await runWithCommitHooks((hooks) => execute({ preconditions, ...context, ...hooks }));
  } catch (error) {
    if (isRetryable(error)) return undefined;
    throw error;
  }
}
