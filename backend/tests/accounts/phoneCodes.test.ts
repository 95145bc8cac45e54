/** Phone sign-in: normalization, single use, the cooldown and the hourly limit. */
import { describe, expect, it } from 'vitest';

import { deleteExpiredCredentials } from '../../src/services/auth/deleteExpiredCredentials.js';
import { getOutcome } from '../support/requests.js';
import { generatePhone, requestPhoneCode, signInByPhone } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = server.createClient();

const MINUTE_MS = 60_000;

function sendCode(phone: string, region?: string) {
  return client.post('/auth/phone/start').send({ phone, region });
}

async function createCode() {
  const phone = generatePhone();
  const code = await requestPhoneCode(server, phone);
  const wrongCode = code === '000000' ? '111111' : '000000';
  const verifyCode = (value = code) =>
    client.post('/auth/phone/verify').send({ phone, code: value });
  async function failAttempts(attemptCount: number) {
    for (let index = 0; index < attemptCount; index += 1) {
      expect(await getOutcome(verifyCode(wrongCode))).toBe('422 INVALID_CODE');
    }
  }
  return { phone, code, wrongCode, verifyCode, failAttempts };
}

describe('phone numbers', () => {
  it.each([
    ['07700 900999', 'GB'],
    ['(07700) 900-999', 'gb'],
    ['+44 (0)7700 900999', 'US'],
    ['0044 7700 900999', 'DE'],
    ['\u202A+44\u00A07700\u00A0900999\u202C', undefined],
    ['٠٧٧٠٠٩٠٠٩٩٩', 'GB'],
  ])('signs %j in region %s in to the account of the E.164 number', async (phone, region) => {
    await server.db.deleteFrom('signInLimits').execute();
    const { account } = await signInByPhone(server, '+447700900999');

    expect((await signInByPhone(server, phone, region)).account).toEqual(account);
  });

  it('returns the recipient in E.164 and display format', async () => {
    expect((await sendCode('202-555-0142', 'US')).body).toEqual({
      phone: '+12025550142',
      formattedPhone: '+1 202 555 0142',
    });
  });

  it.each(['12', '07700 900999', '+44 7700 900999 ext 2', '+1 800 FLOWERS'])(
    'returns INVALID_PHONE for %j without a region',
    async (phone) => {
      expect(await getOutcome(sendCode(phone))).toBe('422 INVALID_PHONE');
    },
  );
});

describe('a code', () => {
  it('is accepted with a space in it', async () => {
    const { code, verifyCode } = await createCode();

    expect(await getOutcome(verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`))).toBe('200');
  });

  it('is stored as a hash', async () => {
    const { phone } = await createCode();
    const rows = server.db.selectFrom('phoneCodes').select('codeHash').where('phone', '=', phone);

    expect(await rows.execute()).toEqual([{ codeHash: expect.stringMatching(/^[0-9a-f]{64}$/) }]);
  });

  it('creates one session from concurrent requests', async () => {
    const { verifyCode } = await createCode();
    const responses = await Promise.all([verifyCode(), verifyCode(), verifyCode()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it.each([
    [10 * MINUTE_MS - 1, '200'],
    [10 * MINUTE_MS, '422 CODE_EXPIRED'],
  ])('after %i ms returns %s', async (elapsedMs, expectedOutcome) => {
    const { verifyCode } = await createCode();
    server.clock.advanceTime(elapsedMs);

    expect(await getOutcome(verifyCode())).toBe(expectedOutcome);
  });

  it('is replaced by a newer code', async () => {
    const { phone, verifyCode } = await createCode();
    const newCode = await requestPhoneCode(server, phone);

    expect(await getOutcome(verifyCode())).toBe('422 INVALID_CODE');
    expect(await getOutcome(verifyCode(newCode))).toBe('200');
  });

  it('expires after 6 failed attempts', async () => {
    const { verifyCode, failAttempts } = await createCode();
    await failAttempts(3);
    server.clock.advanceTime(MINUTE_MS);
    await failAttempts(3);
    server.clock.advanceTime(MINUTE_MS);

    expect(await getOutcome(verifyCode())).toBe('422 CODE_EXPIRED');
  });
});

describe('the cooldown', () => {
  it('does not start when the third attempt succeeds', async () => {
    const { phone, verifyCode, failAttempts } = await createCode();
    await failAttempts(2);
    await verifyCode().expect(200);

    expect(await getOutcome(verifyCode(await requestPhoneCode(server, phone)))).toBe('200');
  });

  it('refuses the correct code for 60 seconds after 3 failed attempts', async () => {
    const { verifyCode, failAttempts } = await createCode();
    await failAttempts(3);

    await verifyCode().expect(429).expect('Retry-After', '60');
    server.clock.advanceTime(MINUTE_MS - 1);
    await verifyCode().expect(429).expect('Retry-After', '1');
    server.clock.advanceTime(1);
    expect(await getOutcome(verifyCode())).toBe('200');
  });

  it('applies to a new code for another spelling of the number', async () => {
    const { phone, failAttempts } = await createCode();
    await failAttempts(3);
    const nationalPhone = phone.replace('+44', '0');
    const code = await requestPhoneCode(server, nationalPhone, 'GB');
    const input = { phone: nationalPhone, region: 'GB', code };

    expect(await getOutcome(client.post('/auth/phone/verify').send(input))).toBe(
      '429 SIGN_IN_COOLDOWN',
    );
  });

  it('lets only 3 of 20 concurrent wrong codes be checked', async () => {
    const { wrongCode, verifyCode } = await createCode();
    const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(wrongCode)));

    expect(responses.filter(({ status }) => status === 422)).toHaveLength(3);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(17);
  });
});

describe('the hourly limit', () => {
  it('sends 5 of 8 concurrently requested codes', async () => {
    const phone = generatePhone();
    const outcomes = await Promise.all(
      Array.from({ length: 8 }, () => getOutcome(sendCode(phone))),
    );

    expect(outcomes.filter((outcome) => outcome === '429 SEND_LIMIT_REACHED')).toHaveLength(3);
    expect(server.fakes.smsMessages.filter((message) => message.phone === phone)).toHaveLength(5);
  });

  it('lasts until an hour after the oldest code, also across the cleanup job', async () => {
    const phone = generatePhone();
    for (let index = 0; index < 5; index += 1) {
      await sendCode(phone).expect(200);
      server.clock.advanceTime(10 * MINUTE_MS);
    }
    await deleteExpiredCredentials(server.dependencies);

    await sendCode(phone).expect(429).expect('Retry-After', '600');
    server.clock.advanceTime(10 * MINUTE_MS);
    expect(await getOutcome(sendCode(phone))).toBe('200');
    expect(await getOutcome(sendCode(phone))).toBe('429 SEND_LIMIT_REACHED');
  });
});
