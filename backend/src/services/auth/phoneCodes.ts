/** Sends and checks one-time codes. */
import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { ApiError } from '../../errors.js';
import { formatPhone, normalizePhone } from '../../policies/phoneNumbers.js';
import type { PhoneCodeInput, PhoneInput, SentCode, SessionToken } from '../../schemas/auth.js';
import { upsertAccount } from '../account/accounts.js';
import type { Dependencies } from '../context.js';
import { hashSecret } from './hashSecret.js';
import { createMethodDisabledError } from './methods.js';
import { createSession } from './sessions.js';
import { clearAttempts, recordAttempt, sendWithinLimit } from './signInLimits.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 6;

export async function sendPhoneCode(
  dependencies: Dependencies,
  input: PhoneInput,
): Promise<SentCode> {
  const { db, clock, config, integrations } = dependencies;
  const { smsSender } = integrations;
  if (!smsSender) throw createMethodDisabledError('phone');

  const phone = normalizePhone('phone', input.phone, input.region);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await sendWithinLimit(dependencies, phone, () =>
    smsSender.send(phone, `Your Stepwell code is ${code}`),
  );

  // Stored after the send, so that a failed send leaves the previous code valid.
  const values = {
    codeHash: hashSecret(config, phone + code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  };
  await db
    .insertInto('phoneCodes')
    .values({ phone, ...values })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(values))
    .execute();
  return { phone, formattedPhone: formatPhone(phone) };
}

/** Returns the verified number in E.164 format. Call it outside a transaction: failures must commit. */
export async function consumePhoneCode(
  dependencies: Dependencies,
  input: PhoneCodeInput,
): Promise<string> {
  const { db, clock, config } = dependencies;
  const phone = normalizePhone('phone', input.phone, input.region);
  const cooldown = await recordAttempt(dependencies, phone);

  const { numUpdatedRows } = await db
    .updateTable('phoneCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('phone', '=', phone)
    .where('expiresAt', '>', clock.now())
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new ApiError('CODE_EXPIRED', 'phone has no unused, unexpired code', cooldown);
  }

  const { numDeletedRows } = await db
    .deleteFrom('phoneCodes')
    .where('phone', '=', phone)
    .where('codeHash', '=', hashSecret(config, phone + input.code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw new ApiError('INVALID_CODE', 'code does not match the latest code sent', cooldown);
  }
  await clearAttempts(dependencies, phone);
  return phone;
}

export async function signInWithPhoneCode(
  dependencies: Dependencies,
  input: PhoneCodeInput,
): Promise<SessionToken> {
  const phone = await consumePhoneCode(dependencies, input);
  return createSession(dependencies, await upsertAccount(dependencies, 'phone', phone));
}
