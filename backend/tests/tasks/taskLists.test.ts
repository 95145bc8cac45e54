import { describe, expect, it } from 'vitest';

import { createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function listTitles(member: TestMember, path: string) {
  const response = await member.api.get(path).expect(200);
  return response.body.items.map((task: { title: string }) => task.title);
}

describe('GET /tasks', async () => {
  const { manager, otherManager, employee } = await createTestWorkspace(server);
  await createTestTask(manager, { title: 'Own task', dueAt: '2027-03-01T10:00:00Z' });
  const teamTask = await createTestTask(employee, {
    title: 'Team task',
    dueAt: '2027-03-01T11:00:00Z',
  });
  await createTestTask(otherManager, {
    title: 'Followed task',
    dueAt: '2027-03-01T12:00:00Z',
    followerIds: [manager.id],
  });
  await createTestTask(otherManager, { title: 'Private task', isPrivate: true });
  await submitTestTask(employee, teamTask.id);

  it.each([
    ['scope=assigned', ['Own task']],
    ['scope=team', ['Team task']],
    ['scope=following', ['Followed task']],
    ['scope=everyone', ['Own task', 'Team task', 'Followed task']],
    ['order=desc', ['Followed task', 'Team task', 'Own task']],
    ['status=submitted', ['Team task']],
    ['text=FOLLOW', ['Followed task']],
    ['dueFrom=2027-03-01T11:00:00Z&dueBefore=2027-03-01T12:00:00Z', ['Team task']],
  ])('applies %s', async (query, expectedTitles) => {
    expect(await listTitles(manager, `/tasks?${query}`)).toEqual(expectedTitles);
  });

  it('returns each task once across pages when dueAt values are equal', async () => {
    const { admin } = await createTestWorkspace(server);
    const tasks = await Promise.all([1, 2, 3].map(() => createTestTask(admin)));
    const firstPage = (await admin.api.get('/tasks?limit=2')).body;
    const secondPage = (await admin.api.get(`/tasks?limit=2&cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
      tasks.map(({ id }) => id).sort(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  it('returns 422 for an invalid cursor', async () => {
    expect((await manager.api.get('/tasks?cursor=abc')).status).toBe(422);
  });
});

describe('GET /tasks/working-set', () => {
  it('marks tasks that the caller delegated or created for others', async () => {
    const { admin, manager, employee } = await createTestWorkspace(server);
    await createTestTask(manager, { title: 'Own', dueAt: '2027-03-01T10:00:00Z' });
    await createTestTask(manager, {
      title: 'Created',
      dueAt: '2027-03-01T11:00:00Z',
      assigneeId: employee.id,
    });
    const task = await createTestTask(admin, { title: 'Delegated', assigneeId: manager.id });
    await manager.api
      .post(`/tasks/${task.id}/delegate`)
      .send({ toId: employee.id, reason: 'Cover' })
      .expect(200);
    await createTestTask(employee, { title: 'Unrelated' });

    expect((await manager.api.get('/tasks/working-set')).body.items).toMatchObject([
      { title: 'Own', isDelegatedByMe: false },
      { title: 'Created', isDelegatedByMe: true },
      { title: 'Delegated', isDelegatedByMe: true },
    ]);
  });

  it('keeps old unfinished tasks and drops old approved tasks', async () => {
    const { admin } = await createTestWorkspace(server);
    await createTestTask(admin, { title: 'Old unfinished', dueAt: '2027-01-01T10:00:00Z' });
    for (const fields of [
      { title: 'Old approved', dueAt: '2027-01-01T10:00:00Z' },
      { title: 'Recent approved' },
    ]) {
      const task = await createTestTask(admin, fields);
      await submitTestTask(admin, task.id);
      await admin.api.post(`/tasks/${task.id}/approve`).expect(200);
    }
    expect(await listTitles(admin, '/tasks/working-set')).toEqual([
      'Old unfinished',
      'Recent approved',
    ]);
  });
});

describe('GET /tasks/batch', () => {
  it('leaves out tasks that the caller may not see', async () => {
    const { employee, colleague } = await createTestWorkspace(server);
    const visibleTask = await createTestTask(colleague, { title: 'Visible' });
    const privateTask = await createTestTask(colleague, { isPrivate: true });
    expect(
      await listTitles(employee, `/tasks/batch?ids=${visibleTask.id},${privateTask.id}`),
    ).toEqual(['Visible']);
  });
});
