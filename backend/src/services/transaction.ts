/** Database transactions whose side effects wait for the commit. */
import type { Precondition } from '../db/statements.js';
import type { Dependencies } from './context.js';

export interface TransactionHooks {
  /** Runs `callback` after the commit, and never after a rollback. */
  afterCommit(callback: () => void): void;
  /** Set for an optimistic write, whose one statement is its transaction. */
  preconditions?: Precondition[];
}

export function isInTransaction<Context extends Dependencies>(
  context: Context,
): context is Context & TransactionHooks {
  return 'afterCommit' in context;
}

export async function runWithCommitHooks<Result>(
  commit: (hooks: TransactionHooks) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await commit({ afterCommit: (callback) => callbacks.push(callback) });
  for (const callback of callbacks) callback();
  return result;
}

/**
 * Calls `execute` with a copy of `context` whose `db` is a transaction. A nested call joins the
 * outer transaction, so one service can call others atomically.
 */
export function runTransaction<Context extends Dependencies, Result>(
  context: Context,
  execute: (transactionContext: Context & TransactionHooks) => Promise<Result>,
): Promise<Result> {
  if (isInTransaction(context)) return execute(context);
  return runWithCommitHooks((hooks) =>
    context.db.transaction().execute((db) => execute({ ...context, ...hooks, db })),
  );
}
