/** Registers the device token of a session. Deleting the session deletes its token. */
import type { PushToken } from '../../schemas/notifications.js';
import type { AccountContext } from '../context.js';
import { runTransaction } from '../transaction.js';

/** Replaces the session's token, and takes it from any other session on the same device. */
export function setPushToken(
  context: AccountContext,
  { token, platform }: PushToken,
): Promise<void> {
  const sessionId = context.session.id;
  return runTransaction(context, async ({ db }) => {
    await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await db
      .insertInto('pushTokens')
      .values({ token, platform, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ platform, sessionId }))
      .execute();
  });
}
