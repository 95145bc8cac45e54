/** Sets and checks passwords. The library's defaults are Argon2id with 19 MiB and 2 passes. */
import { hash, verify } from '@node-rs/argon2';

import { ApiError } from '../../errors.js';
import type { PasswordSignInInput, SessionToken } from '../../schemas/auth.js';
import { findAccount, getAccount } from '../account/accounts.js';
import type { AccountContext, Dependencies } from '../context.js';
import { runTransaction } from '../transaction.js';
import { createSession, disconnectAfterCommit } from './sessions.js';
import { clearAttempts, recordAttempt } from './signInLimits.js';

/** Hashes even without a `passwordHash`, so that the response time does not reveal an account. */
async function checkPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}

export async function signInWithPassword(
  dependencies: Dependencies,
  { email, password }: PasswordSignInInput,
): Promise<SessionToken> {
  const cooldown = await recordAttempt(dependencies, email);
  const account = await findAccount(dependencies, 'email', email);
  const isMatch = await checkPassword(account?.passwordHash ?? null, password);
  if (!account || !isMatch) {
    throw new ApiError('INVALID_CREDENTIALS', 'email and password do not match', cooldown);
  }
  await clearAttempts(dependencies, email);
  return createSession(dependencies, account.id);
}

export async function setPassword(context: AccountContext, password: string): Promise<void> {
  const account = await getAccount(context);
  if (!account.email) {
    throw new ApiError('EMAIL_REQUIRED', `account ${account.id} has no verified email`);
  }
  const passwordHash = await hash(password);
  await runTransaction(context, async (transaction) => {
    const { db, session } = transaction;
    await db.updateTable('accounts').set({ passwordHash }).where('id', '=', account.id).execute();
    const revokedSessions = await db
      .deleteFrom('sessions')
      .where('accountId', '=', account.id)
      .where('id', '<>', session.id)
      .returning('id')
      .execute();
    disconnectAfterCommit(transaction, revokedSessions);
  });
}
