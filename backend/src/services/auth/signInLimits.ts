/** The limits on one phone number or email address: messages per hour, and the cooldown. */
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import type { Selectable, Updateable } from 'kysely';

import type { SignInLimits } from '../../db/tables.generated.js';
import { ApiError } from '../../errors.js';
import type { Dependencies } from '../context.js';
import { runTransaction } from '../transaction.js';

const MAX_SENDS_PER_HOUR = 5;
const MAX_FAILURE_COUNT = 3;
const COOLDOWN_SECONDS = 60;

/** The upsert locks the row, so concurrent requests for one identifier are counted one by one. */
function lockLimits(
  { db, clock }: Dependencies,
  identifier: string,
): Promise<Selectable<SignInLimits>> {
  const updatedAt = clock.now();
  return db
    .insertInto('signInLimits')
    .values({ identifier, updatedAt })
    .onConflict((conflict) => conflict.column('identifier').doUpdateSet({ updatedAt }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function updateLimits(
  { db }: Dependencies,
  identifier: string,
  values: Updateable<SignInLimits>,
): Promise<void> {
  await db.updateTable('signInLimits').set(values).where('identifier', '=', identifier).execute();
}

function countSecondsBetween(start: Date, end: Date): number {
  return differenceInSeconds(end, start, { roundingMethod: 'ceil' });
}

async function reserveSend(transaction: Dependencies, identifier: string): Promise<void> {
  const limits = await lockLimits(transaction, identifier);
  const now = transaction.clock.now();
  const windowStart = subHours(now, 1);
  const sendTimes = limits.sendTimes.filter((sendTime) => sendTime > windowStart);
  const [oldestSendTime] = sendTimes;
  if (oldestSendTime && sendTimes.length >= MAX_SENDS_PER_HOUR) {
    throw new ApiError(
      'SEND_LIMIT_REACHED',
      `at most ${MAX_SENDS_PER_HOUR} codes or links per hour are sent to one recipient`,
      { retryAfterSeconds: countSecondsBetween(windowStart, oldestSendTime) },
    );
  }
  await updateLimits(transaction, identifier, { sendTimes: [...sendTimes, now] });
}

async function releaseSend(transaction: Dependencies, identifier: string): Promise<void> {
  const { sendTimes } = await lockLimits(transaction, identifier);
  await updateLimits(transaction, identifier, { sendTimes: sendTimes.slice(0, -1) });
}

/** A failed `send` is not counted, so that a sender's outage does not exhaust the limit. */
export async function sendWithinLimit(
  dependencies: Dependencies,
  identifier: string,
  send: () => Promise<void>,
): Promise<void> {
  await runTransaction(dependencies, (transaction) => reserveSend(transaction, identifier));
  try {
    await send();
  } catch (cause) {
    await runTransaction(dependencies, (transaction) => releaseSend(transaction, identifier));
    throw new ApiError('SENDER_UNAVAILABLE', 'the sender did not accept the message', { cause });
  }
}

/**
 * Counts an attempt as failed before its secret is checked, so that parallel guesses cannot exceed
 * the limit. Returns `retryAfterSeconds` if this attempt starts the cooldown.
 */
export function recordAttempt(
  dependencies: Dependencies,
  identifier: string,
): Promise<{ retryAfterSeconds?: number }> {
  return runTransaction(dependencies, async (transaction) => {
    const { cooldownUntil, failureCount } = await lockLimits(transaction, identifier);
    const now = transaction.clock.now();
    if (cooldownUntil && cooldownUntil > now) {
      throw new ApiError(
        'SIGN_IN_COOLDOWN',
        `${MAX_FAILURE_COUNT} failed attempts started a cooldown of ${COOLDOWN_SECONDS} seconds`,
        { retryAfterSeconds: countSecondsBetween(now, cooldownUntil) },
      );
    }
    if (failureCount + 1 < MAX_FAILURE_COUNT) {
      await updateLimits(transaction, identifier, { failureCount: failureCount + 1 });
      return {};
    }
    await updateLimits(transaction, identifier, {
      failureCount: 0,
      cooldownUntil: addSeconds(now, COOLDOWN_SECONDS),
    });
    return { retryAfterSeconds: COOLDOWN_SECONDS };
  });
}

export function clearAttempts(dependencies: Dependencies, identifier: string): Promise<void> {
  return updateLimits(dependencies, identifier, { failureCount: 0, cooldownUntil: null });
}
