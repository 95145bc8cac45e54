/** How the existing tasks of a series change when it stops or gets a new rule. */
import { expect, it } from 'vitest';

import { createTestSeries, runSeriesJob } from '../support/series.js';
import { connectTestSocket } from '../support/sockets.js';
import { getTestTask } from '../support/tasks.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

it("sends the task's new version to its assignee when the series stops", async () => {
  const { task, manager, employee, seriesPath } = await createTestSeries(server);
  const { events } = await connectTestSocket(server.url, employee.token);
  await manager.api.post(`${seriesPath}/stop`).expect(200);
  await expect
    .poll(() => events)
    .toContainEqual({ name: 'task:updated', taskId: task.id, version: 2 });
});

it.each([
  [
    { recurrence: 'none' },
    [
      { field: 'recurrence', oldValue: 'daily', newValue: 'none' },
      { field: 'recurrenceRule', newValue: null },
    ],
  ],
  [
    { recurrenceRule: { weekdays: [5] } },
    [{ field: 'recurrenceRule', newValue: { weekdays: [5] } }],
  ],
])('records the edit %j once on each unfinished task', async (edit, expectedChanges) => {
  const { task, manager, getNewestTask } = await createTestSeries(server);
  await runSeriesJob(server, '2027-03-02T00:00:00Z');
  await manager.api
    .patch(`/tasks/${task.id}`)
    .send({ ...edit, scope: 'future' })
    .expect(200);

  for (const { id } of [task, await getNewestTask()]) {
    const { body } = await manager.api.get(`/tasks/${id}/events`).expect(200);
    expect(body.items).toMatchObject([
      { type: 'edited', actorId: manager.id, changes: expectedChanges },
      { type: 'created' },
    ]);
  }
});

it('gives an approved task a new version without an event', async () => {
  const { task, manager, seriesPath, completeTask } = await createTestSeries(server);
  await completeTask(task.id);
  const version: number = (await getTestTask(manager, task.id)).version;
  await manager.api.post(`${seriesPath}/stop`).expect(200);

  const { body } = await manager.api.get(`/tasks/${task.id}/events`).expect(200);
  expect(body.items[0].type).toBe('approved');
  expect(await getTestTask(manager, task.id)).toMatchObject({
    recurrence: 'none',
    version: version + 1,
  });
});
