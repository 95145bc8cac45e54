/** Sessions and their bearer tokens. A token is the session id and its HMAC-SHA256 signature. */
import { createHmac, timingSafeEqual } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { ApiError } from '../../errors.js';
import type { AccountContext, Dependencies, MemberContext } from '../context.js';
import type { TransactionHooks } from '../transaction.js';
import { findSession } from './findSession.js';

export const SESSION_LIFETIME_MS = 90 * millisecondsInDay;

export function signSessionId(secret: string, sessionId: string): string {
  return `${sessionId}.${createHmac('sha256', secret).update(sessionId).digest('base64url')}`;
}

function verifyToken(secret: string, token: string): string {
  const [sessionId = ''] = token.split('.', 1);
  const actual = Buffer.from(token);
  const expected = Buffer.from(signSessionId(secret, sessionId));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError('UNAUTHENTICATED', 'bearer token is missing or has an invalid signature');
  }
  return sessionId;
}

export async function createSession(
  { db, clock, config }: Dependencies,
  accountId: string,
): Promise<{ token: string }> {
  const session = await db
    .insertInto('sessions')
    .values({ accountId, lastUsedAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { token: signSessionId(config.SESSION_SECRET, session.id) };
}

export async function authenticateAccount(
  dependencies: Dependencies,
  token: string,
): Promise<AccountContext> {
  const { db, clock, config } = dependencies;
  const sessionId = verifyToken(config.SESSION_SECRET, token);
  const row = await findSession(db, sessionId);

  const now = clock.now();
  if (!row || now.getTime() - row.lastUsedAt.getTime() > SESSION_LIFETIME_MS) {
    throw new ApiError('UNAUTHENTICATED', 'session is expired or revoked');
  }
  if (row.isMemberRemoved) {
    throw new ApiError('MEMBER_REMOVED', "the session's member was removed from the workspace");
  }
  if (now.getTime() - row.lastUsedAt.getTime() > millisecondsInDay) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sessionId).execute();
  }
  const session = { id: sessionId, accountId: row.accountId };
  // On Node 20, a spread followed by new keys gives each object its own V8 hidden class.
  return Object.assign({}, dependencies, { session, caller: row.caller });
}

function hasMembership(context: AccountContext): context is MemberContext {
  return context.caller !== null;
}

export async function authenticateMember(
  dependencies: Dependencies,
  token: string,
): Promise<MemberContext> {
  const context = await authenticateAccount(dependencies, token);
  if (!hasMembership(context)) {
    throw new ApiError('MEMBERSHIP_REQUIRED', 'account has no active workspace membership');
  }
  return context;
}

export async function revokeSession({
  db,
  session,
  eventPublisher,
}: AccountContext): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', session.id).execute();
  eventPublisher.disconnectSessions([session.id]);
}

export function disconnectAfterCommit(
  transaction: Dependencies & TransactionHooks,
  sessions: { id: string }[],
): void {
  transaction.afterCommit(() => {
    transaction.eventPublisher.disconnectSessions(sessions.map(({ id }) => id));
  });
}

/** Returns the ids of the account's sessions, whose sockets close after the commit. */
export async function disconnectAccountAfterCommit(
  transaction: Dependencies & TransactionHooks,
  accountId: string | null,
): Promise<string[]> {
  const sessions = await transaction.db
    .selectFrom('sessions')
    .select('id')
    .where('accountId', '=', accountId)
    .execute();
  disconnectAfterCommit(transaction, sessions);
  return sessions.map(({ id }) => id);
}
