/** Work without a connection, and the Sync screen. */
import type { Task } from '../../../src/api';
import type { Preview } from '../Preview';

export default async function captureSync(preview: Preview) {
  const { api } = await preview.server.getSession('employee');
  const { data: task } = await api.post<Task>('/tasks', {
    title: 'Dock leveller check',
    dueAt: new Date(new Date().setHours(0, 0, 0, 0)),
    checklistItems: [
      { label: 'Lip extends fully', kind: 'tick' },
      { label: 'Hydraulic pressure', kind: 'number', unit: 'bar' },
    ],
  });

  await preview.openApp('employee');
  await preview.pressButton(/Dock leveller check/);
  await preview.page.getByText('Lip extends fully').waitFor();
  await preview.setOnline(false);
  await preview.pressControl('checkbox', 'Lip extends fully');
  await preview.fillField('Hydraulic pressure', '142');
  await preview.saveScreenshots('offline-task');
  await preview.pressButton('View');
  await preview.saveScreenshots('waiting');

  await api.delete(`/tasks/${task.id}`);
  await preview.setOnline(true);
  await preview.page.getByText('Copy to a new task').waitFor();
  await preview.saveScreenshots('refused');
  await preview.pressButton('Back');
  await preview.saveScreenshots('refused-task');

  await preview.pressButton('See why');
  await preview.pressButton('Copy to a new task');
  await preview.page.getByText('Everything is synced').waitFor();
  await preview.saveScreenshots('empty');
}
