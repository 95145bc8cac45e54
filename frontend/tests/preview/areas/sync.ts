/** Work without a connection, uploads, overwrites and the Sync screen. */
import type { Member, Task } from '../../../src/api';
import type { Preview } from '../Preview';

const CHECKLIST_ITEMS = [
  { label: 'Lip extends fully', kind: 'tick' },
  { label: 'Hydraulic pressure', kind: 'number', unit: 'bar' },
  { label: 'Hinge', kind: 'photo' },
];

async function createTask(preview: Preview, title: string) {
  const { api } = await preview.server.getSession('employee');
  const { data: members } = await api.get<{ items: Member[] }>('/members');
  const { data: task } = await api.post<Task>('/tasks', {
    title,
    dueAt: new Date(new Date().setHours(0, 0, 0, 0)),
    checklistItems: CHECKLIST_ITEMS,
    followerIds: members.items
      .filter(({ active }) => active)
      .slice(0, 4)
      .map(({ id }) => id),
  });
  return task;
}

function scrollToButton(preview: Preview, name: string) {
  const button = preview.page.getByRole('button', { name }).last();
  return button.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function captureRefusedWork(preview: Preview) {
  const task = await createTask(preview, 'Dock leveller check');
  await createTask(preview, 'Roller shutter and safety edge inspection, north loading bay');
  await preview.openApp('employee');
  await preview.pressButton(/Roller shutter/);
  await scrollToButton(preview, 'Write a comment');
  await preview.saveScreenshots('followers');
  await preview.setOnline(false);
  await preview.pressButton('Write a comment');
  await preview.fillField('Comment', 'The safety edge sticks when it is cold.');
  await preview.pressButton('Post');
  await scrollToButton(preview, 'Write a comment');
  await preview.saveScreenshots('offline-comment');
  await preview.pressButton('Back');

  await preview.pressButton(/Dock leveller check/);
  await preview.pressControl('checkbox', 'Lip extends fully');
  await preview.fillField('Hydraulic pressure', '142');
  await preview.pickFile('Take photo: Hinge');
  await scrollToButton(preview, 'View photo: Hinge');
  await preview.saveScreenshots('offline-task');
  await preview.pressButton('Back');
  await preview.saveScreenshots('pending-rows');
  await preview.pressButton('View');
  await preview.saveScreenshots('waiting');

  await (await preview.server.getSession('employee')).api.delete(`/tasks/${task.id}`);
  await preview.setOnline(true);
  await preview.page.getByText('Copy to a new task').waitFor();
  await preview.saveScreenshots('refused');
  await preview.pressButton('Open task: Dock leveller check');
  await preview.saveScreenshots('refused-task');

  await preview.pressButton('See why');
  await preview.pressButton('Copy to a new task');
  await preview.page.getByText('Everything is synced').last().waitFor();
  await preview.saveScreenshots('empty');
}

async function captureUpload(preview: Preview) {
  await createTask(preview, 'Tail lift check');
  await preview.openApp('employee');
  await preview.pressButton(/Tail lift check/);
  await preview.page.route('**/media', (route) => route.fulfill({ status: 413 }));
  await preview.pickFile('Take photo: Hinge');
  await scrollToButton(preview, 'Retry upload');
  await preview.saveScreenshots('upload-refused');

  await preview.page.unrouteAll();
  const devTools = await preview.page.context().newCDPSession(preview.page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 1500,
  });
  await preview.pressButton(/^Retry upload/);
  await preview.saveScreenshots('upload-progress');
}

async function captureOverwrite(preview: Preview) {
  const task = await createTask(preview, 'Pallet wrapper check');
  await preview.openApp('employee');
  await preview.pressButton(/Pallet wrapper check/);
  await preview.pressButton('More actions');
  await preview.pressButton('Edit');
  await preview.setOnline(false);
  await preview.fillField('Title', 'Pallet wrapper service');
  await preview.pressButton('Save task');
  const { api } = await preview.server.getSession('admin');
  await api.patch(`/tasks/${task.id}`, { title: 'Stretch wrapper check' });
  await preview.setOnline(true);
  await preview.page.getByText('Your change replaced another edit').waitFor();
  await preview.saveScreenshots('overwrite-toast');
}

async function captureEmptyCache(preview: Preview) {
  await preview.openApp('employee');
  await preview.page.getByText('Pallet wrapper service').waitFor();
  await preview.setOnline(false);
  await preview.page.getByLabel(/^Notifications/).click();
  await preview.saveScreenshots('needs-connection');
}

export default async function captureSync(preview: Preview) {
  await captureRefusedWork(preview);
  await captureUpload(preview);
  await captureOverwrite(preview);
  await captureEmptyCache(preview);
}
