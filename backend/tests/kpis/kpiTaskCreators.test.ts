/** Phones cache a task by its version, so a new creator must increment it. */
import { expect, it } from 'vitest';

import { createTestKpi, listKpiTasks } from '../support/kpis.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

it('increments the version of a KPI task whose assignee gets another manager', async () => {
  const { admin, otherManager, employee } = await createTestKpi(server);

  await admin.api.patch(`/members/${employee.id}`).send({ managerId: otherManager.id }).expect(200);

  expect(await listKpiTasks(employee)).toMatchObject([{ creatorId: otherManager.id, version: 2 }]);
});

it('keeps the version of a KPI task whose creator stays the same', async () => {
  const { admin, manager, employee } = await createTestKpi(server);

  await admin.api.patch(`/members/${manager.id}`).send({ managerId: admin.id }).expect(200);

  expect(await listKpiTasks(employee)).toMatchObject([{ creatorId: manager.id, version: 1 }]);
});
