/** Creates series, runs their job, and reads their record. */
import { generateSeriesTasks } from '../../src/services/series/advanceSeries.js';
import { createTestTask, submitTestTask } from './tasks.js';
import type { TestServer } from './testServer.js';
import { createTestWorkspace } from './workspaces.js';

/** By default a daily series at 17:00 UTC from `manager` to `employee`. `task` is its first task. */
export async function createTestSeries(server: TestServer, fields: object = {}, timeZone = 'UTC') {
  const workspace = await createTestWorkspace(server, timeZone);
  const { manager, employee } = workspace;
  const task = await createTestTask(manager, {
    assigneeId: employee.id,
    recurrence: 'daily',
    ...fields,
  });

  const listTasks = () =>
    server.db
      .selectFrom('tasks')
      .selectAll()
      .where('seriesId', '=', task.seriesId)
      .orderBy('dueAt')
      .execute();

  return {
    ...workspace,
    task,
    seriesPath: `/task-series/${task.seriesId}`,
    listTasks,
    listDueTimes: async () =>
      (await listTasks()).map(({ dueAt }) => dueAt.toISOString().slice(0, 16)),
    listDueDates: async () =>
      (await listTasks()).map(({ dueAt }) => dueAt.toISOString().slice(5, 10)),
    getNewestTask: async () =>
      (await manager.api.get(`/tasks/${(await listTasks()).at(-1)?.id}`).expect(200)).body,
    listSkippedOccurrences: () =>
      server.db
        .selectFrom('skippedOccurrences')
        .select(['periodStart', 'reason'])
        .where('seriesId', '=', task.seriesId)
        .orderBy('periodStart')
        .execute(),
    completeTask: async (taskId: string) => {
      await submitTestTask(employee, taskId);
      await manager.api.post(`/tasks/${taskId}/approve`).expect(200);
    },
  };
}

export function runSeriesJob(server: TestServer, isoTime: string) {
  server.clock.setTime(isoTime);
  return generateSeriesTasks(server.dependencies);
}
