/** The value that an approval writes, its percent and band, and its correction. */
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestKpi, listKpiTasks, runKpiJob, submitKpiValue } from '../support/kpis.js';
import { listTestEvents } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('approving a KPI task', () => {
  it.each([
    ['higher', 50, 40, 80, 'amber'],
    ['higher', 100, 99.6, 99, 'amber'],
    ['higher', 100, 69.99, 69, 'red'],
    ['higher', 0.1, 0.07, 70, 'amber'],
    ['higher', 50, 50, 100, 'green'],
    ['higher', 50, -5, 0, 'red'],
    ['lower', 4, 5, 80, 'amber'],
    ['lower', 0, 0, 0, 'green'],
    ['lower', 0, 1, 0, 'red'],
  ])(
    'with direction %s, target %d and value %d gives %d percent and %s',
    async (direction, target, value, percent, band) => {
      const { approveValue, getCard } = await createTestKpi(server, { direction, target });
      await approveValue(value);
      expect((await getCard()).current.result).toEqual({
        value,
        target,
        percent,
        band,
        isCorrected: false,
      });
    },
  );

  it('uses the target of its period after the target has changed', async () => {
    const { manager, employee, updateKpi, approveValue, getCard } = await createTestKpi(server);
    const mondayTaskId = await submitKpiValue(employee, 40);
    await runKpiJob(server, '2027-03-02T08:00:00Z');
    await updateKpi({ target: 80 }).expect(200);
    await manager.api.post(`/tasks/${mondayTaskId}/approve`).expect(200);
    await approveValue(40);

    expect((await getCard()).points.slice(-2)).toMatchObject([
      { result: { percent: 80 } },
      { result: { percent: 50 } },
    ]);
  });

  it('writes the value after sourceItemLabel has been renamed', async () => {
    const { updateKpi, approveValue, getCard } = await createTestKpi(server);
    await updateKpi({ sourceItemLabel: 'Pallet count' }).expect(200);
    await approveValue(40);
    expect((await getCard()).current.result.value).toBe(40);
  });

  it('writes no value for a task that was not done', async () => {
    const { manager, employee, getCard } = await createTestKpi(server);
    const [task] = await listKpiTasks(employee);
    await employee.api.post(`/tasks/${task.id}/not-done`).send({ reason: 'Off sick' }).expect(200);
    await manager.api.post(`/tasks/${task.id}/approve`).expect(200);
    expect((await getCard()).current).toMatchObject({ status: 'not_done', result: null });
  });
});

describe('PUT /tasks/:id/kpi-value', () => {
  const correction = { value: 55, reason: 'Recount' };

  it('replaces the value and keeps the original in the history', async () => {
    const { manager, approveValue } = await createTestKpi(server);
    const taskId = await approveValue(40);
    const { body } = await manager.api
      .put(`/tasks/${taskId}/kpi-value`)
      .send(correction)
      .expect(200);

    expect(body.result).toMatchObject({ value: 55, percent: 110, isCorrected: true });
    expect((await listTestEvents(manager, taskId))[0]).toMatchObject({
      type: 'kpi_value_corrected',
      note: 'Recount',
      changes: [{ oldValue: 40, newValue: 55 }],
    });
  });

  it('gives the percent of integer division for any value in hundredths', async () => {
    const targetHundredths = 115;
    const { manager, approveValue } = await createTestKpi(server, {
      target: targetHundredths / 100,
    });
    const path = `/tasks/${await approveValue(1)}/kpi-value`;
    // Multiples of 23 give a whole percent, which floating-point division can round down too far.
    const hundredthsArbitrary = fc.oneof(
      fc.nat(1e6),
      fc.nat(1e3).map((factor) => factor * 23),
    );

    const property = fc.asyncProperty(hundredthsArbitrary, async (hundredths) => {
      const { body } = await manager.api
        .put(path)
        .send({ ...correction, value: hundredths / 100 })
        .expect(200);
      expect(body.result.percent).toBe(Number(BigInt(hundredths * 100) / BigInt(targetHundredths)));
    });
    await fc.assert(property, { seed: 20270301, numRuns: 40 });
  });

  it("returns 422 without a reason, or outside the source item's range", async () => {
    const { manager, approveValue } = await createTestKpi(server, {
      checklistItems: [{ label: 'Pallets moved', kind: 'number', required: true, max: 100 }],
    });
    const path = `/tasks/${await approveValue(40)}/kpi-value`;
    await manager.api
      .put(path)
      .send({ ...correction, reason: ' ' })
      .expect(422);
    await manager.api
      .put(path)
      .send({ ...correction, value: 140 })
      .expect(422);
  });

  it('returns 404 before the approval', async () => {
    const { manager, employee } = await createTestKpi(server);
    await manager.api
      .put(`/tasks/${await submitKpiValue(employee, 40)}/kpi-value`)
      .send(correction)
      .expect(404);
  });

  it('refuses the member even as a Manager, and a Manager of another team', async () => {
    const { admin, employee, otherManager, approveValue } = await createTestKpi(server);
    const path = `/tasks/${await approveValue(40)}/kpi-value`;
    await admin.api.patch(`/members/${employee.id}`).send({ appRole: 'manager' }).expect(200);
    await employee.api.put(path).send(correction).expect(403);
    await otherManager.api.put(path).send(correction).expect(404);
  });
});
