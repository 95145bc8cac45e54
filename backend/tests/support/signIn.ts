/** Signs in over the API, with the codes and links that the fake senders recorded. */
import { randomUUID } from 'node:crypto';

import type { Response } from 'supertest';

import type { TestServer } from './testServer.js';

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+447700900${String(phoneCount).padStart(3, '0')}`;
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function openSession(server: TestServer, signInRequest: PromiseLike<Response>) {
  const token: string = (await signInRequest).body.token;
  const api = server.createClient(token);
  return { token, api, account: (await api.get('/me').expect(200)).body.account };
}

export async function requestPhoneCode(server: TestServer, phone: string, region?: string) {
  await server.createClient().post('/auth/phone/start').send({ phone, region }).expect(200);
  return String(server.fakes.smsMessages.at(-1)?.text.slice(-6));
}

export async function signInByPhone(server: TestServer, phone = generatePhone(), region?: string) {
  const input = { phone, region, code: await requestPhoneCode(server, phone, region) };
  return openSession(server, server.createClient().post('/auth/phone/verify').send(input));
}

export function getLatestLinkToken(server: TestServer) {
  return new URL(String(server.fakes.emailLinks.at(-1)?.link)).searchParams.get('token');
}

export async function signInByEmail(server: TestServer, email = generateEmail()) {
  const client = server.createClient();
  await client.post('/auth/email/start').send({ email }).expect(204);
  const token = getLatestLinkToken(server);
  return openSession(server, client.post('/auth/email/verify').send({ token }));
}
