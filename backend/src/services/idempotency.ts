/** Makes a retried write apply once. */
import { randomUUID } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';
import { v5 as uuidV5 } from 'uuid';

import type { MemberContext } from './context.js';

/** SQL that records the request's Idempotency-Key, and is false if a committed request has used it. */
export function buildKeyClaim({ caller, idempotencyKey }: MemberContext): RawBuilder<boolean> {
  return idempotencyKey === undefined
    ? sql`true`
    : sql`claim_idempotency_key(${caller.workspaceId}, ${caller.id}, ${idempotencyKey})`;
}

/** Call first in a transaction, so that a concurrent duplicate waits here for the outcome. */
export async function claimIdempotencyKey(context: MemberContext): Promise<boolean> {
  if (context.idempotencyKey === undefined) return true;
  const { isClaimed } = await context.db
    .selectNoFrom(buildKeyClaim(context).as('isClaimed'))
    .executeTakeFirstOrThrow();
  return isClaimed;
}

/** Returns an id for a new record. Every retry with the same Idempotency-Key gets the same id. */
export function generateResourceId({ caller, idempotencyKey }: MemberContext): string {
  return idempotencyKey === undefined
    ? randomUUID()
    : uuidV5(`${caller.id}/${idempotencyKey}`, uuidV5.URL);
}
