import { describe, expect, it } from 'vitest';

import { answerTestItem, createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestMember, createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { workspaceId, admin, manager, otherManager, employee, colleague } =
  await createTestWorkspace(server);
const trainee = await createTestMember(server, workspaceId, { manager: employee });
const foreignAdmin = (await createTestWorkspace(server)).admin;

describe('visibility', () => {
  it.each([
    ['any member', 200, otherManager],
    ['an Admin of another workspace', 404, foreignAdmin],
  ])('answers %s with %i for a task that is not private', async (_role, expectedStatus, member) => {
    const task = await createTestTask(employee);
    expect((await member.api.get(`/tasks/${task.id}`)).status).toBe(expectedStatus);
  });

  it.each([
    ['the assignee', 200, trainee],
    ['a follower', 200, colleague],
    ['an indirect manager', 200, manager],
    ['an Admin', 200, admin],
    ['an Employee in the managerId chain', 404, employee],
    ['a Manager of another team', 404, otherManager],
  ])('answers %s with %i for a private task', async (_role, expectedStatus, member) => {
    const task = await createTestTask(trainee, { isPrivate: true, followerIds: [colleague.id] });
    expect((await member.api.get(`/tasks/${task.id}`)).status).toBe(expectedStatus);
  });

  it.each(['events', 'comments'])('returns 404 for the %s of a private task', async (resource) => {
    const task = await createTestTask(employee, { isPrivate: true });
    expect((await colleague.api.get(`/tasks/${task.id}/${resource}`)).status).toBe(404);
  });
});

describe('editing', () => {
  it.each([
    ["the assignee's manager", 200, manager],
    ['the assignee', 403, employee],
    ['a Manager of another team', 403, otherManager],
  ])('answers %s with %i', async (_role, expectedStatus, member) => {
    const task = await createTestTask(admin, { assigneeId: employee.id });
    expect((await member.api.patch(`/tasks/${task.id}`).send({ title: 'Changed' })).status).toBe(
      expectedStatus,
    );
  });

  it('returns 403 when the assignee deletes a task created by someone else', async () => {
    const task = await createTestTask(manager, { assigneeId: employee.id });
    expect((await employee.api.delete(`/tasks/${task.id}`)).status).toBe(403);
  });
});

describe('performing', () => {
  it.each(['start', 'submit'])(
    'returns 403 when an Admin calls %s on the task of another member',
    async (action) => {
      const task = await createTestTask(employee);
      expect((await admin.api.post(`/tasks/${task.id}/${action}`)).status).toBe(403);
    },
  );

  it('returns 403 when a manager answers a checklist item', async () => {
    const task = await createTestTask(employee, {
      checklistItems: [{ label: 'Horn', kind: 'tick' }],
    });
    expect((await answerTestItem(manager, task, { checked: true })).status).toBe(403);
  });
});

describe('reviewing', () => {
  it.each([
    ['a Manager of another team', 403, employee, otherManager],
    ['an Employee for their own submission', 403, employee, employee],
    ['a Manager for their own submission', 403, manager, manager],
    ['an Admin for their own submission', 200, admin, admin],
    ['an indirect manager', 200, trainee, manager],
  ])('answers %s with %i', async (_role, expectedStatus, assignee, reviewer) => {
    const task = await createTestTask(assignee);
    await submitTestTask(assignee, task.id);
    expect((await reviewer.api.post(`/tasks/${task.id}/approve`)).status).toBe(expectedStatus);
  });

  it('returns 403 for a creator who is an Employee', async () => {
    const task = await createTestTask(employee, { assigneeId: manager.id });
    await submitTestTask(manager, task.id);
    expect((await employee.api.post(`/tasks/${task.id}/approve`)).status).toBe(403);
  });

  it('lets a creator who is a Manager approve outside their team', async () => {
    const task = await createTestTask(otherManager);
    await otherManager.api
      .post(`/tasks/${task.id}/delegate`)
      .send({ toId: employee.id, reason: 'Cover' })
      .expect(200);
    await submitTestTask(employee, task.id);
    expect((await otherManager.api.post(`/tasks/${task.id}/approve`)).status).toBe(200);
  });
});
