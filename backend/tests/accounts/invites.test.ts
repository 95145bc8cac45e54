/** Creating, listing, revoking and redeeming invites. */
import { millisecondsInWeek } from 'date-fns/constants';
import { expect, it } from 'vitest';

import { createTestJobRole } from '../support/content.js';
import { getBody, getOutcome } from '../support/requests.js';
import { signInByEmail, signInByPhone } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function createInviteCode(admin: TestMember, fields: object = {}): Promise<string> {
  return (await admin.api.post('/invites').send(fields).expect(201)).body.code;
}

async function joinWithNewAccount(code: string, displayName?: string) {
  const { api } = await signInByPhone(server);
  const outcome = await getOutcome(api.post('/workspaces/join').send({ code, displayName }));
  return { outcome, member: (await api.get('/me')).body.member };
}

it("gives the new member the invite's name, app role, job role and manager", async () => {
  const { admin, manager, workspaceId } = await createTestWorkspace(server);
  const jobRoleId = (await createTestJobRole(admin)).id;
  const fields = { displayName: 'Nia', appRole: 'manager', jobRoleId, managerId: manager.id };

  const { member } = await joinWithNewAccount(await createInviteCode(admin, fields), ' ');

  expect(member).toMatchObject({ ...fields, workspaceId });
  expect((await getBody(manager, '/members')).items).toContainEqual(
    expect.objectContaining({ id: member.id, isInMyTeam: true }),
  );
});

it("prefers a typed name to the invite's", async () => {
  const { admin } = await createTestWorkspace(server);
  const code = await createInviteCode(admin, { displayName: 'Nia' });

  expect((await joinWithNewAccount(code, 'Nia Jones')).member.displayName).toBe('Nia Jones');
});

it.each([
  ['sam.lee', () => signInByEmail(server, 'sam.lee@example.com')],
  ['Member 0142', () => signInByPhone(server, '+12025550142')],
])('derives the default name %s from the identifier', async (expectedName, createAccount) => {
  const code = await createInviteCode((await createTestWorkspace(server)).admin);
  const { api } = await createAccount();
  await api.post('/workspaces/join').send({ code }).expect(200);

  expect((await api.get('/me')).body.member.displayName).toBe(expectedName);
});

it('accepts a code in lower case with spaces and a dash', async () => {
  const code = await createInviteCode((await createTestWorkspace(server)).admin);
  const typedCode = ` ${code.slice(0, 4)} – ${code.slice(4)} `.toLowerCase();

  expect(code).toMatch(/^[^0O1IL]{8}$/);
  expect((await joinWithNewAccount(typedCode)).outcome).toBe('200');
});

it('admits one of two accounts that redeem a code concurrently', async () => {
  const code = await createInviteCode((await createTestWorkspace(server)).admin);
  const sessions = [await signInByPhone(server), await signInByPhone(server)];
  const outcomes = await Promise.all(
    sessions.map(({ api }) => getOutcome(api.post('/workspaces/join').send({ code }))),
  );

  expect(outcomes.sort()).toEqual(['200', '422 INVALID_INVITE']);
});

it.each([
  [millisecondsInWeek - 1, '200'],
  [millisecondsInWeek, '422 INVALID_INVITE'],
])('answers a code that is %i ms old with %s', async (elapsedMs, expectedOutcome) => {
  const code = await createInviteCode((await createTestWorkspace(server)).admin);
  server.clock.advanceTime(elapsedMs);

  expect((await joinWithNewAccount(code)).outcome).toBe(expectedOutcome);
});

it('leaves a code unused when an active member redeems it', async () => {
  const code = await createInviteCode((await createTestWorkspace(server)).admin);
  const { employee } = await createTestWorkspace(server);
  const request = employee.api.post('/workspaces/join').send({ code });

  expect(await getOutcome(request)).toBe('409 ALREADY_MEMBER');
  expect((await joinWithNewAccount(code)).outcome).toBe('200');
});

it('lets only an Admin of the workspace revoke a code', async () => {
  const { admin, manager } = await createTestWorkspace(server);
  const code = await createInviteCode(admin);
  await manager.api.delete(`/invites/${code}`).expect(403);
  await (await createTestWorkspace(server)).admin.api.delete(`/invites/${code}`).expect(404);

  await admin.api.delete(`/invites/${code}`).expect(204);

  expect((await joinWithNewAccount(code)).outcome).toBe('422 INVALID_INVITE');
});

it('revokes the Admin invites of a demoted Admin, and keeps their other invites', async () => {
  const { admin, workspaceId } = await createTestWorkspace(server);
  const secondAdmin = await createTestMember(server, workspaceId, { appRole: 'admin' });
  const adminCode = await createInviteCode(secondAdmin, { appRole: 'admin' });
  const employeeCode = await createInviteCode(secondAdmin);

  await admin.api.patch(`/members/${secondAdmin.id}`).send({ appRole: 'manager' }).expect(200);

  expect((await joinWithNewAccount(adminCode)).outcome).toBe('422 INVALID_INVITE');
  expect((await joinWithNewAccount(employeeCode)).outcome).toBe('200');
});

it('revokes every invite of a removed Admin', async () => {
  const { admin, workspaceId } = await createTestWorkspace(server);
  const secondAdmin = await createTestMember(server, workspaceId, { appRole: 'admin' });
  const code = await createInviteCode(secondAdmin);

  await admin.api.delete(`/members/${secondAdmin.id}`).expect(204);

  expect((await joinWithNewAccount(code)).outcome).toBe('422 INVALID_INVITE');
});

it("replaces an invite's removed manager with the successor", async () => {
  const { admin, manager } = await createTestWorkspace(server);
  const code = await createInviteCode(admin, { managerId: manager.id });

  await admin.api.delete(`/members/${manager.id}`).expect(204);

  expect((await joinWithNewAccount(code)).member.managerId).toBe(admin.id);
});

it('refuses an employee as the manager, and a job role of another workspace', async () => {
  const { admin, employee } = await createTestWorkspace(server);
  const jobRoleId = (await createTestJobRole((await createTestWorkspace(server)).admin)).id;
  const sendInvite = (input: object) => getOutcome(admin.api.post('/invites').send(input));

  expect(await sendInvite({ managerId: employee.id })).toBe('422 INVALID_MANAGER');
  expect(await sendInvite({ jobRoleId })).toBe('422 INVALID_REFERENCE');
});

it('pages through the usable invites, newest first', async () => {
  const { admin } = await createTestWorkspace(server);
  await createInviteCode(admin);
  server.clock.advanceTime(millisecondsInWeek);
  const olderCode = await createInviteCode(admin);
  await joinWithNewAccount(await createInviteCode(admin));
  server.clock.advanceTime(1000);
  const newerCode = await createInviteCode(admin);

  const firstPage = await getBody(admin, '/invites?limit=1');
  const secondPage = await getBody(admin, `/invites?limit=1&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ code: newerCode }]);
  expect(secondPage).toMatchObject({ items: [{ code: olderCode }], nextCursor: null });
});
