/** Setting, changing and checking passwords. */
import { expect, it } from 'vitest';

import { getOutcome } from '../support/requests.js';
import { generateEmail, openSession, signInByEmail, signInByPhone } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const PASSWORD = 'café forklift';

function sendCredentials(email: string, password = PASSWORD) {
  return server.createClient().post('/auth/email/login').send({ email, password });
}

async function createPasswordAccount() {
  const email = generateEmail();
  const session = await signInByEmail(server, email);
  await session.api.put('/me/password').send({ password: PASSWORD }).expect(204);
  return { ...session, email };
}

it('accepts any letter case of the email and any Unicode form of the password', async () => {
  const { account, email } = await createPasswordAccount();
  const request = sendCredentials(` ${email.toUpperCase()} `, PASSWORD.normalize('NFD'));

  expect((await openSession(server, request)).account).toEqual({ ...account, hasPassword: true });
});

it('stores an Argon2id hash', async () => {
  const { email } = await createPasswordAccount();
  const rows = server.db.selectFrom('accounts').select('passwordHash').where('email', '=', email);

  expect(await rows.execute()).toEqual([{ passwordHash: expect.stringMatching(/^\$argon2id\$/) }]);
});

it('gives one answer for a wrong password, an unknown email and an unset password', async () => {
  const { email } = await createPasswordAccount();
  const { account: passwordlessAccount } = await signInByEmail(server);
  const { body } = await sendCredentials(email, 'wrong password').expect(422);

  expect(body.error.code).toBe('INVALID_CREDENTIALS');
  await sendCredentials(generateEmail()).expect(422, body);
  await sendCredentials(passwordlessAccount.email).expect(422, body);
});

it('refuses the correct password for 60 seconds after 3 wrong ones', async () => {
  const { email } = await createPasswordAccount();
  for (const password of ['a', 'b', 'c']) await sendCredentials(email, password).expect(422);

  await sendCredentials(email).expect(429).expect('Retry-After', '60');
  server.clock.advanceTime(60_000);
  expect(await getOutcome(sendCredentials(email))).toBe('200');
});

it('applies the cooldown to an email without an account', async () => {
  const email = generateEmail();
  for (const password of ['a', 'b', 'c']) await sendCredentials(email, password).expect(422);

  expect(await getOutcome(sendCredentials(email))).toBe('429 SIGN_IN_COOLDOWN');
});

it('revokes the old password and the other sessions on a change', async () => {
  const { api, email } = await createPasswordAccount();
  const otherSession = await openSession(server, sendCredentials(email));

  await api.put('/me/password').send({ password: 'new password' }).expect(204);

  expect(await getOutcome(otherSession.api.get('/me'))).toBe('401 UNAUTHENTICATED');
  expect(await getOutcome(api.get('/me'))).toBe('200');
  expect(await getOutcome(sendCredentials(email))).toBe('422 INVALID_CREDENTIALS');
  expect(await getOutcome(sendCredentials(email, 'new password'))).toBe('200');
});

it.each([7, 201])('refuses a new password of %i characters', async (length) => {
  const { api } = await signInByEmail(server);
  const request = api.put('/me/password').send({ password: 'x'.repeat(length) });

  expect(await getOutcome(request)).toBe('422 VALIDATION_FAILED');
});

it('refuses a password for an account without a verified email', async () => {
  const { api } = await signInByPhone(server);
  const request = api.put('/me/password').send({ password: PASSWORD });

  expect(await getOutcome(request)).toBe('422 EMAIL_REQUIRED');
});
