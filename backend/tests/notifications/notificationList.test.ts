/** Listing, counting and marking notifications. */
import { expect, it } from 'vitest';

import { listTestNotifications, listUnreadTypes, markAllRead } from '../support/notifications.js';
import { createTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();

async function createThreeNotifications() {
  const members = await createTestWorkspace(server);
  const { manager, employee, colleague } = members;
  await createTestTask(manager, { title: 'First', assigneeId: employee.id });
  await createTestTask(manager, { title: 'Second', followerIds: [employee.id, colleague.id] });
  await createTestTask(manager, { title: 'Third', assigneeId: employee.id });
  return members;
}

it('pages the notifications of one type, newest first', async () => {
  const { employee } = await createThreeNotifications();
  const query = { type: 'new_task', limit: 1 };

  const firstPage = await employee.api.get('/notifications').query(query);
  const secondPage = await employee.api
    .get('/notifications')
    .query({ ...query, cursor: firstPage.body.nextCursor });

  expect(firstPage.body.items).toMatchObject([{ title: 'Third' }]);
  expect(secondPage.body).toMatchObject({ items: [{ title: 'First' }], nextCursor: null });
});

it('counts the unread notifications of each type', async () => {
  const { employee } = await createThreeNotifications();
  const [newest] = await listTestNotifications(employee);

  await employee.api.post(`/notifications/${String(newest?.id)}/read`).expect(204);

  const counts = await employee.api.get('/notifications/unread-counts').expect(200);
  expect(counts.body).toMatchObject({ new_task: 1, update: 1, mention: 0 });
});

it('includes the unread counts in /me', async () => {
  const { employee } = await createThreeNotifications();

  const me = await employee.api.get('/me').expect(200);

  expect(me.body.unreadCounts).toMatchObject({ new_task: 2, update: 1, mention: 0 });
});

it.each([':id/read', 'read-all'])(
  'leaves an update after createdUntil unread on %s',
  async (path) => {
    const { manager, employee } = await createTestWorkspace(server);
    const task = await createTestTask(manager, { followerIds: [employee.id] });
    const [opened] = await listTestNotifications(employee);
    server.clock.advanceTime(1000);
    await manager.api.post(`/tasks/${task.id}/comments`).send({ body: 'Bay 2' }).expect(201);

    await employee.api
      .post(`/notifications/${path.replace(':id', String(opened?.id))}`)
      .query({ createdUntil: opened?.createdAt })
      .expect(204);

    expect(await listTestNotifications(employee)).toMatchObject([{ id: opened?.id, read: false }]);
  },
);

it("never marks another member's notification", async () => {
  const { employee, colleague } = await createThreeNotifications();
  const [notification] = await listTestNotifications(colleague);

  await employee.api.post(`/notifications/${String(notification?.id)}/read`).expect(404);
  await markAllRead(employee);

  expect(await listUnreadTypes(employee)).toEqual([]);
  expect(await listUnreadTypes(colleague)).toEqual(['update']);
});

it('keeps the notification of a deleted task', async () => {
  const { manager, employee } = await createTestWorkspace(server);
  const task = await createTestTask(manager, { assigneeId: employee.id });

  await manager.api.delete(`/tasks/${task.id}`).expect(204);

  expect(await listTestNotifications(employee)).toMatchObject([
    { taskId: task.id, title: task.title },
  ]);
});
