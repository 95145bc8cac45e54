/** When KPI tasks are created, and for whom. */
import { describe, expect, it } from 'vitest';

import { createTestKpi, listKpiTasks, runKpiJob, submitKpiValue } from '../support/kpis.js';
import { getBody } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';
import type { TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function listPeriodDates(member: TestMember) {
  return (await listKpiTasks(member)).map((task: { periodStart: string }) =>
    task.periodStart.slice(5),
  );
}

describe('a KPI task', () => {
  it('is created with the KPI, private and due at the end of the period', async () => {
    const { kpi, manager, employee } = await createTestKpi(server, { period: 'weekly' });
    expect(await listKpiTasks(employee)).toMatchObject([
      { kpiId: kpi.id, isPrivate: true, creatorId: manager.id, dueAt: '2027-03-07T23:59:59.999Z' },
    ]);
    expect(await listKpiTasks(manager)).toEqual([]);
  });

  it('is due graceHours after its period', async () => {
    const { employee } = await createTestKpi(server, { graceHours: 7 });
    expect(await listKpiTasks(employee)).toMatchObject([{ dueAt: '2027-03-02T06:59:59.999Z' }]);
  });

  it('is created at 00:00 in a half-hour time zone', async () => {
    const { employee } = await createTestKpi(server, {}, 'Asia/Kolkata');
    await runKpiJob(server, '2027-03-01T18:29:59Z');
    expect(await listPeriodDates(employee)).toEqual(['03-01']);
    await runKpiJob(server, '2027-03-01T18:30:00Z');
    expect(await listPeriodDates(employee)).toEqual(['03-02', '03-01']);
  });

  it('is created once for each day of a three-day outage by two workers', async () => {
    const { employee } = await createTestKpi(server);
    await Promise.all([
      runKpiJob(server, '2027-03-04T12:00:00Z'),
      runKpiJob(server, '2027-03-04T12:00:00Z'),
    ]);

    expect(await listPeriodDates(employee)).toEqual(['03-04', '03-03', '03-02', '03-01']);
    expect((await getBody(employee, '/notifications')).items).toHaveLength(4);
  });

  it('is not created for a day outside workingDays', async () => {
    const { admin, employee } = await createTestKpi(server);
    await admin.api
      .patch('/workspace')
      .send({ workingDays: [1, 3] })
      .expect(200);
    await runKpiJob(server, '2027-03-04T00:00:00Z');
    expect(await listPeriodDates(employee)).toEqual(['03-03', '03-01']);
  });

  it('is created when a member gets the job role, by an Admin if they have no manager', async () => {
    const { admin, otherManager, jobRole } = await createTestKpi(server);
    await admin.api
      .patch(`/members/${otherManager.id}`)
      .send({ jobRoleId: jobRole.id })
      .expect(200);
    expect(await listKpiTasks(otherManager)).toMatchObject([{ creatorId: admin.id }]);
  });

  it('is removed when its member loses the job role, unless it has been worked on', async () => {
    const { admin, employee, colleague } = await createTestKpi(server);
    await submitKpiValue(colleague, 40);
    for (const { id } of [employee, colleague]) {
      await admin.api.patch(`/members/${id}`).send({ jobRoleId: null }).expect(200);
    }
    expect(await listKpiTasks(employee)).toEqual([]);
    expect(await listKpiTasks(colleague)).toMatchObject([
      { status: 'submitted', recurrence: 'none' },
    ]);
  });

  it('is not created again after its deletion', async () => {
    const { admin, employee, jobRole } = await createTestKpi(server);
    const [task] = await listKpiTasks(employee);
    await admin.api.delete(`/tasks/${task.id}`).expect(204);

    for (const jobRoleId of [null, jobRole.id]) {
      await admin.api.patch(`/members/${employee.id}`).send({ jobRoleId }).expect(200);
    }
    await runKpiJob(server, '2027-03-02T00:00:00Z');
    expect(await listPeriodDates(employee)).toEqual(['03-02']);
  });

  it('is not created for the periods in which the KPI was archived', async () => {
    const { employee, updateKpi } = await createTestKpi(server);
    await updateKpi({ isArchived: true }).expect(200);
    await runKpiJob(server, '2027-03-04T00:00:00Z');
    expect(await listPeriodDates(employee)).toEqual([]);

    await updateKpi({ isArchived: false }).expect(200);
    await runKpiJob(server, '2027-03-05T00:00:00Z');
    expect(await listPeriodDates(employee)).toEqual(['03-05', '03-04']);
  });

  it('repeats again when its KPI is restored, if its member still has the job role', async () => {
    const { admin, employee, colleague, updateKpi } = await createTestKpi(server);
    for (const member of [employee, colleague]) await submitKpiValue(member, 40);
    await updateKpi({ isArchived: true }).expect(200);
    await admin.api.patch(`/members/${colleague.id}`).send({ jobRoleId: null }).expect(200);
    await updateKpi({ isArchived: false }).expect(200);

    expect(await listKpiTasks(employee)).toMatchObject([{ recurrence: 'daily' }]);
    expect(await listKpiTasks(colleague)).toMatchObject([{ recurrence: 'none' }]);
  });

  it('returns 403 for a change of recurrence', async () => {
    const { admin, employee } = await createTestKpi(server);
    const [task] = await listKpiTasks(employee);
    await admin.api.patch(`/tasks/${task.id}`).send({ recurrence: 'weekly' }).expect(403);
  });
});

describe('a change of manager', () => {
  it('increments the version of a KPI task whose assignee gets another manager', async () => {
    const { admin, otherManager, employee } = await createTestKpi(server);

    await admin.api
      .patch(`/members/${employee.id}`)
      .send({ managerId: otherManager.id })
      .expect(200);

    expect(await listKpiTasks(employee)).toMatchObject([
      { creatorId: otherManager.id, version: 2 },
    ]);
  });

  it('keeps the version of a KPI task whose creator stays the same', async () => {
    const { admin, manager, employee } = await createTestKpi(server);

    await admin.api.patch(`/members/${manager.id}`).send({ managerId: admin.id }).expect(200);

    expect(await listKpiTasks(employee)).toMatchObject([{ creatorId: manager.id, version: 1 }]);
  });
});
