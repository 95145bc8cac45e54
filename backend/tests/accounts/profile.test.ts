/** Renaming oneself, and adding a phone number or email address. */
import { describe, expect, it } from 'vitest';

import { getBody, getOutcome } from '../support/requests.js';
import {
  generateEmail,
  generatePhone,
  getLatestLinkToken,
  openSession,
  requestPhoneCode,
  signInByEmail,
  signInByPhone,
} from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function addPhone({ api }: Pick<TestMember, 'api'>, phone: string) {
  const code = await requestPhoneCode(server, phone);
  return getOutcome(api.put('/me/phone').send({ phone, code }));
}

async function requestConfirmationToken({ api }: TestMember, email = generateEmail()) {
  await api.post('/me/email/start').send({ email }).expect(204);
  return getLatestLinkToken(server);
}

async function addEmail(member: TestMember, email: string) {
  const token = await requestConfirmationToken(member, email);
  await member.api.put('/me/email').send({ token }).expect(204);
}

it('changes the name and ignores appRole', async () => {
  const { employee } = await createTestWorkspace(server);
  await employee.api.patch('/me').send({ displayName: ' Zoë ', appRole: 'admin' }).expect(200);

  expect((await getBody(employee, '/me')).member).toMatchObject({
    displayName: 'Zoë',
    appRole: 'employee',
  });
});

describe('adding a phone number', () => {
  it('lets the number sign in to the account', async () => {
    const { employee } = await createTestWorkspace(server);
    const phone = generatePhone();
    await addPhone(employee, phone);

    expect((await signInByPhone(server, phone)).account.id).toBe(employee.accountId);
  });

  it('refuses the code of another number', async () => {
    const { employee } = await createTestWorkspace(server);
    const code = await requestPhoneCode(server, generatePhone());
    const request = employee.api.put('/me/phone').send({ phone: generatePhone(), code });

    expect(await getOutcome(request)).toBe('422 CODE_EXPIRED');
  });

  it("refuses a second number, and another member's number", async () => {
    const { employee, colleague } = await createTestWorkspace(server);
    const phone = generatePhone();
    await addPhone(employee, phone);

    expect(await addPhone(employee, generatePhone())).toBe('409 ALREADY_EXISTS');
    expect(await addPhone(colleague, phone)).toBe('409 IDENTIFIER_IN_USE');
  });

  it('merges an account without a membership, and revokes its sessions', async () => {
    const { employee } = await createTestWorkspace(server);
    const duplicate = await signInByPhone(server);

    expect(await addPhone(employee, duplicate.account.phone)).toBe('204');
    expect(await getOutcome(duplicate.api.get('/me'))).toBe('401 UNAUTHENTICATED');
  });
});

describe('adding an email address', () => {
  it('lets the address sign in to the account', async () => {
    const { employee } = await createTestWorkspace(server);
    const email = generateEmail();
    await addEmail(employee, email);

    expect((await signInByEmail(server, email)).account.id).toBe(employee.accountId);
  });

  it('accepts the token only from the account that requested it', async () => {
    const { employee, colleague } = await createTestWorkspace(server);
    const token = await requestConfirmationToken(employee);
    const signInRequest = server.createClient().post('/auth/email/verify').send({ token });

    expect(await getOutcome(signInRequest)).toBe('422 INVALID_LINK');
    await colleague.api.put('/me/email').send({ token }).expect(422);
    await employee.api.put('/me/email').send({ token }).expect(204);
  });

  it('keeps the password of a merged account', async () => {
    const { employee } = await createTestWorkspace(server);
    const credentials = { email: generateEmail(), password: 'forklift battery' };
    const duplicate = await signInByEmail(server, credentials.email);
    await duplicate.api.put('/me/password').send(credentials).expect(204);

    await addEmail(employee, credentials.email);

    const request = server.createClient().post('/auth/email/login').send(credentials).expect(200);
    expect((await openSession(server, request)).account.id).toBe(employee.accountId);
  });
});
