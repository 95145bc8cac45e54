/** Leaving a workspace and deleting an account. */
import { describe, expect, it } from 'vitest';

import { getBody, getOutcome } from '../support/requests.js';
import { signInByPhone } from '../support/signIn.js';
import { connectTestSocket } from '../support/sockets.js';
import { createTestTask, getTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

describe.each(['/me/membership', '/me'])('DELETE %s', (path) => {
  it('gives unfinished tasks to the direct manager, or else to an Admin', async () => {
    const { admin, manager, employee } = await createTestWorkspace(server);
    const task = await createTestTask(employee, { isPrivate: true });

    await employee.api.delete(path).expect(204);
    expect((await getTestTask(admin, task.id)).assigneeId).toBe(manager.id);

    await manager.api.delete(path).expect(204);
    expect((await getTestTask(admin, task.id)).assigneeId).toBe(admin.id);
  });

  it("closes the member's socket", async () => {
    const { employee } = await createTestWorkspace(server);
    const { socket } = await connectTestSocket(server.url, employee.token);

    await employee.api.delete(path).expect(204);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('refuses the last Admin while other members remain', async () => {
    const { admin } = await createTestWorkspace(server);
    const request = admin.api.delete(path).query({ workspaceName: 'Test Depot' });

    expect(await getOutcome(request)).toBe('409 LAST_ADMIN');
  });

  it('refuses one of two Admins who leave concurrently', async () => {
    const { admin, workspaceId } = await createTestWorkspace(server);
    const secondAdmin = await createTestMember(server, workspaceId, { appRole: 'admin' });
    const outcomes = await Promise.all(
      [admin, secondAdmin].map(({ api }) => getOutcome(api.delete(path))),
    );

    expect(outcomes.sort()).toEqual(['204', '409 LAST_ADMIN']);
  });
});

it('keeps the session of a member who leaves, so that they can accept an invite', async () => {
  const { employee } = await createTestWorkspace(server);
  const { admin, workspaceId } = await createTestWorkspace(server);
  const { code } = (await admin.api.post('/invites').send({})).body;

  await employee.api.delete('/me/membership').expect(204);
  await employee.api.post('/workspaces/join').send({ code }).expect(200);

  expect((await getBody(employee, '/me')).workspace.id).toBe(workspaceId);
});

describe('a deleted account', () => {
  it('loses its sessions, and its number signs in to a new account', async () => {
    const { api, account } = await signInByPhone(server);
    const otherSession = await signInByPhone(server, account.phone);

    await api.delete('/me').expect(204);

    expect(await getOutcome(otherSession.api.get('/me'))).toBe('401 UNAUTHENTICATED');
    expect((await signInByPhone(server, account.phone)).account.id).not.toBe(account.id);
  });

  it('leaves its past work under "Former member"', async () => {
    const { manager, employee } = await createTestWorkspace(server);
    const task = await createTestTask(manager, { assigneeId: employee.id });
    await submitTestTask(employee, task.id);

    await employee.api.delete('/me').expect(204);

    expect((await getTestTask(manager, task.id)).assigneeId).toBe(employee.id);
    expect((await getBody(manager, '/members')).items).toContainEqual(
      expect.objectContaining({ id: employee.id, displayName: 'Former member', active: false }),
    );
  });
});
