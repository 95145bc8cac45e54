/** Push tokens, and the delivery and retry of pushes. */
import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished, vi } from 'vitest';

import type { PushSender } from '../../src/integrations/types.js';
import { startQueuePoller } from '../../src/jobs/queuePoller.js';
import { notifyChecklistChanges } from '../../src/services/notifications/checklistNotifications.js';
import { deliverPushes } from '../../src/services/notifications/deliverPushes.js';
import { answerTestItem, createTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const send = vi.fn<PushSender['send']>();
const server = await startTestServer({ integrations: { pushSender: { send } } });

/** `employee` has a registered device and a pending push for `task`. */
async function createPendingPush() {
  send.mockReset();
  const members = await createTestWorkspace(server);
  const device = { token: randomUUID(), platform: 'android' };
  await members.employee.api.put('/me/push-token').send(device).expect(204);
  const task = await createTestTask(members.manager, { assigneeId: members.employee.id });
  return { ...members, device, task };
}

async function runJobsAfter(milliseconds: number) {
  server.clock.advanceTime(milliseconds);
  await notifyChecklistChanges(server.dependencies);
  await deliverPushes(server.dependencies);
}

it('sends a push once when two workers run concurrently', async () => {
  const { employee, device, task } = await createPendingPush();

  await Promise.all([runJobsAfter(0), runJobsAfter(0)]);
  await runJobsAfter(60_000);

  expect(send.mock.calls).toEqual([
    [employee.id, task.title, 'Test Manager assigned this task to you', task.id, [device]],
  ]);
});

it('sends pending pushes from the queue poller', async () => {
  await createPendingPush();

  const poller = startQueuePoller(server.dependencies);
  onTestFinished(() => poller.stop());

  await expect.poll(() => send.mock.calls, { timeout: 5000 }).toHaveLength(1);
});

it('retries a failed push after 30 seconds', async () => {
  await createPendingPush();
  send.mockRejectedValueOnce(new Error('receiver is unavailable'));

  await runJobsAfter(0);
  await runJobsAfter(29_000);
  expect(send).toHaveBeenCalledTimes(1);

  await runJobsAfter(1000);
  await runJobsAfter(3_600_000);
  expect(send).toHaveBeenCalledTimes(2);
});

it('stops retrying after 8 attempts', async () => {
  await createPendingPush();
  send.mockRejectedValue(new Error('receiver is unavailable'));

  for (let run = 0; run < 10; run++) await runJobsAfter(7_200_000);

  expect(send).toHaveBeenCalledTimes(8);
});

it('sends one push for a run of checklist answers with long pauses', async () => {
  const { employee, colleague } = await createPendingPush();
  const task = await createTestTask(colleague, {
    followerIds: [employee.id],
    checklistItems: [{ label: 'Pressure', kind: 'number' }],
  });
  await runJobsAfter(0);
  send.mockClear();

  for (const numberValue of [1, 2, 3]) {
    await answerTestItem(colleague, task, { numberValue }).expect(200);
    await runJobsAfter(60_000);
  }

  expect(send).toHaveBeenCalledTimes(1);
});

it('sends no push after sign-out', async () => {
  const { employee } = await createPendingPush();

  await employee.api.post('/auth/logout').expect(204);
  await runJobsAfter(0);

  expect(send).not.toHaveBeenCalled();
});

it('moves the token to the member who signs in next on the same device', async () => {
  const { manager, colleague, device } = await createPendingPush();

  await colleague.api.put('/me/push-token').send(device).expect(204);
  await createTestTask(manager, { assigneeId: colleague.id });
  await runJobsAfter(0);

  expect(send.mock.calls.map(([memberId]) => memberId)).toEqual([colleague.id]);
});
