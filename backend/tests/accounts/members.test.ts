/** The member directory, and changes of app role and manager. */
import { describe, expect, it } from 'vitest';

import type { Member } from '../../src/schemas/members.js';
import { createTestKpi, submitKpiValue } from '../support/kpis.js';
import { listUnreadTypes } from '../support/notifications.js';
import { getBody, getOutcome } from '../support/requests.js';
import { generateEmail } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

function updateMember(caller: TestMember, member: TestMember, input: object) {
  return getOutcome(caller.api.patch(`/members/${member.id}`).send(input));
}

async function findDirectoryEntry(viewer: TestMember, member: TestMember) {
  const members: Member[] = (await getBody(viewer, '/members')).items;
  return members.find(({ id }) => id === member.id);
}

it('shows phone and email only to the member and their managers', async () => {
  const { admin, manager, otherManager, employee, colleague } = await createTestWorkspace(server);
  const contact = { phone: '+442079460123', email: generateEmail() };
  await server.db
    .updateTable('accounts')
    .set(contact)
    .where('id', '=', employee.accountId)
    .execute();

  for (const viewer of [employee, manager, admin]) {
    expect(await findDirectoryEntry(viewer, employee)).toMatchObject({
      ...contact,
      formattedPhone: '+44 20 7946 0123',
    });
  }
  for (const viewer of [colleague, otherManager]) {
    expect(await findDirectoryEntry(viewer, employee)).toMatchObject({
      phone: null,
      formattedPhone: null,
      email: null,
    });
  }
});

it("refuses an edit by a Manager or by another workspace's Admin", async () => {
  const { manager, employee } = await createTestWorkspace(server);
  const { admin: foreignAdmin } = await createTestWorkspace(server);

  expect(await updateMember(manager, employee, { appRole: 'admin' })).toBe('403 FORBIDDEN');
  expect(await updateMember(foreignAdmin, employee, { appRole: 'admin' })).toBe('404 NOT_FOUND');
});

describe('managerId', () => {
  it("moves the member's reports into and out of the new manager's team", async () => {
    const { admin, manager, otherManager, employee } = await createTestWorkspace(server);

    await updateMember(admin, manager, { managerId: otherManager.id });
    expect(await findDirectoryEntry(otherManager, employee)).toMatchObject({ isInMyTeam: true });

    await updateMember(admin, manager, { managerId: null });
    expect(await findDirectoryEntry(otherManager, employee)).toMatchObject({ isInMyTeam: false });
  });

  it("notifies the new manager of the current period's KPI submission", async () => {
    const { admin, otherManager, employee } = await createTestKpi(server);

    await updateMember(admin, employee, { managerId: otherManager.id });
    await submitKpiValue(employee, 40);

    expect(await listUnreadTypes(otherManager)).toEqual(['approval']);
  });

  it('refuses a cycle of one, two or three members', async () => {
    const { admin, manager, otherManager } = await createTestWorkspace(server);
    await updateMember(admin, manager, { managerId: admin.id });
    await updateMember(admin, otherManager, { managerId: manager.id });

    for (const { id } of [admin, manager, otherManager]) {
      expect(await updateMember(admin, admin, { managerId: id })).toBe('422 MANAGER_CYCLE');
    }
  });

  it('refuses one of two concurrent changes that form a cycle', async () => {
    const { admin, manager, otherManager } = await createTestWorkspace(server);
    const outcomes = await Promise.all([
      updateMember(admin, manager, { managerId: otherManager.id }),
      updateMember(admin, otherManager, { managerId: manager.id }),
    ]);

    expect(outcomes.sort()).toEqual(['200', '422 MANAGER_CYCLE']);
  });

  it("refuses an employee, a removed Manager and another workspace's Manager", async () => {
    const { admin, otherManager, employee, colleague } = await createTestWorkspace(server);
    await admin.api.delete(`/members/${otherManager.id}`).expect(204);

    for (const { id } of [colleague, otherManager, (await createTestWorkspace(server)).manager]) {
      expect(await updateMember(admin, employee, { managerId: id })).toBe('422 INVALID_MANAGER');
    }
  });
});

describe('appRole', () => {
  it("applies to the member's next request", async () => {
    const { admin, employee } = await createTestWorkspace(server);

    await updateMember(admin, employee, { appRole: 'admin' });
    expect(await getOutcome(employee.api.get('/invites'))).toBe('200');

    await updateMember(admin, employee, { appRole: 'employee' });
    expect(await getOutcome(employee.api.get('/invites'))).toBe('403 FORBIDDEN');
  });

  it("moves a demoted Manager's reports up one level", async () => {
    const { admin, manager, otherManager, employee } = await createTestWorkspace(server);

    await updateMember(admin, manager, { appRole: 'employee', managerId: otherManager.id });

    expect(await findDirectoryEntry(manager, employee)).toMatchObject({
      managerId: otherManager.id,
      isInMyTeam: false,
    });
  });

  it('refuses to demote the last Admin', async () => {
    const { admin } = await createTestWorkspace(server);

    expect(await updateMember(admin, admin, { appRole: 'manager' })).toBe('409 LAST_ADMIN');
  });

  it('keeps one Admin when two demote each other concurrently', async () => {
    const { admin, workspaceId } = await createTestWorkspace(server);
    const secondAdmin = await createTestMember(server, workspaceId, { appRole: 'admin' });
    const outcomes = await Promise.all([
      updateMember(admin, secondAdmin, { appRole: 'employee' }),
      updateMember(secondAdmin, admin, { appRole: 'employee' }),
    ]);

    expect(outcomes.sort()).toEqual(['200', '403 FORBIDDEN']);
  });
});
