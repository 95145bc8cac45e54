/** Sends common requests and reads their responses. */
import type { Response } from 'supertest';

import type { TestMember } from './workspaces.js';

export async function getBody(member: TestMember, path: string) {
  return (await member.api.get(path).expect(200)).body;
}

export async function createRecord(member: TestMember, path: string, body: object) {
  return (await member.api.post(path).send(body).expect(201)).body;
}

/** For example `429 SIGN_IN_COOLDOWN`, or `200` for a success. */
export async function getOutcome(request: PromiseLike<Response>) {
  const { status, body } = await request;
  return body.error ? `${status} ${body.error.code}` : String(status);
}
