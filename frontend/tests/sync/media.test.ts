/** Photos in the outbox, against the real server. */
import { getMessageForCode } from '../../src/services/errorMessages';
import { fetchTask } from '../support/assignedTasks';
import {
  listFailureCodes,
  setUpAssignedTask,
  submitWithNumber,
  takeItemPhoto,
  waitUntilSent,
} from '../support/syncScenario';

const TOO_LARGE_RESPONSE = { status: 413, html: '<h1>Request Entity Too Large</h1>' };

async function setUpRefusedPhoto() {
  const scenario = await setUpAssignedTask();
  const { app, task } = scenario;
  app.proxy.injectFaults(({ path }) => (path === '/media' ? TOO_LARGE_RESPONSE : undefined));
  await takeItemPhoto(app, task);
  await submitWithNumber(app, task, 42);
  await app.runtime.synchronize();
  return scenario;
}

it('uploads a photo after the cache directory is emptied and the documents path changes', async () => {
  const { app, manager, task } = await setUpAssignedTask();
  app.setOnline(false);
  await takeItemPhoto(app, task);
  app.device.files.clearCacheDirectory();
  app.device.files.moveDocumentsDirectory();

  await app.restart();
  await app.reconnect();

  const { photoKey, photoSource } = (await fetchTask(manager, task.id)).checklistItems[2]!;
  expect(photoSource).toBe('camera');
  expect((await manager.api.get(`/media/${photoKey!}`)).headers['content-type']).toBe('image/jpeg');
  expect(app.device.files.listDescendants(app.runtime.directories.uploads)).toEqual([]);
});

it('delivers exactly 10 photos when the connection drops after the fourth', async () => {
  const { app, manager, task } = await setUpAssignedTask();
  app.setOnline(false);
  for (let index = 0; index < 10; index += 1) {
    await app.actions.addAttachment(task, app.device.photos.createPhoto());
  }
  await submitWithNumber(app, task, 42);
  let uploadCount = 0;
  app.proxy.injectFaults(({ path }) =>
    path === '/media' && ++uploadCount > 4 ? 'dropRequest' : undefined,
  );

  app.setOnline(true);
  await app.runtime.synchronize();

  const partialTask = await fetchTask(manager, task.id);
  expect(partialTask.attachments).toHaveLength(4);
  expect(partialTask.status).toBe('open');
  expect(listFailureCodes(app)).toEqual(Array(8).fill(null));

  await app.reconnect();

  const submittedTask = await fetchTask(manager, task.id);
  expect(submittedTask.attachments).toHaveLength(10);
  expect(submittedTask.status).toBe('submitted');
});

it("gives a size message for a proxy's 413, holds the submission and does not retry", async () => {
  const { app, task } = await setUpRefusedPhoto();

  await app.restart();
  await app.runtime.synchronize();

  expect(listFailureCodes(app)).toEqual(['PAYLOAD_TOO_LARGE', null, null]);
  expect(getMessageForCode('PAYLOAD_TOO_LARGE')).toMatch(/too large/);
  expect(app.proxy.requests.filter(({ path }) => path === '/media')).toHaveLength(1);
  expect((await app.readTask(task.id)).status).toBe('in_progress');
});

it('sends a refused photo again on retry', async () => {
  const { app, manager, task } = await setUpRefusedPhoto();
  app.proxy.injectFaults(null);

  await app.runtime.writer.retryTask(task.id);

  await waitUntilSent(app);
  expect((await fetchTask(manager, task.id)).checklistItems[2]!.photoKey).not.toBeNull();
});

it('replaces a refused photo with a new one and deletes the refused file', async () => {
  const { app, manager, task } = await setUpRefusedPhoto();
  app.proxy.injectFaults(null);

  await takeItemPhoto(app, task);

  await waitUntilSent(app);
  expect((await fetchTask(manager, task.id)).status).toBe('submitted');
  expect(app.device.files.listDescendants(app.runtime.directories.uploads)).toEqual([]);
});
