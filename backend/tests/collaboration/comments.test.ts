/** Comments, replies and mentions. */
import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { listTestNotifications, listUnreadTypes } from '../support/notifications.js';
import { createTestTask, getTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

function postComment(author: TestMember, taskId: string, fields: object = {}) {
  return author.api.post(`/tasks/${taskId}/comments`).send({ body: 'Looks fine', ...fields });
}

it('pages comments in order of arrival', async () => {
  const { employee } = await createTestWorkspace(server);
  const task = await createTestTask(employee);
  for (const body of ['One', 'Two', 'Three'])
    await postComment(employee, task.id, { body }).expect(201);

  const path = `/tasks/${task.id}/comments`;
  const firstPage = await employee.api.get(path).query({ limit: 2 });
  const secondPage = await employee.api.get(path).query({ cursor: firstPage.body.nextCursor });

  expect(firstPage.body.items).toMatchObject([{ body: 'One' }, { body: 'Two' }]);
  expect(secondPage.body).toMatchObject({ items: [{ body: 'Three' }], nextCursor: null });
});

it('attaches a reply to a reply to the first comment of the thread', async () => {
  const { employee } = await createTestWorkspace(server);
  const task = await createTestTask(employee);
  const comment = await postComment(employee, task.id);
  const reply = await postComment(employee, task.id, { parentId: comment.body.id });

  const secondReply = await postComment(employee, task.id, { parentId: reply.body.id }).expect(201);

  expect(secondReply.body.parentId).toBe(comment.body.id);
});

it('returns 422 when parentId is a comment on another task', async () => {
  const { employee } = await createTestWorkspace(server);
  const comment = await postComment(employee, (await createTestTask(employee)).id);
  const task = await createTestTask(employee);

  const response = await postComment(employee, task.id, { parentId: comment.body.id }).expect(422);

  expect(response.body.error.code).toBe('INVALID_REFERENCE');
});

it('notifies a mentioned member who does not follow the task', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee);

  await postComment(employee, task.id, { mentionIds: [colleague.id] }).expect(201);

  expect(await listTestNotifications(colleague)).toMatchObject([
    {
      type: 'mention',
      taskId: task.id,
      title: task.title,
      body: 'Test Employee mentioned you: Looks fine',
    },
  ]);
});

it("replaces a follower's update with the mention, and skips the author", async () => {
  const { manager, employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee);
  await colleague.api.put(`/tasks/${task.id}/followers/${colleague.id}`).expect(200);

  await postComment(manager, task.id, { mentionIds: [colleague.id, manager.id] }).expect(201);

  expect(await listUnreadTypes(colleague)).toEqual(['mention']);
  expect(await listUnreadTypes(employee)).toEqual(['update']);
  expect(await listUnreadTypes(manager)).toEqual([]);
});

it('allows mentions on a private task only of members who may see it', async () => {
  const { manager, employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee, { isPrivate: true });

  await postComment(employee, task.id, { mentionIds: [manager.id] }).expect(201);
  const response = await postComment(employee, task.id, { mentionIds: [colleague.id] }).expect(422);

  expect(response.body.error.code).toBe('MENTION_NOT_ALLOWED');
  expect(await listUnreadTypes(colleague)).toEqual([]);
});

it('stores one comment and one mention when the request is repeated', async () => {
  const { employee, colleague } = await createTestWorkspace(server);
  const task = await createTestTask(employee);
  const key = randomUUID();
  const sendRequest = () =>
    postComment(employee, task.id, { mentionIds: [colleague.id] })
      .set('Idempotency-Key', key)
      .expect(201);

  await Promise.all([sendRequest(), sendRequest()]);

  expect((await getTestTask(employee, task.id)).comments).toHaveLength(1);
  expect(await listUnreadTypes(colleague)).toEqual(['mention']);
});
