/** Google sign-in, with the production verifier and a JWKS server on loopback. */
import { randomUUID } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createGoogleTokenVerifier } from '../../src/integrations/googleTokenVerifier.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { getOutcome } from '../support/requests.js';
import { generateEmail, openSession, signInByEmail } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

/** jose fetches the key set at most once in 30 seconds. */
const KEY_SET_COOLDOWN_MS = 30_000;

async function generateSigningKey(kid: string) {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  return { kid, privateKey, jwk: { ...(await exportJWK(publicKey)), kid } };
}

const currentKey = await generateSigningKey('current');
const nextKey = await generateSigningKey('next');

let publishedKey: typeof currentKey | null;
const jwksUrl = await startLoopbackServer((_request, response) => {
  if (publishedKey) response.end(JSON.stringify({ keys: [publishedKey.jwk] }));
  else response.writeHead(500).end();
});
const server = await startTestServer({
  environment: { LOG_LEVEL: 'silent' },
  integrations: { googleTokenVerifier: createGoogleTokenVerifier(['web-id', 'ios-id'], jwksUrl) },
});

function publishKey(key: typeof publishedKey) {
  publishedKey = key;
  vi.setSystemTime(Date.now() + KEY_SET_COOLDOWN_MS);
}

beforeEach(() => {
  publishKey(currentKey);
});
afterAll(() => {
  vi.useRealTimers();
});

function createClaims(claims: JWTPayload = {}) {
  const exp = getUnixTime(new Date()) + 3600;
  return { iss: 'https://accounts.google.com', aud: 'web-id', sub: randomUUID(), exp, ...claims };
}

function sendIdToken(idToken: string) {
  return server.createClient().post('/auth/google').send({ idToken });
}

async function sendClaims(claims: JWTPayload = {}, { kid, privateKey } = currentKey) {
  const token = new SignJWT(createClaims(claims)).setProtectedHeader({ alg: 'RS256', kid });
  return sendIdToken(await token.sign(privateKey));
}

it('lists the Google method', async () => {
  expect((await server.createClient().get('/auth/methods')).body.google).toBe(true);
});

describe('verification', () => {
  it.each([{}, { aud: 'ios-id' }, { iss: 'accounts.google.com' }])('accepts %j', async (claims) => {
    expect(await getOutcome(sendClaims(claims))).toBe('200');
  });

  it.each([
    ['another audience', { aud: 'other-app' }],
    ['another issuer', { iss: 'https://accounts.example.com' }],
    ['a past exp', { exp: 1 }],
    ['no exp', { exp: undefined }],
    ['no sub', { sub: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    expect(await getOutcome(sendClaims(claims))).toBe('422 INVALID_GOOGLE_TOKEN');
  });

  it('refuses a signature by another key', async () => {
    const request = sendClaims({}, { ...nextKey, kid: currentKey.kid });

    expect(await getOutcome(request)).toBe('422 INVALID_GOOGLE_TOKEN');
  });

  it('refuses an unsigned or malformed token', async () => {
    for (const idToken of [new UnsecuredJWT(createClaims()).encode(), 'not.a.token', 'x']) {
      expect(await getOutcome(sendIdToken(idToken))).toBe('422 INVALID_GOOGLE_TOKEN');
    }
  });

  it('follows a key rotation', async () => {
    expect(await getOutcome(sendClaims({}, nextKey))).toBe('422 INVALID_GOOGLE_TOKEN');

    publishKey(nextKey);

    expect(await getOutcome(sendClaims({}, nextKey))).toBe('200');
    expect(await getOutcome(sendClaims({}, currentKey))).toBe('422 INVALID_GOOGLE_TOKEN');
  });

  it('uses the cached key during an outage, and returns 503 for an unknown key', async () => {
    await sendClaims();

    publishKey(null);

    expect(await getOutcome(sendClaims())).toBe('200');
    expect(await getOutcome(sendClaims({}, nextKey))).toBe('503 GOOGLE_UNAVAILABLE');
  });
});

describe('accounts', () => {
  it('links a verified email to its existing account', async () => {
    const { account } = await signInByEmail(server);
    const request = sendClaims({ email: account.email.toUpperCase(), email_verified: true });

    expect((await openSession(server, request)).account).toEqual(account);
  });

  it.each([false, 'false', undefined])(
    'creates a separate account without the email when email_verified is %j',
    async (isVerified) => {
      const { account: existingAccount } = await signInByEmail(server);
      const request = sendClaims({ email: existingAccount.email, email_verified: isVerified });
      const { account } = await openSession(server, request);

      expect(account.id).not.toBe(existingAccount.id);
      expect(account.email).toBeNull();
    },
  );

  it('finds the account by sub after the Google address changes', async () => {
    const claims = { sub: randomUUID(), email_verified: true };
    const first = await openSession(server, sendClaims({ ...claims, email: generateEmail() }));
    const second = await openSession(server, sendClaims({ ...claims, email: generateEmail() }));

    expect(second.account).toEqual(first.account);
  });

  it("names a new member from the token's name", async () => {
    const { admin } = await createTestWorkspace(server);
    const { code } = (await admin.api.post('/invites').send({}).expect(201)).body;
    const { api } = await openSession(server, sendClaims({ name: 'Sam Lee' }));

    await api.post('/workspaces/join').send({ code }).expect(200);

    expect((await api.get('/me')).body.member.displayName).toBe('Sam Lee');
  });
});
