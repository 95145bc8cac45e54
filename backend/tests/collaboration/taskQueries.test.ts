/** Raising and resolving queries. */
import { expect, it } from 'vitest';

import { uploadTestPhoto } from '../support/media.js';
import { listTestNotifications } from '../support/notifications.js';
import { createTestTask, getTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

/** `colleague`, who does not follow the task, raises the query. */
async function createOpenQuery() {
  const members = await createTestWorkspace(server);
  const task = await createTestTask(members.manager, { assigneeId: members.employee.id });
  const photoKey = await uploadTestPhoto(members.colleague);
  const query = await members.colleague.api
    .post(`/tasks/${task.id}/queries`)
    .send({ text: 'Which bay?', photoKey })
    .expect(201);
  const resolveQuery = (member: TestMember, answer = 'Bay 4') =>
    member.api.post(`/tasks/${task.id}/queries/${query.body.id}/resolve`).send({ answer });
  return { ...members, task, photoKey, resolveQuery };
}

it('shows the creator a new query with its photo', async () => {
  const { manager, task, photoKey } = await createOpenQuery();

  expect((await getTestTask(manager, task.id)).queries).toMatchObject([
    { status: 'open', photoKey },
  ]);
  expect(await listTestNotifications(manager)).toMatchObject([
    { type: 'query', body: 'Test Colleague raised a query: Which bay?' },
  ]);
});

it('notifies a raiser who is not a follower of the answer', async () => {
  const { manager, colleague, resolveQuery } = await createOpenQuery();

  const response = await resolveQuery(manager).expect(200);

  expect(response.body).toMatchObject({ status: 'resolved', resolvedBy: manager.id });
  expect(await listTestNotifications(colleague)).toMatchObject([
    { type: 'query', body: 'Test Manager answered a query: Bay 4' },
  ]);
});

it('returns 403 when the assignee or an unrelated manager resolves', async () => {
  const { employee, otherManager, task, resolveQuery } = await createOpenQuery();

  await resolveQuery(employee).expect(403);
  await resolveQuery(otherManager).expect(403);

  expect((await getTestTask(employee, task.id)).queries).toMatchObject([{ status: 'open' }]);
});

it('keeps the first answer when a query is resolved twice', async () => {
  const { admin, manager, task, resolveQuery } = await createOpenQuery();
  await resolveQuery(manager).expect(200);

  await resolveQuery(admin, 'Bay 5').expect(409);

  expect((await getTestTask(admin, task.id)).queries).toMatchObject([{ answer: 'Bay 4' }]);
});
