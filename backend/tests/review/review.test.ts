/** The review queue: whose submissions and queries it lists, in which order, with which values. */
import { describe, expect, it } from 'vitest';

import { answerTestItem, createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function createSubmission(assignee: TestMember, title: string) {
  server.clock.advanceTime(1000);
  return submitTestTask(assignee, (await createTestTask(assignee, { title })).id);
}

async function listReviewTasks(member: TestMember, query = {}) {
  return (await member.api.get('/review/tasks').query(query).expect(200)).body;
}

async function listTitles(member: TestMember, query = {}) {
  return (await listReviewTasks(member, query)).items.map(({ title }: { title: string }) => title);
}

describe('GET /review/tasks', () => {
  it('lists direct reports by default and the whole team with scope all', async () => {
    const { workspaceId, manager, otherManager, employee } = await createTestWorkspace(server);
    const lead = await createTestMember(server, workspaceId, { appRole: 'manager', manager });
    await createSubmission(
      await createTestMember(server, workspaceId, { manager: lead }),
      'Indirect',
    );
    await createSubmission(employee, 'Direct');

    expect(await listTitles(manager)).toEqual(['Direct']);
    expect(await listTitles(manager, { scope: 'all' })).toEqual(['Indirect', 'Direct']);
    expect(await listTitles(otherManager, { scope: 'all' })).toEqual([]);
  });

  it('lists members without a manager for an Admin, and own work for no Manager', async () => {
    const { admin, manager, employee } = await createTestWorkspace(server);
    await createSubmission(manager, 'By manager');
    await createSubmission(admin, 'By admin');
    await createSubmission(employee, 'By employee');

    expect(await listTitles(admin)).toEqual(['By manager', 'By admin']);
    expect(await listTitles(admin, { scope: 'all' })).toHaveLength(3);
    expect(await listTitles(manager, { scope: 'all' })).toEqual(['By employee']);
  });

  it('lists a task that its creator delegated outside their team', async () => {
    const { otherManager, employee } = await createTestWorkspace(server);
    const task = await createTestTask(otherManager);
    await otherManager.api
      .post(`/tasks/${task.id}/delegate`)
      .send({ toId: employee.id, reason: 'Nearer' })
      .expect(200);
    await submitTestTask(employee, task.id);

    const { items } = await listReviewTasks(otherManager, { scope: 'all' });

    expect(items).toMatchObject([{ id: task.id, permissions: { canReview: true } }]);
  });

  it('continues from its cursor when the first page has been approved', async () => {
    const { manager, employee } = await createTestWorkspace(server);
    const first = await createSubmission(employee, 'First');
    await createSubmission(employee, 'Second');
    const { nextCursor } = await listReviewTasks(manager, { limit: 1 });
    await manager.api.post(`/tasks/${first.id}/approve`).expect(200);

    expect(await listTitles(manager, { cursor: nextCursor })).toEqual(['Second']);
    expect(await listTitles(manager)).toEqual(['Second']);
  });

  it('puts a failed check before the numbers, and counts the values left out', async () => {
    const { manager, employee } = await createTestWorkspace(server);
    const numberItems = Array.from({ length: 7 }, (_item, index) => ({
      label: `Tyre ${index}`,
      kind: 'number',
    }));
    const task = await createTestTask(employee, {
      checklistItems: [...numberItems, { label: 'Brakes', kind: 'pass_fail' }],
    });
    for (const index of numberItems.keys())
      await answerTestItem(employee, task, { numberValue: index }, index).expect(200);
    await answerTestItem(employee, task, { result: 'fail', note: 'Soft' }, 7).expect(200);
    await submitTestTask(employee, task.id, { note: 'See the brakes' });

    const [row] = (await listReviewTasks(manager)).items;

    expect(row).toMatchObject({
      valueCount: 8,
      flaggedItemCount: 1,
      noteExcerpt: 'See the brakes',
    });
    expect(row.values).toHaveLength(6);
    expect(row.values.slice(0, 2)).toMatchObject([{ result: 'fail' }, { numberValue: 0 }]);
  });

  it('returns 403 for an Employee', async () => {
    const { employee } = await createTestWorkspace(server);

    expect((await employee.api.get('/review/tasks')).status).toBe(403);
  });
});

describe('GET /review/queries', () => {
  async function raiseQuery(member: TestMember, taskId: string, text: string) {
    server.clock.advanceTime(1000);
    return (await member.api.post(`/tasks/${taskId}/queries`).send({ text }).expect(201)).body;
  }

  async function listQueries(member: TestMember, query = {}) {
    return (await member.api.get('/review/queries').query(query).expect(200)).body;
  }

  it("pages the open queries of the creator's tasks, oldest first", async () => {
    const { admin, manager, employee } = await createTestWorkspace(server);
    const task = await createTestTask(admin, { assigneeId: employee.id });
    const resolved = await raiseQuery(employee, task.id, 'Resolved');
    await admin.api
      .post(`/tasks/${task.id}/queries/${resolved.id}/resolve`)
      .send({ answer: 'Yes' })
      .expect(200);
    await raiseQuery(employee, task.id, 'Older');
    await raiseQuery(employee, task.id, 'Newer');

    const firstPage = await listQueries(admin, { limit: 1 });
    const secondPage = await listQueries(admin, { cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ text: 'Older', taskTitle: 'Forklift check' }]);
    expect(secondPage).toMatchObject({ items: [{ text: 'Newer' }], nextCursor: null });
    expect((await listQueries(manager)).items).toEqual([]);
  });

  it('lists a query that a direct report raised on their own task', async () => {
    const { manager, otherManager, employee } = await createTestWorkspace(server);
    await raiseQuery(employee, (await createTestTask(employee)).id, 'Which bay?');

    expect((await listQueries(manager)).items).toMatchObject([{ text: 'Which bay?' }]);
    expect((await listQueries(otherManager)).items).toEqual([]);
  });
});
