/** The task cache, its prefetch and socket events, against the real server. */
import { WORKING_SET_KEY } from '../../src/sync/cache/queryKeys';
import { assignTask } from '../support/assignedTasks';
import { waitUntil, type HeadlessApp } from '../support/HeadlessApp';
import { enterNumber, setUpAssignedTask, waitUntilSent } from '../support/syncScenario';

function takeTaskRequests(app: HeadlessApp) {
  const requests = app.proxy.requests.splice(0).filter(({ path }) => path.startsWith('/tasks'));
  return requests.map(({ method, path }) => `${method} ${path}`);
}

it('prefetches only the task whose version changed', async () => {
  const { app, employee, manager, task } = await setUpAssignedTask();
  await assignTask(manager, employee);
  await app.runtime.synchronize();
  app.setOnline(false);
  await manager.api.patch(`/tasks/${task.id}`, { description: 'Bay 2' });
  await app.restart();
  takeTaskRequests(app);

  await app.reconnect();

  expect(takeTaskRequests(app)).toEqual([
    'GET /tasks/working-set',
    expect.stringContaining('GET /tasks?status=takeable'),
    `GET /tasks/batch?ids=${task.id}`,
  ]);
  expect((await app.readTask(task.id)).description).toBe('Bay 2');
});

it('undoes no confirmed write when older responses arrive after it', async () => {
  const { app, task } = await setUpAssignedTask();
  const { taskCache } = app.runtime;
  const olderWorkingSet = await taskCache.fetchWorkingSet();
  await enterNumber(app, task, 42);
  await app.actions.createTask({ title: 'Sweep the bay', dueAt: task.dueAt });
  await waitUntilSent(app);

  app.queryClient.setQueryData(WORKING_SET_KEY, olderWorkingSet);
  taskCache.storeDetail(task);
  await taskCache.storeTask(task);

  expect(app.listTasks()).toMatchObject([{ status: 'in_progress' }, { title: 'Sweep the bay' }]);
  expect((await app.readTask(task.id)).checklistItems[1]!.numberValue).toBe(42);
});

it('does not restore a deleted task from a response that arrives after the deletion', async () => {
  const { app, task } = await setUpAssignedTask();
  const { taskCache } = app.runtime;

  await Promise.all([taskCache.fetchTask(task.id), taskCache.storeDeletion(task.id)]);

  expect(app.listTasks()).toEqual([]);
});

it('keeps a confirmed write across an offline restart', async () => {
  const { app, task } = await setUpAssignedTask();
  await enterNumber(app, task, 41);
  await enterNumber(app, task, 42);
  await waitUntilSent(app);

  app.setOnline(false);
  await app.restart();

  expect(app.listTasks()).toMatchObject([{ status: 'in_progress', filledItemCount: 1 }]);
  expect((await app.readTask(task.id)).checklistItems[1]!.numberValue).toBe(42);
});

it("requests a task once for another member's comment, and not for its own writes", async () => {
  const { app, manager, task } = await setUpAssignedTask();
  takeTaskRequests(app);
  await app.actions.startTask(task);
  await enterNumber(app, task, 42);
  await waitUntilSent(app);

  await manager.api.post(`/tasks/${task.id}/comments`, { body: 'Thanks' });

  await waitUntil(async () => expect((await app.readTask(task.id)).comments).toHaveLength(1));
  const reads = takeTaskRequests(app).filter((request) => request.startsWith('GET'));
  expect(reads).toEqual([`GET /tasks/${task.id}`]);
});

it('adds an assigned task and removes a deleted one while connected', async () => {
  const { app, employee, manager, task } = await setUpAssignedTask();

  await assignTask(manager, employee, { title: 'Van check' });
  await manager.api.delete(`/tasks/${task.id}`);

  await waitUntil(() => expect(app.listTasks()).toMatchObject([{ title: 'Van check' }]));
});

it("joins the room of a colleague's open task again after a reconnect", async () => {
  const { app, colleague, manager } = await setUpAssignedTask();
  const task = await assignTask(manager, colleague);
  app.runtime.realtime.joinTaskRoom(task.id);
  app.setOnline(false);
  await app.reconnect();

  await manager.api.patch(`/tasks/${task.id}`, { title: 'Van check' });

  await waitUntil(async () =>
    expect(await app.readTask(task.id)).toMatchObject({ title: 'Van check' }),
  );
  expect(app.listTasks().map(({ id }) => id)).not.toContain(task.id);
});

it('keeps a draft across a restart', async () => {
  const { app } = await setUpAssignedTask();
  void app.runtime.drafts.setDraft('comment', 'The left');
  await app.runtime.drafts.setDraft('comment', 'The left fork');

  await app.restart();

  expect(app.runtime.drafts.getDraft('comment')).toBe('The left fork');
});
