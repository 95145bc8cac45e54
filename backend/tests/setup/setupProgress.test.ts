import { describe, expect, it } from 'vitest';

import { createTestAsset } from '../support/assets.js';
import { getBody } from '../support/requests.js';
import { createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

function getProgress(admin: TestMember) {
  return getBody(admin, '/setup-progress');
}

async function createSoleAdmin() {
  const { admin, workspaceId } = await createTestWorkspace(server);
  await server.db
    .deleteFrom('members')
    .where('workspaceId', '=', workspaceId)
    .where('id', '<>', admin.id)
    .execute();
  return admin;
}

describe('GET /setup-progress', () => {
  it.each<[string, (admin: TestMember) => Promise<unknown>]>([
    ['hasJobRole', (admin) => admin.api.post('/starter-packs/shop/add')],
    ['hasAsset', (admin) => createTestAsset(admin)],
    ['hasInvite', (admin) => admin.api.post('/invites').send({})],
    ['hasSeries', (admin) => createTestTask(admin, { recurrence: 'daily' })],
  ])('sets only %s when its record exists', async (field, createRecord) => {
    const admin = await createSoleAdmin();
    await createRecord(admin);
    expect(await getProgress(admin)).toEqual({
      hasJobRole: false,
      hasAsset: false,
      hasInvite: false,
      hasSeries: false,
      hasApprovedTask: false,
      [field]: true,
    });
  });

  it('sets hasInvite when another member has joined', async () => {
    const { admin } = await createTestWorkspace(server);
    expect((await getProgress(admin)).hasInvite).toBe(true);
  });

  it('sets hasApprovedTask on approval, not on submission', async () => {
    const { admin, employee } = await createTestWorkspace(server);
    const task = await createTestTask(admin, { assigneeId: employee.id });
    await submitTestTask(employee, task.id);
    expect((await getProgress(admin)).hasApprovedTask).toBe(false);
    await admin.api.post(`/tasks/${task.id}/approve`).send({}).expect(200);
    expect((await getProgress(admin)).hasApprovedTask).toBe(true);
  });
});
