/** Erases an account's identifiers and name. Its past work stays in each workspace. */
import type { LeaveQuery } from '../../schemas/account.js';
import type { AccountContext } from '../context.js';
import { leaveWorkspace } from '../members/leaveWorkspace.js';
import { renameMember } from '../members/renameMember.js';
import { runTransaction } from '../transaction.js';

const ERASED_DISPLAY_NAME = 'Former member';

export function deleteAccount(context: AccountContext, query: LeaveQuery): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, session, caller } = transaction;
    if (caller) await leaveWorkspace({ ...transaction, caller }, query);
    const members = await db
      .selectFrom('members')
      .select(['workspaceId', 'id'])
      .where('authUid', '=', session.accountId)
      .execute();
    for (const member of members) await renameMember(transaction, member, ERASED_DISPLAY_NAME);
    await db.deleteFrom('accounts').where('id', '=', session.accountId).execute();
  });
}
