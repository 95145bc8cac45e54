/** Running an SOP without a connection, and acknowledging a changed one. */
import { screen, waitFor } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';

import { createDriverRole, createTestSop, openSopLibrary } from '../support/content';
import { SAMPLE_PHOTO } from '../support/device/fakeMedia';
import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import { openNotificationsTab } from '../support/notifications';
import { restartApp, setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { createTestWorkspace, type TestMember } from '../support/workspace';

async function uploadPhoto(member: TestMember): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(SAMPLE_PHOTO)]));
  return (await member.api.post('/media', form)).data.mediaKey;
}

it('gives the reviewer the photo and voice note of an SOP that was run offline', async () => {
  const { manager, employee } = await createTestWorkspace();
  const mediaKey = await uploadPhoto(manager);
  const sop = await createTestSop(manager, {
    steps: [{ text: 'Check the tyres', mediaKey }, { text: 'Start the engine' }],
  });
  const { data: task } = await manager.api.post('/tasks', {
    title: 'Morning check',
    assigneeId: employee.id,
    dueAt: endOfDay(new Date()),
    sopId: sop.id,
  });
  const app = await signInAs(employee);
  await waitFor(() => {
    expect(app.device.files.listDescendants('members').join()).toContain(mediaKey);
    expect(app.proxy.requests.map(({ path }) => path).join()).toContain('/tasks/batch');
  });
  await pressButton(/Morning check/);
  await screen.findByRole('button', { name: 'Run SOP' });

  setOnline(app, false);
  await manager.api.patch(`/sops/${sop.id}`, { baseVersion: 1, steps: [{ text: 'Rewritten' }] });
  await pressButton('Run SOP');
  await pressButton('Take photo: Step 1');
  await screen.findByRole('button', { name: /View photo: Step 1/ });
  await pressButton('Next step');

  await restartApp(app);
  await pressButton(/Morning check/);
  await pressButton('Resume SOP');
  await pressButton('Record voice note');
  await pressButton('Stop recording');
  await screen.findByRole('button', { name: 'Record again' });
  await pressButton('Finish');
  await pressButton('Submit');
  await pressButton('Submit for review');
  setOnline(app, true);
  await waitUntilOutboxEmpty(app);

  expect((await manager.api.get(`/tasks/${task.id}`)).data).toMatchObject({
    status: 'submitted',
    sopVersion: 1,
    attachments: [
      { type: 'image', stepId: sop.steps[0]!.id },
      { type: 'audio', stepId: sop.steps[1]!.id },
    ],
  });
  const { device } = await signInAs(manager);
  await openMenuItem(/^Review/);
  await pressButton(/Morning check/);
  expect(await screen.findByText('Check the tyres')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /View photo: Step 1/ })).toBeOnTheScreen();
  await pressButton('Play voice note: Step 2');
  const [{ uri, headers }] = device.audio.createPlayer.mock.lastCall!;
  expect((await manager.api.get(uri, { headers })).headers['content-type']).toMatch(/^audio\//);
});

it('shows the manager which of two members acknowledged a changed SOP', async () => {
  const { admin, manager, employee, colleague } = await createTestWorkspace();
  await createDriverRole(admin, await createTestSop(manager), [employee, colleague]);
  const managerApp = await signInAs(manager);
  await openSopLibrary();
  await pressButton(/Van inspection/);
  await pressButton('Edit SOP');
  await pressButton(/Edit step 2/);
  await fillField('What to do', 'Test the brakes');
  await pressButton('Done');
  await pressControl('switch', /Ask people to read it/);
  await pressButton('Save SOP');
  await screen.findByText('Asked for version 2');

  await signInAs(employee);
  await openNotificationsTab();
  await pressButton(/Van inspection/);
  expect(await screen.findByText('1 step changed since version 1')).toBeOnTheScreen();
  expect(screen.getByText('Before: Start the engine')).toBeOnTheScreen();
  await pressButton('I have read this');
  await screen.findByText('Confirmed as read');

  await restartApp(managerApp);
  await openSopLibrary();
  await pressButton(/Van inspection/);
  await pressButton(/Who has read it/);
  expect(await screen.findByText('1 of 2 confirmed')).toBeOnTheScreen();
  const rowTexts = screen
    .getAllByText(/^(Eve Employee|Cal Colleague|Read|Not yet)$/)
    .map((text) => text.props.children);
  expect(rowTexts).toEqual(['Cal Colleague', 'Not yet', 'Eve Employee', 'Read']);
});
