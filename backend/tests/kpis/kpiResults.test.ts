/** The dashboard and team performance. */
import { describe, expect, it } from 'vitest';

import { markOverdueTasks } from '../../src/services/tasks/markOverdueTasks.js';
import { createTestKpi, runKpiJob, submitKpiValue } from '../support/kpis.js';
import { getBody } from '../support/requests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('GET /kpi-dashboard', () => {
  it('opens on the latest value, and leaves periods without one empty', async () => {
    const { employee, approveValue, getCard } = await createTestKpi(server);
    await approveValue(40);
    await runKpiJob(server, '2027-03-03T08:00:00Z');
    await submitKpiValue(employee, 45);

    const { current, points } = await getCard();
    expect(current).toMatchObject({ periodStart: '2027-03-01', result: { value: 40 } });
    expect(points).toHaveLength(12);
    expect(points.slice(-2)).toMatchObject([
      { periodStart: '2027-03-02', status: 'no_report', result: null },
      { periodStart: '2027-03-03', status: 'awaiting_review', result: null },
    ]);
  });

  it('ends on the period that contains date', async () => {
    const { getCard } = await createTestKpi(server, { period: 'monthly' });
    const { current, points } = await getCard({ date: '2027-02-17' });
    expect([points[0].periodStart, current.periodStart]).toEqual(['2026-03-01', '2027-02-01']);
  });

  it('charts 12 working days', async () => {
    const { admin, getCard } = await createTestKpi(server);
    await admin.api
      .patch('/workspace')
      .send({ workingDays: [1, 2, 3, 4, 5] })
      .expect(200);
    const { points } = await getCard();
    expect([points.length, points[0].periodStart]).toEqual([12, '2027-02-12']);
  });

  it('shows an archived KPI only for the dates of its values', async () => {
    const { approveValue, updateKpi, getCard } = await createTestKpi(server);
    await approveValue(40);
    await updateKpi({ isArchived: true }).expect(200);
    expect(await getCard()).toBeUndefined();
    expect((await getCard({ date: '2027-03-01' })).current.result.value).toBe(40);
  });

  it('returns 404 to anyone but the member and their managers', async () => {
    const { admin, manager, otherManager, employee, colleague } = await createTestKpi(server);
    const path = `/kpi-dashboard?memberId=${employee.id}`;
    for (const { api } of [admin, manager, employee]) await api.get(path).expect(200);
    for (const { api } of [otherManager, colleague]) await api.get(path).expect(404);
  });
});

describe('GET /team-performance', () => {
  it('lists the team members who have KPIs, each with their latest state', async () => {
    const { manager, employee, colleague, approveValue } = await createTestKpi(server);
    await approveValue(40);
    await submitKpiValue(colleague, 10);
    await runKpiJob(server, '2027-03-02T08:00:00Z');

    const { body } = await manager.api.get('/team-performance').expect(200);
    expect(body.members).toMatchObject([
      { id: colleague.id, cells: [{ periodStart: '2027-03-01', status: 'awaiting_review' }] },
      { id: employee.id, cells: [{ result: { percent: 80, band: 'amber' } }] },
    ]);
  });

  it('counts overdue tasks, submitted tasks and the on-time rate', async () => {
    const { manager, employee } = await createTestKpi(server);
    await submitKpiValue(employee, 40);
    await runKpiJob(server, '2027-03-02T08:00:00Z');
    await markOverdueTasks(server.dependencies);

    const { body } = await manager.api.get('/team-performance').expect(200);
    expect(body.stats).toEqual({ overdueCount: 1, awaitingReviewCount: 1, onTimePercent: 50 });
  });

  it('filters by jobRoleId and date', async () => {
    const { admin, colleague, employee, jobRole, kpi, approveValue } = await createTestKpi(server);
    const { body: otherRole } = await admin.api
      .post('/job-roles')
      .send({ name: 'Packer' })
      .expect(201);
    await admin.api
      .post('/kpis')
      .send({ ...kpi, jobRoleId: otherRole.id })
      .expect(201);
    await admin.api.patch(`/members/${colleague.id}`).send({ jobRoleId: otherRole.id }).expect(200);
    await approveValue(40);

    const { body } = await admin.api
      .get('/team-performance')
      .query({ jobRoleId: jobRole.id, date: '2027-02-28' })
      .expect(200);
    expect(body).toMatchObject({
      kpis: [{ id: kpi.id }],
      members: [{ id: employee.id, cells: [{ status: 'no_report' }] }],
    });
  });

  it('is empty for a Manager of another team, and 403 for an Employee', async () => {
    const { otherManager, employee } = await createTestKpi(server);
    expect((await getBody(otherManager, '/team-performance')).members).toEqual([]);
    await employee.api.get('/team-performance').expect(403);
  });
});
