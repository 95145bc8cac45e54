/** Sends and checks the single-use links that prove control of an email address. */
import { randomBytes } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { ApiError } from '../../errors.js';
import type { EmailLinkQuery, SessionToken } from '../../schemas/auth.js';
import { upsertAccount } from '../account/accounts.js';
import type { Dependencies } from '../context.js';
import { LINK_LIFETIME_MINUTES, renderLinkEmail } from './emailTemplates.js';
import { hashSecret } from './hashSecret.js';
import { createMethodDisabledError } from './methods.js';
import { createSession } from './sessions.js';
import { sendWithinLimit } from './signInLimits.js';

interface LinkRequest {
  email: string;
  action: EmailLinkQuery['action'];
  /** The account to which the link adds `email`. Null for a link that signs in. */
  accountId: string | null;
}

export async function sendEmailLink(
  dependencies: Dependencies,
  { email, action, accountId }: LinkRequest,
): Promise<void> {
  const { db, clock, config, integrations } = dependencies;
  const { emailSender } = integrations;
  if (!emailSender || !config.PUBLIC_URL) throw createMethodDisabledError('email');

  const token = randomBytes(32).toString('hex');
  const message = renderLinkEmail(email, config.PUBLIC_URL, { action, token });
  await sendWithinLimit(dependencies, email, () => emailSender.send(message));
  await db
    .insertInto('emailLinks')
    .values({
      tokenHash: hashSecret(config, token),
      email,
      accountId,
      expiresAt: addMinutes(clock.now(), LINK_LIFETIME_MINUTES),
    })
    .execute();
}

/** Returns the verified address. `accountId` must be the one for which the link was sent. */
export async function consumeEmailLink(
  { db, clock, config }: Dependencies,
  token: string,
  accountId: string | null,
): Promise<string> {
  const link = await db
    .deleteFrom('emailLinks')
    .where('tokenHash', '=', hashSecret(config, token))
    .where('accountId', 'is not distinct from', accountId)
    .where('expiresAt', '>', clock.now())
    .returning('email')
    .executeTakeFirstOrThrow(
      () => new ApiError('INVALID_LINK', 'token is unknown, used, expired or for another account'),
    );
  return link.email;
}

export async function signInWithEmailLink(
  dependencies: Dependencies,
  token: string,
): Promise<SessionToken> {
  const email = await consumeEmailLink(dependencies, token, null);
  return createSession(dependencies, await upsertAccount(dependencies, 'email', email));
}
