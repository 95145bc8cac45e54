/** Invites that report to a manager who has not joined yet. */
import { expect, it } from 'vitest';

import type { Invite } from '../../src/schemas/members.js';
import { uploadCsv } from '../support/imports.js';
import { getBody } from '../support/requests.js';
import { signInByPhone } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

async function importStaff(rows = 'Ann,,Max\nMax,Manager,') {
  const workspace = await createTestWorkspace(server);
  const { admin } = workspace;
  await uploadCsv(admin, 'invites', `Name,App role,Manager\n${rows}`).expect(200);

  async function getInvite(name: string): Promise<Invite> {
    const { items } = await getBody(admin, '/invites');
    return items.find((invite: Invite) => invite.displayName === name);
  }

  async function joinAs(name: string, displayName?: string) {
    const { api } = await signInByPhone(server);
    const { code } = await getInvite(name);
    await api.post('/workspaces/join').send({ code, displayName }).expect(200);
    return { code, id: (await api.get('/me')).body.member.id };
  }

  return { ...workspace, getInvite, joinAs };
}

async function getManagerChainIds(member: { id: string }) {
  const { managerChainIds } = await server.db
    .selectFrom('members')
    .select('managerChainIds')
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return managerChainIds;
}

it('assigns a manager who joined before their report', async () => {
  const { joinAs } = await importStaff();
  const manager = await joinAs('Max');

  expect(await getManagerChainIds(await joinAs('Ann'))).toEqual([manager.id]);
});

it('assigns managers who join after their reports', async () => {
  const { joinAs } = await importStaff('Ann,,Max\nMax,Manager,Zoe\nZoe,Manager,Zoe');
  const [employee, manager, director] = [
    await joinAs('Ann'),
    await joinAs('Max'),
    await joinAs('Zoe'),
  ];

  expect(await getManagerChainIds(employee)).toEqual([manager.id, director.id]);
});

it('keeps a manager that was set before the invited one joined', async () => {
  const { admin, manager, joinAs } = await importStaff();
  const employee = await joinAs('Ann');
  await admin.api.patch(`/members/${employee.id}`).send({ managerId: manager.id }).expect(200);
  await joinAs('Max');

  expect(await getManagerChainIds(employee)).toEqual([manager.id]);
});

it('creates no cycle from two invites that name each other', async () => {
  const { joinAs } = await importStaff('Max,Manager,Zoe\nZoe,Manager,Max');
  const [firstManager, secondManager] = [await joinAs('Max'), await joinAs('Zoe')];

  expect(await getManagerChainIds(firstManager)).toEqual([]);
  expect(await getManagerChainIds(secondManager)).toEqual([firstManager.id]);
});

it("keeps an invite whose manager's invite is revoked", async () => {
  const { admin, getInvite } = await importStaff();
  await admin.api.delete(`/invites/${(await getInvite('Max')).code}`).expect(204);

  expect(await getInvite('Ann')).toMatchObject({ managerId: null, managerInviteCode: null });
});

it('resolves a manager from an earlier import', async () => {
  const { admin, getInvite } = await importStaff();
  await uploadCsv(admin, 'invites', 'Name,Manager\nBo,Max').expect(200);

  expect((await getInvite('Bo')).managerInviteCode).toBe((await getInvite('Max')).code);
});

it('resolves a manager who joined under another name', async () => {
  const { admin, getInvite, joinAs } = await importStaff();
  const manager = await joinAs('Max', 'Maximilian');
  await uploadCsv(admin, 'invites', 'Name,Manager\nBo,Max').expect(200);

  expect((await getInvite('Bo')).managerId).toBe(manager.id);
});

it('exports the name of an invited manager', async () => {
  const { admin } = await importStaff();

  expect((await admin.api.get('/invites/csv')).text).toMatch(/Ann,[\w-]+,Employee,,Max,/);
});

it('lists no Employee invite when scope is managers', async () => {
  const { admin } = await importStaff();

  expect((await getBody(admin, '/invites?scope=managers')).items).toMatchObject([
    { displayName: 'Max' },
  ]);
});

it('resolves a used managerInviteCode to its member', async () => {
  const { admin, joinAs } = await importStaff();
  const { code, id } = await joinAs('Max');
  const { body } = await admin.api.post('/invites').send({ managerInviteCode: code });

  expect(body).toMatchObject({ managerId: id, managerInviteCode: null });
});

it('refuses the managerInviteCode of an Employee or of another workspace', async () => {
  const [{ admin, getInvite }, otherWorkspace] = [await importStaff(), await importStaff()];

  for (const { code } of [await getInvite('Ann'), await otherWorkspace.getInvite('Max')]) {
    const { body } = await admin.api.post('/invites').send({ managerInviteCode: code });
    expect(body.error.code).toBe('INVALID_MANAGER');
  }
});
