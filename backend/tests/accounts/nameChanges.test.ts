/** A changed or erased name in the text that other members have already received. */
import { describe, expect, it } from 'vitest';

import { listTestNotifications } from '../support/notifications.js';
import { getBody } from '../support/requests.js';
import { createTestTask, getTestTask, submitTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();

function renameSelf(member: TestMember, displayName: string) {
  return member.api.patch('/me').send({ displayName }).expect(200);
}

async function createMentionFixture() {
  const workspace = await createTestWorkspace(server);
  const { manager, employee } = workspace;
  await renameSelf(employee, 'Sam');
  const task = await createTestTask(manager, {
    assigneeId: employee.id,
    dueAt: '2027-03-10T12:00:00Z',
  });
  const postComment = (body: string, mentionIds = [employee.id]) =>
    manager.api.post(`/tasks/${task.id}/comments`).send({ body, mentionIds }).expect(201);
  const getCommentBody = async () => (await getTestTask(manager, task.id)).comments[0]?.body;
  return { ...workspace, task, postComment, getCommentBody };
}

async function getLatestNotificationBody(member: TestMember) {
  return (await listTestNotifications(member))[0]?.body;
}

it('updates a mention when an Admin renames its member', async () => {
  const { admin, employee, postComment, getCommentBody } = await createMentionFixture();
  await postComment('Ask @Sam, then tell @Sam');

  await admin.api.patch(`/members/${employee.id}`).send({ displayName: 'Zoë $&' }).expect(200);

  expect(await getCommentBody()).toBe('Ask @Zoë $&, then tell @Zoë $&');
});

describe('deleting an account', () => {
  it('erases its name from delivered notifications', async () => {
    const { manager, employee, task } = await createMentionFixture();
    await submitTestTask(employee, task.id);

    await employee.api.delete('/me').expect(204);

    expect(await getLatestNotificationBody(manager)).toBe(
      'Former member submitted this task for review',
    );
  });

  it('erases a mention of an earlier name in a workspace that it has left', async () => {
    const { employee, postComment, getCommentBody } = await createMentionFixture();
    await postComment('Ask @Sam');
    await renameSelf(employee, 'Samantha');
    await employee.api.delete('/me/membership').expect(204);

    await employee.api.delete('/me').expect(204);

    expect(await getCommentBody()).toBe('Ask @Former member');
  });

  it('keeps the mention of another member whose name starts with the same text', async () => {
    const { employee, colleague, postComment, getCommentBody } = await createMentionFixture();
    await renameSelf(colleague, 'Sam Test');
    await postComment('@Sam Test and @Sam', [employee.id, colleague.id]);

    await employee.api.delete('/me').expect(204);

    expect(await getCommentBody()).toBe('@Sam Test and @Former member');
  });

  it("erases its mention from a notification's excerpt", async () => {
    const { employee, colleague, postComment } = await createMentionFixture();
    await postComment('Ask @Sam', [employee.id, colleague.id]);

    await employee.api.delete('/me').expect(204);

    expect(await getLatestNotificationBody(colleague)).toMatch(/you: Ask @Former member$/);
  });

  it('erases its name from the reason of a delegation to its cover', async () => {
    const { employee, colleague, task } = await createMentionFixture();
    const absence = { startDate: '2027-03-08', endDate: '2027-03-14', coverId: colleague.id };
    await employee.api.post('/absences').send(absence).expect(201);

    await employee.api.delete('/me').expect(204);

    const expectedReason = 'Former member is away until 14 Mar';
    expect(await getLatestNotificationBody(colleague)).toBe(`Delegated to you: ${expectedReason}`);
    expect((await getBody(colleague, `/tasks/${task.id}/events`)).items).toContainEqual(
      expect.objectContaining({ type: 'delegated', note: expectedReason }),
    );
  });
});
