/** Database transactions whose side effects wait for the commit. */
import type { Dependencies } from './context.js';

export interface TransactionHooks {
  /** Runs `callback` after the commit, and never after a rollback. */
  afterCommit(callback: () => void): void;
}

function isInTransaction<Context extends Dependencies>(
  context: Context,
): context is Context & TransactionHooks {
  return 'afterCommit' in context;
}

/**
 * Calls `execute` with a copy of `context` whose `db` is a transaction. A nested call joins the
 * outer transaction, so one service can call others atomically.
 */
export async function runTransaction<Context extends Dependencies, Result>(
  context: Context,
  execute: (transactionContext: Context & TransactionHooks) => Promise<Result>,
): Promise<Result> {
  if (isInTransaction(context)) return execute(context);

  const callbacks: (() => void)[] = [];
  const hooks: TransactionHooks = { afterCommit: (callback) => callbacks.push(callback) };
  const result = await context.db
    .transaction()
    .execute((db) => execute({ ...context, ...hooks, db }));
  for (const callback of callbacks) callback();
  return result;
}
