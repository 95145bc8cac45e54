/** Makes a retried write apply once. */
import { randomUUID } from 'node:crypto';

import { v5 as uuidV5 } from 'uuid';

import type { MemberContext } from './context.js';

/**
 * Records the request's Idempotency-Key, and returns false if a committed request has used it.
 * It is the first statement of a transaction, so a concurrent duplicate waits here for the outcome.
 */
export async function claimIdempotencyKey({
  db,
  caller,
  idempotencyKey,
}: MemberContext): Promise<boolean> {
  if (idempotencyKey === undefined) return true;
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('idempotencyKeys')
    .values({ workspaceId: caller.workspaceId, memberId: caller.id, key: idempotencyKey })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

/** Returns an id for a new record. Every retry with the same Idempotency-Key gets the same id. */
export function generateResourceId({ caller, idempotencyKey }: MemberContext): string {
  return idempotencyKey === undefined
    ? randomUUID()
    : uuidV5(`${caller.id}/${idempotencyKey}`, uuidV5.URL);
}
