/** Signs in with a Google ID token. */
import type { GoogleIdentity } from '../../integrations/types.js';
import type { SessionToken } from '../../schemas/auth.js';
import { findAccount, upsertAccount } from '../account/accounts.js';
import type { Dependencies } from '../context.js';
import { createMethodDisabledError } from './methods.js';
import { createSession } from './sessions.js';

/** Returns the account's id. Only a verified address links to an account that exists. */
async function linkGoogleIdentity(
  dependencies: Dependencies,
  { subject, verifiedEmail, name }: GoogleIdentity,
): Promise<string> {
  const accountId = verifiedEmail
    ? await upsertAccount(dependencies, 'email', verifiedEmail)
    : await upsertAccount(dependencies, 'googleSubject', subject);
  await dependencies.db
    .updateTable('accounts')
    .set({ googleSubject: subject, googleName: name })
    .where('id', '=', accountId)
    .execute();
  return accountId;
}

export async function signInWithGoogle(
  dependencies: Dependencies,
  idToken: string,
): Promise<SessionToken> {
  const { googleTokenVerifier } = dependencies.integrations;
  if (!googleTokenVerifier) throw createMethodDisabledError('google');

  const identity = await googleTokenVerifier.verify(idToken);
  const account = await findAccount(dependencies, 'googleSubject', identity.subject);
  const accountId = account?.id ?? (await linkGoogleIdentity(dependencies, identity));
  return createSession(dependencies, accountId);
}
