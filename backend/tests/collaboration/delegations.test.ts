/** Delegating, taking and following tasks. */
import { describe, expect, it } from 'vitest';

import { listTestNotifications, listUnreadTypes, markAllRead } from '../support/notifications.js';
import { createTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

async function createAssignedTask() {
  const members = await createTestWorkspace(server);
  const { admin, manager, employee, colleague } = members;
  const asset = await admin.api
    .post('/assets')
    .send({ name: 'Van 3', type: 'vehicle' })
    .expect(201);
  const task = await createTestTask(manager, { assigneeId: employee.id, assetId: asset.body.id });
  await markAllRead(employee);
  const delegateTask = (member: TestMember, fields: object = {}) =>
    member.api
      .post(`/tasks/${task.id}/delegate`)
      .send({ toId: colleague.id, reason: 'Off site', ...fields });
  return { ...members, task, delegateTask };
}

describe('delegate', () => {
  it('changes the assignee, adds the previous one as a follower and notifies both', async () => {
    const { employee, colleague, delegateTask } = await createAssignedTask();

    const response = await delegateTask(employee).expect(200);

    expect(response.body).toMatchObject({
      assigneeId: colleague.id,
      followerIds: [employee.id],
      isDelegatedByMe: true,
    });
    expect(await listUnreadTypes(employee)).toEqual(['update']);
    expect(await listTestNotifications(colleague)).toMatchObject([
      { type: 'new_task', body: 'Test Employee delegated this task to you: Off site' },
    ]);
  });

  it('returns 403 for a member who is not the assignee, creator or a manager', async () => {
    const { otherManager, delegateTask } = await createAssignedTask();

    expect((await delegateTask(otherManager)).status).toBe(403);
  });

  it('returns 409 when expectedAssigneeId is stale', async () => {
    const { admin, manager, employee, delegateTask } = await createAssignedTask();
    await delegateTask(employee).expect(200);

    const response = await delegateTask(manager, {
      toId: admin.id,
      expectedAssigneeId: employee.id,
    });

    expect(response.body.error.code).toBe('ASSIGNEE_CHANGED');
  });

  it('returns 409 once the task is submitted', async () => {
    const { employee, task, delegateTask } = await createAssignedTask();
    await submitTestTask(employee, task.id);

    expect((await delegateTask(employee)).body.error.code).toBe('INVALID_STATUS');
  });
});

describe('take', () => {
  it('delegates an unstarted task on an asset to the caller', async () => {
    const { employee, colleague, task } = await createAssignedTask();

    const response = await colleague.api.post(`/tasks/${task.id}/take`).expect(200);

    expect(response.body).toMatchObject({ assigneeId: colleague.id, followerIds: [employee.id] });
    expect((await listTestNotifications(employee))[0]?.body).toBe('Test Colleague took this task');
  });

  it('returns 409 once the task is started', async () => {
    const { employee, colleague, task } = await createAssignedTask();
    await employee.api.post(`/tasks/${task.id}/start`).expect(200);

    expect((await colleague.api.post(`/tasks/${task.id}/take`)).status).toBe(409);
  });
});

describe('follow', () => {
  it('notifies a member only while they follow the task', async () => {
    const { employee, colleague, task } = await createAssignedTask();
    const followerPath = `/tasks/${task.id}/followers/${colleague.id}`;

    await colleague.api.put(followerPath).expect(200);
    await employee.api.post(`/tasks/${task.id}/start`).expect(200);
    await colleague.api.delete(followerPath).expect(200);
    await employee.api.post(`/tasks/${task.id}/submit`).expect(200);

    expect(await listTestNotifications(colleague)).toMatchObject([
      { body: 'Test Employee started this task' },
    ]);
  });

  it('lets only an editor add another member, who is then notified', async () => {
    const { manager, employee, colleague, task } = await createAssignedTask();
    const followerPath = `/tasks/${task.id}/followers/${colleague.id}`;

    await employee.api.put(followerPath).expect(403);
    await manager.api.put(followerPath).expect(200);

    expect(await listTestNotifications(colleague)).toMatchObject([
      { body: 'Test Manager added you as a follower' },
    ]);
  });
});
