/** Creating, editing and listing KPIs. */
import { describe, expect, it } from 'vitest';

import { createTestKpi } from '../support/kpis.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const SOURCE_ITEM = { label: 'Pallets moved', kind: 'number', required: true };

describe('/kpis', () => {
  it('defaults to one required number item named after the KPI', async () => {
    const { kpi } = await createTestKpi(server, { unit: 'pallets' });
    expect(kpi).toMatchObject({
      direction: 'higher',
      graceHours: 0,
      checklistItems: [{ ...SOURCE_ITEM, unit: 'pallets' }],
    });
  });

  it.each([
    ['target 0 with direction higher', { target: 0 }],
    ['a negative target', { target: -1, direction: 'lower' }],
    ['a checklist without the source item', { checklistItems: [] }],
    ['an optional source item', { checklistItems: [{ ...SOURCE_ITEM, required: false }] }],
    ['two items with the source label', { checklistItems: [SOURCE_ITEM, SOURCE_ITEM] }],
  ])('returns 422 for %s', async (_caseName, input) => {
    const { updateKpi } = await createTestKpi(server);
    await updateKpi(input).expect(422);
  });

  it('returns 422 for a job role of another workspace', async () => {
    const { updateKpi } = await createTestKpi(server);
    await updateKpi({ jobRoleId: (await createTestKpi(server)).jobRole.id }).expect(422);
  });

  it('changes period only while the KPI has no tasks', async () => {
    const { admin, updateKpi } = await createTestKpi(server);
    await updateKpi({ period: 'weekly' }).expect(409);

    const { body: emptyRole } = await admin.api
      .post('/job-roles')
      .send({ name: 'Packer' })
      .expect(201);
    await updateKpi({ jobRoleId: emptyRole.id }).expect(200);
    await updateKpi({ period: 'weekly' }).expect(200);
  });

  it('returns 403 when a Manager edits a KPI', async () => {
    const { kpi, manager } = await createTestKpi(server);
    await manager.api.patch(`/kpis/${kpi.id}`).send({ target: 1 }).expect(403);
  });

  it('pages by name', async () => {
    const { admin, employee, kpi } = await createTestKpi(server);
    await admin.api
      .post('/kpis')
      .send({ ...kpi, name: 'Accidents' })
      .expect(201);

    const { body: firstPage } = await employee.api.get('/kpis?limit=1').expect(200);
    const { body: lastPage } = await employee.api
      .get('/kpis')
      .query({ cursor: firstPage.nextCursor })
      .expect(200);
    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { name: 'Accidents' },
      { id: kpi.id },
    ]);
  });
});
