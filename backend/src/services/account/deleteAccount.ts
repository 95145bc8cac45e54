/** Erases an account's identifiers and name. Its past work stays in each workspace. */
import type { LeaveQuery } from '../../schemas/account.js';
import type { AccountContext } from '../context.js';
import { leaveWorkspace } from '../members/leaveWorkspace.js';
import { runTransaction } from '../transaction.js';

const ERASED_DISPLAY_NAME = 'Former member';

export function deleteAccount(context: AccountContext, query: LeaveQuery): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, session, caller } = transaction;
    if (caller) await leaveWorkspace({ ...transaction, caller }, query);
    await db
      .updateTable('members')
      .set({ displayName: ERASED_DISPLAY_NAME })
      .where('authUid', '=', session.accountId)
      .execute();
    await db.deleteFrom('accounts').where('id', '=', session.accountId).execute();
  });
}
