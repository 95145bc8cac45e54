/** Each filter of the task list takes another query path past other members' private KPI tasks. */
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { MAX_SORTED_TASK_COUNT } from '../../src/services/search/searchTasks.js';
import { createTestKpi, listKpiTasks } from '../support/kpis.js';
import { createTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import type { TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function listNewestIds(member: TestMember, query: object) {
  const response = await member.api
    .get('/tasks')
    .query({ ...query, order: 'desc' })
    .expect(200);
  return response.body.items.map(({ id }: { id: string }) => id);
}

describe('GET /tasks with more KPI tasks than MAX_SORTED_TASK_COUNT', async () => {
  const { admin, manager, otherManager, employee, colleague } = await createTestKpi(server);
  const [followedTask] = await listKpiTasks(employee);
  const [colleagueTask] = await listKpiTasks(colleague);
  await admin.api.put(`/tasks/${followedTask.id}/followers/${otherManager.id}`).expect(200);
  const oneOffTask = await createTestTask(employee, {
    title: 'Stack pallets',
    dueAt: '2027-04-01T00:00:00Z',
  });
  await sql`
    insert into tasks (
      workspace_id, title, description, creator_id, assignee_id, is_private, kpi_id, period_start,
      due_at, created_at, updated_at
    )
    select workspace_id, title, description, creator_id, assignee_id, is_private, kpi_id,
      period_start - age, due_at - age * interval '1 day', created_at, updated_at
    from tasks, generate_series(1, ${MAX_SORTED_TASK_COUNT}) as age
    where id = ${followedTask.id}
  `.execute(server.db);

  it('lists only the followed KPI task for a text that matches only KPI tasks', async () => {
    expect(await listNewestIds(otherManager, { text: 'moved' })).toEqual([followedTask.id]);
  });

  it('lists both kinds of task for a text that matches both', async () => {
    expect(await listNewestIds(otherManager, { text: 'pallets' })).toEqual([
      oneOffTask.id,
      followedTask.id,
    ]);
  });

  it("lists a full page of the team's KPI tasks for their manager", async () => {
    const taskIds = await listNewestIds(manager, { text: 'moved' });
    expect(taskIds).toHaveLength(50);
    expect(taskIds.slice(0, 2).sort()).toEqual([followedTask.id, colleagueTask.id].sort());
  });

  it("leaves out a colleague's KPI tasks when filtered by assigneeId", async () => {
    expect(await listNewestIds(colleague, { assigneeId: employee.id })).toEqual([oneOffTask.id]);
  });
});
