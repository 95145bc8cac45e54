/** The outbox against the real server, under lost responses, outages and restarts. */
import { millisecondsInDay } from 'date-fns/constants';

import { fetchTask } from '../support/assignedTasks';
import { startHeadlessApp, waitUntil, type HeadlessApp } from '../support/HeadlessApp';
import { fetchNotifications } from '../support/notifications';
import {
  assignChecklistTask,
  CHECKLIST_ITEMS,
  enterNumber,
  fetchEvents,
  listFailureCodes,
  setUpAssignedTask,
  submitWithNumber,
  waitUntilSent,
} from '../support/syncScenario';
import { createTestWorkspace } from '../support/workspace';

/** Drops the first response to each write. Returns the set to which their paths are added. */
function dropFirstResponses(app: HeadlessApp) {
  const droppedPaths = new Set<string>();
  app.proxy.injectFaults(({ method, path }) => {
    if (method === 'GET' || droppedPaths.has(path)) return undefined;
    droppedPaths.add(path);
    return 'dropResponse';
  });
  return droppedPaths;
}

it('applies a create, comment, photo and submit once each when their responses are lost', async () => {
  const { app, employee, manager } = await setUpAssignedTask();
  const droppedPaths = dropFirstResponses(app);

  const input = { title: 'Spill in bay 2', dueAt: '2100-01-01T00:00:00Z' };
  const task = await app.readTask((await app.actions.createTask(input))!);
  await app.actions.startTask(task);
  await app.actions.postComment(task, { body: '@Max Manager oil', mentionIds: [manager.id] });
  await app.actions.addAttachment(task, app.device.photos.createPhoto());
  await app.actions.submitTask(task);
  while (app.listOperations().length > 0) await app.runtime.synchronize();

  expect(droppedPaths.size).toBe(6);
  const events = await fetchEvents(employee, task.id);
  expect(events.map(({ type }) => type)).toEqual([
    'created',
    'started',
    'commented',
    'attachment_added',
    'submitted',
  ]);
  expect(await fetchNotifications(manager, 'mention')).toHaveLength(1);
});

it('sends one notification for an assignment and for a submission whose responses are lost', async () => {
  const { app, manager, task } = await setUpAssignedTask();
  dropFirstResponses(app);

  await app.actions.createTask({ title: 'Order oil', dueAt: task.dueAt, assigneeId: manager.id });
  await submitWithNumber(app, task, 42);
  while (app.listOperations().length > 0) await app.runtime.synchronize();

  expect(await fetchNotifications(manager, 'new_task')).toHaveLength(1);
  expect(await fetchNotifications(manager, 'approval')).toHaveLength(1);
});

it('submits once with its number after the server hangs and the app is killed', async () => {
  const { app, employee, task } = await setUpAssignedTask();
  app.proxy.injectFaults(() => 'hang');
  await submitWithNumber(app, task, 42);

  await app.restart();

  expect(listFailureCodes(app)).toEqual([null, null]);
  expect(await app.readTask(task.id)).toMatchObject({ status: 'submitted' });
  app.proxy.injectFaults(null);
  app.proxy.dropConnections();
  await waitUntilSent(app);
  const events = await fetchEvents(employee, task.id);
  expect(events.map(({ type }) => type)).toEqual(['created', 'item_answered', 'submitted']);
  expect((await fetchTask(employee, task.id)).checklistItems[1]!.numberValue).toBe(42);
});

it.each([3, 365, -365])(
  'opens offline with its tasks and submission after the clock moves %d days',
  async (dayCount) => {
    const { app, task } = await setUpAssignedTask();
    app.setOnline(false);
    await submitWithNumber(app, task, 42);

    const clock = jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + dayCount * millisecondsInDay);
    await app.restart();
    const reopenedTask = await app.readTask(task.id);
    clock.mockRestore();

    expect(app.listTasks()).toMatchObject([
      { id: task.id, status: 'submitted', filledItemCount: 1 },
    ]);
    expect(reopenedTask.checklistItems[1]!.numberValue).toBe(42);
  },
);

it('keeps 3 MB of tasks and a queued submission on storage that refuses values over 2 MB', async () => {
  const { app, employee, manager, task } = await setUpAssignedTask();
  const { files } = app.device;
  const { writeText } = files;
  files.writeText = (name, text) =>
    text.length > 2_000_000 ? Promise.reject(new Error('Value too large')) : writeText(name, text);
  const checklistItems = Array(500).fill({ label: 'x'.repeat(120), kind: 'tick' });
  const largeTasks = await Promise.all(
    Array.from({ length: 16 }, () => assignChecklistTask(manager, employee, { checklistItems })),
  );
  await app.runtime.synchronize();
  app.setOnline(false);
  await submitWithNumber(app, task, 42);

  await app.restart();

  const contents = await Promise.all(files.listDescendants('members').map(files.readText));
  expect(contents.join('').length).toBeGreaterThan(3_000_000);
  expect(app.listTasks()).toHaveLength(17);
  expect((await app.readTask(largeTasks[15]!.id)).checklistItems).toHaveLength(500);
  expect(await app.readTask(task.id)).toMatchObject({ status: 'submitted' });
});

it('delivers other tasks past a 500 and past a task that was deleted', async () => {
  const { employee, manager } = await createTestWorkspace();
  const [first, second, third] = await Promise.all([
    assignChecklistTask(manager, employee),
    assignChecklistTask(manager, employee),
    assignChecklistTask(manager, employee),
  ]);
  const app = await startHeadlessApp(employee);
  app.setOnline(false);
  for (const task of [first, second, third]) await submitWithNumber(app, task, 42);
  await manager.api.delete(`/tasks/${second.id}`);
  const faults = [{ status: 500, html: '<h1>Server error</h1>' }];
  app.proxy.injectFaults(({ path }) => (path.includes(first.id) ? faults.pop() : undefined));

  app.setOnline(true);

  await waitUntil(() => expect(listFailureCodes(app)).toEqual(['TASK_NOT_FOUND', null]));
  expect(faults).toEqual([]);
  expect((await fetchTask(manager, first.id)).status).toBe('submitted');
  expect((await fetchTask(manager, third.id)).status).toBe('submitted');
  expect(app.listOperations()[0]).toMatchObject({
    taskId: second.id,
    change: { answer: { numberValue: 42 } },
  });
});

it.each([200, 401, 404])(
  'counts a Wi-Fi login page with status %d as no connection',
  async (status) => {
    const { app, task } = await setUpAssignedTask();
    app.proxy.injectFaults(() => ({ status, html: '<h1>Sign in to the Wi-Fi</h1>' }));

    await submitWithNumber(app, task, 42);
    await app.runtime.synchronize();

    expect(app.session.dependencies.connection.isOnline()).toBe(false);
    expect(listFailureCodes(app)).toEqual([null, null]);
    expect(app.listTasks()).toHaveLength(1);
  },
);

it('shows offline what the server later stores, for a task created and done offline', async () => {
  const { admin } = await createTestWorkspace();
  const app = await startHeadlessApp(admin);
  app.setOnline(false);
  const taskId = (await app.actions.createTask({
    title: 'Forklift check',
    dueAt: '2100-01-01T00:00:00.000Z',
    checklistItems: [...CHECKLIST_ITEMS],
  }))!;
  const task = await app.readTask(taskId);
  await app.actions.editTask(task, { title: 'Van check', description: 'Bay 2' });
  await app.actions.followTask(task);
  await submitWithNumber(app, task, 0);
  await app.actions.approveTask(await app.readTask(taskId), 'Fine');
  const { version, createdAt, updatedAt, startedAt, submittedAt, reviewedAt, ...offlineTask } =
    await app.readTask(taskId);

  await app.reconnect();

  expect(app.listOperations()).toEqual([]);
  expect(await fetchTask(admin, taskId)).toMatchObject({ ...offlineTask, status: 'approved' });
});

it('reports a write that the phone cannot store, and does not show it', async () => {
  const { app, task } = await setUpAssignedTask();
  app.setOnline(false);
  app.device.crashReporter.reportError.mockImplementation(() => {});
  app.device.files.writeText = () => Promise.reject(new Error('No space left on device'));

  expect(await enterNumber(app, task, 42)).toBe(false);
  expect((await app.readTask(task.id)).checklistItems[1]!.numberValue).toBeNull();
});

it('sends queued work from a phone whose disk has filled up', async () => {
  const { app, manager, task } = await setUpAssignedTask();
  app.setOnline(false);
  await submitWithNumber(app, task, 42);
  app.device.crashReporter.reportError.mockImplementation(() => {});
  app.device.files.writeText = () => Promise.reject(new Error('No space left on device'));

  await app.reconnect();

  expect(app.listOperations()).toEqual([]);
  expect((await fetchTask(manager, task.id)).status).toBe('submitted');
});

it('reconnects the socket when the network returns during a delivery', async () => {
  const { app, task } = await setUpAssignedTask();
  app.proxy.injectFaults(({ method }) => (method === 'PATCH' ? 'hang' : undefined));
  await enterNumber(app, task, 42);
  void app.runtime.synchronize();

  app.device.network.setConnected(false);
  app.device.network.setConnected(true);

  await waitUntil(() => expect(app.runtime.realtime.socket.connected).toBe(true));
});
