/** Creates KPIs, runs their job, and reports values over the API. */
import { generateKpiTasks } from '../../src/services/kpis/kpiTasks.js';
import { getBody } from './requests.js';
import { answerTestItem, getTestTask, submitTestTask } from './tasks.js';
import type { TestServer } from './testServer.js';
import { createTestWorkspace, type TestMember } from './workspaces.js';

/** Newest first. */
export async function listKpiTasks(member: TestMember) {
  return (await getBody(member, '/tasks?scope=assigned&order=desc')).items;
}

/** Submits `numberValue` on the member's newest task, and returns the task's id. */
export async function submitKpiValue(member: TestMember, numberValue: number): Promise<string> {
  const [{ id }] = await listKpiTasks(member);
  await answerTestItem(member, await getTestTask(member, id), { numberValue }).expect(200);
  await submitTestTask(member, id);
  return id;
}

/** By default a daily KPI with target 50, for a job role that `employee` and `colleague` have. */
export async function createTestKpi(server: TestServer, fields: object = {}, timeZone = 'UTC') {
  const workspace = await createTestWorkspace(server, timeZone);
  const { admin, manager, employee, colleague } = workspace;
  const { body: jobRole } = await admin.api.post('/job-roles').send({ name: 'Picker' }).expect(201);
  for (const { id } of [employee, colleague]) {
    await admin.api.patch(`/members/${id}`).send({ jobRoleId: jobRole.id }).expect(200);
  }
  const { body: kpi } = await admin.api
    .post('/kpis')
    .send({ jobRoleId: jobRole.id, name: 'Pallets moved', target: 50, period: 'daily', ...fields })
    .expect(201);

  return {
    ...workspace,
    jobRole,
    kpi,
    updateKpi: (input: object) => admin.api.patch(`/kpis/${kpi.id}`).send(input),
    approveValue: async (value: number, member = employee) => {
      const taskId = await submitKpiValue(member, value);
      await manager.api.post(`/tasks/${taskId}/approve`).expect(200);
      return taskId;
    },
    getCard: async (query: object = {}) =>
      (await employee.api.get('/kpi-dashboard').query(query).expect(200)).body.cards[0],
  };
}

export function runKpiJob(server: TestServer, isoTime: string) {
  server.clock.setTime(isoTime);
  return generateKpiTasks(server.dependencies);
}
