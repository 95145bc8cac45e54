/** Deletes the sessions, codes, links, invites and counters that no longer have any effect. */
import { subHours } from 'date-fns/subHours';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { Dependencies } from '../context.js';
import { SESSION_LIFETIME_MS } from './sessions.js';

export async function deleteExpiredCredentials({ db, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const statements = [
    db.deleteFrom('sessions').where('lastUsedAt', '<', subMilliseconds(now, SESSION_LIFETIME_MS)),
    db.deleteFrom('phoneCodes').where('expiresAt', '<', now),
    db.deleteFrom('emailLinks').where('expiresAt', '<', now),
    db.deleteFrom('invites').where('expiresAt', '<', now).where('usedBy', 'is', null),
    db.deleteFrom('signInLimits').where('updatedAt', '<', subHours(now, 1)),
    db.deleteFrom('rateLimits').where('expire', '<', now.getTime()),
  ];
  for (const statement of statements) await statement.execute();
}
