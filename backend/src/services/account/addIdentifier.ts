/** Adds a verified phone number or email address to an account that lacks one. */
import { ApiError } from '../../errors.js';
import type { PhoneCodeInput } from '../../schemas/auth.js';
import { consumeEmailLink } from '../auth/emailLinks.js';
import { consumePhoneCode } from '../auth/phoneCodes.js';
import type { AccountContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { findAccount, getAccount } from './accounts.js';

/** Trying a second sign-in method creates a second account. One without a membership is merged. */
async function mergeAccount(
  { db, session }: AccountContext,
  otherAccountId: string,
): Promise<void> {
  const membership = await db
    .selectFrom('members')
    .select('id')
    .where('authUid', '=', otherAccountId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (membership) {
    throw new ApiError('IDENTIFIER_IN_USE', 'the identifier belongs to another active member');
  }
  await db
    .updateTable('members')
    .set({ authUid: session.accountId })
    .where('authUid', '=', otherAccountId)
    .execute();
  await db.deleteFrom('accounts').where('id', '=', otherAccountId).execute();
}

export function addVerifiedIdentifier(
  context: AccountContext,
  column: 'phone' | 'email',
  identifier: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const account = await getAccount(transaction);
    if (account[column]) {
      throw new ApiError('ALREADY_EXISTS', `${column} of account ${account.id} is already set`);
    }
    const otherAccount = await findAccount(transaction, column, identifier);
    if (otherAccount) await mergeAccount(transaction, otherAccount.id);
    // A password belongs to its email address.
    const passwordHash = column === 'email' ? otherAccount?.passwordHash : undefined;
    await transaction.db
      .updateTable('accounts')
      .set(column, identifier)
      .set({ passwordHash })
      .where('id', '=', account.id)
      .execute();
  });
}

export async function addPhone(context: AccountContext, input: PhoneCodeInput): Promise<void> {
  await addVerifiedIdentifier(context, 'phone', await consumePhoneCode(context, input));
}

export async function addEmail(context: AccountContext, token: string): Promise<void> {
  const email = await consumeEmailLink(context, token, context.session.accountId);
  await addVerifiedIdentifier(context, 'email', email);
}
