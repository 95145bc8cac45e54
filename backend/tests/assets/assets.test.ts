import { describe, expect, it } from 'vitest';

import { createTestAsset } from '../support/assets.js';
import { createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { admin, manager, employee } = await createTestWorkspace(server);

describe('assets', () => {
  it('generates a qrCode that links to the asset', async () => {
    const asset = await createTestAsset(admin);
    expect(asset.qrCode).toBe(`stepwell://assets/${asset.id}`);
  });

  it('creates one asset for concurrent requests with one Idempotency-Key', async () => {
    const sendRequest = () =>
      admin.api
        .post('/assets')
        .set('Idempotency-Key', 'van-9')
        .send({ name: 'Van 9', type: 'vehicle' })
        .expect(201);
    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
    expect(second.body).toEqual(first.body);
  });

  it('keeps the qrCode when the asset is renamed', async () => {
    const asset = await createTestAsset(admin);
    const response = await admin.api
      .patch(`/assets/${asset.id}`)
      .send({ name: 'Van 4' })
      .expect(200);
    expect(response.body).toMatchObject({ name: 'Van 4', qrCode: asset.qrCode });
  });

  it('returns 403 when a Manager creates an asset', async () => {
    expect(
      (await manager.api.post('/assets').send({ name: 'Van 3', type: 'vehicle' })).status,
    ).toBe(403);
  });

  it('keeps the tasks of an archived asset', async () => {
    const asset = await createTestAsset(admin);
    const task = await createTestTask(employee, { assetId: asset.id });
    await admin.api.patch(`/assets/${asset.id}`).send({ isArchived: true }).expect(200);
    expect((await employee.api.get(`/tasks?assetId=${asset.id}`)).body.items).toMatchObject([
      { id: task.id },
    ]);
  });

  it("leaves approved tasks out of an asset's unfinished tasks", async () => {
    const { id: assetId } = await createTestAsset(admin);
    const openTask = await createTestTask(employee, { assetId });
    const approvedTask = await createTestTask(employee, { assetId });
    await submitTestTask(employee, approvedTask.id);
    await manager.api.post(`/tasks/${approvedTask.id}/approve`).expect(200);
    const response = await employee.api.get('/tasks').query({ assetId, status: 'unfinished' });
    expect(response.body.items).toMatchObject([{ id: openTask.id }]);
  });

  it('lists a change after updatedAfter even when the clock moved backward', async () => {
    const changedAsset = await createTestAsset(admin);
    const { updatedAt } = await createTestAsset(admin);
    server.clock.advanceTime(-60_000);
    await admin.api.patch(`/assets/${changedAsset.id}`).send({ location: 'Yard' }).expect(200);
    const response = await employee.api.get('/assets').query({ updatedAfter: updatedAt });
    expect(response.body.items).toMatchObject([{ id: changedAsset.id, location: 'Yard' }]);
  });
});
