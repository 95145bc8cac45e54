/** Queued work that meets a change made elsewhere, against the real server. */
import Toast from 'react-native-toast-message';

import { copyToNewTask } from '../../src/sync/outbox/copyToNewTask';
import { fetchTask } from '../support/assignedTasks';
import { startHeadlessApp, type HeadlessApp } from '../support/HeadlessApp';
import {
  enterNumber,
  listFailureCodes,
  setUpAssignedTask,
  submitWithNumber,
  takeItemPhoto,
  waitUntilSent,
} from '../support/syncScenario';

async function setUpWorkOnDeletedTask() {
  const scenario = await setUpAssignedTask();
  const { app, manager, task } = scenario;
  await app.actions.answerItem(task.id, task.checklistItems[0]!.id, { checked: true });
  await waitUntilSent(app);
  app.setOnline(false);
  await takeItemPhoto(app, task);
  await submitWithNumber(app, task, 42);
  await manager.api.delete(`/tasks/${task.id}`);
  await app.reconnect();
  return scenario;
}

function copyWork(app: HeadlessApp, taskId: string) {
  return copyToNewTask(app.device, app.runtime.writer, app.member, taskId);
}

it('lets the later edit win per field and reports the overwrite', async () => {
  const { admin, manager, task } = await setUpAssignedTask();
  const showToast = jest.spyOn(Toast, 'show');
  const app = await startHeadlessApp(manager);
  app.setOnline(false);
  await app.actions.editTask(task, { title: 'Offline title' });
  await admin.api.patch(`/tasks/${task.id}`, { title: 'Online title', description: 'Bay 2' });

  await app.reconnect();

  expect(await app.readTask(task.id)).toMatchObject({
    title: 'Offline title',
    description: 'Bay 2',
  });
  expect(showToast).toHaveBeenCalledWith(
    expect.objectContaining({
      text1: 'Your change replaced another edit',
      text2: 'Forklift check: title',
    }),
  );
});

it('replaces a refused number with the corrected one, ahead of the held submission', async () => {
  const { app, manager, task } = await setUpAssignedTask();
  app.setOnline(false);
  await submitWithNumber(app, task, 90);
  const checklistItems = [{ ...task.checklistItems[1], max: 50 }];
  await manager.api.patch(`/tasks/${task.id}`, { checklistItems });
  await app.reconnect();
  expect(listFailureCodes(app)).toEqual(['NUMBER_OUT_OF_RANGE', null]);

  await enterNumber(app, task, 45);

  await waitUntilSent(app);
  expect(await fetchTask(manager, task.id)).toMatchObject({
    status: 'submitted',
    checklistItems: [{ numberValue: 45 }],
  });
});

it('completes a submission that was refused for a newly required item, with its note', async () => {
  const { app, manager, task } = await setUpAssignedTask();
  app.setOnline(false);
  await submitWithNumber(app, task, 42);
  const checklistItems = task.checklistItems.slice(1).map((item) => ({ ...item, required: true }));
  await manager.api.patch(`/tasks/${task.id}`, { checklistItems });
  await app.reconnect();
  expect(listFailureCodes(app)).toEqual(['CHECKLIST_INCOMPLETE']);

  await takeItemPhoto(app, task);
  await app.actions.submitTask(task);

  await waitUntilSent(app);
  expect(await fetchTask(manager, task.id)).toMatchObject({
    status: 'submitted',
    submittedNote: 'All done',
  });
});

it('does not apply a queued approval to a submission that its author has not seen', async () => {
  const { admin, employee, manager, task } = await setUpAssignedTask({ checklistItems: [] });
  await employee.api.post(`/tasks/${task.id}/start`);
  await employee.api.post(`/tasks/${task.id}/submit`);
  const app = await startHeadlessApp(manager);
  app.setOnline(false);
  await app.actions.approveTask(await app.readTask(task.id));
  await admin.api.post(`/tasks/${task.id}/return`, { note: 'Do it again' });
  await employee.api.post(`/tasks/${task.id}/start`);
  await employee.api.post(`/tasks/${task.id}/submit`);

  await app.reconnect();

  expect(listFailureCodes(app)).toEqual(['SUBMISSION_CHANGED']);
  expect(app.listTasks()).toMatchObject([{ status: 'submitted' }]);
});

it('copies synced and unsent work of a deleted task to a new task', async () => {
  const { app, manager, task } = await setUpWorkOnDeletedTask();

  const copyId = await copyWork(app, task.id);

  await waitUntilSent(app);
  expect(await fetchTask(manager, copyId)).toMatchObject({
    title: 'Forklift check',
    status: 'submitted',
    submittedNote: 'All done',
    checklistItems: [{ checked: true }, { numberValue: 42 }, { photoKey: expect.any(String) }],
  });
  expect(app.listTasks()).toMatchObject([{ id: copyId }]);
});

it('copies unsent answers when the cache no longer has their task', async () => {
  const { app, manager, task } = await setUpWorkOnDeletedTask();
  await app.device.files.deleteDirectory(app.runtime.directories.cache);
  await app.restart();

  const copyId = await copyWork(app, task.id);

  await waitUntilSent(app);
  expect((await fetchTask(manager, copyId)).checklistItems).toMatchObject([
    { label: 'Forks', photoKey: expect.any(String) },
    { label: 'Tyre pressure', numberValue: 42 },
  ]);
});

it.each([
  ['has been sent', true],
  ['is still queued', false],
])(
  'creates one task when a copy is repeated, and the interrupted one %s',
  async (_name, isSent) => {
    const { app, employee, task } = await setUpWorkOnDeletedTask();
    app.setOnline(false);
    jest.spyOn(app.device.files, 'deleteFile').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(copyWork(app, task.id)).rejects.toThrow('Interrupted');
    await app.restart();
    if (isSent) await app.reconnect();

    const copyId = await copyWork(app, task.id);
    await app.reconnect();

    expect(app.listOperations()).toEqual([]);
    const { data } = await employee.api.get('/tasks?scope=assigned');
    expect(data.items).toMatchObject([{ id: copyId, status: 'submitted', filledItemCount: 3 }]);
  },
);
