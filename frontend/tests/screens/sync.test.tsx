/** What the screens show while work is unsent, against the real server. */
import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { fetchTask } from '../support/assignedTasks';
import { openChecklistTask, submitChecklistTask } from '../support/checklistTaskFlows';
import { createTestSop } from '../support/content';
import { createFakeDevice } from '../support/device/fakeDevice';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { openNotificationsTab } from '../support/notifications';
import { restartApp, setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { assignChecklistTask, fetchEvents } from '../support/syncScenario';
import { createTestWorkspace } from '../support/workspace';

const PENDING_ROW_NAME = /Forklift check, Submitted.*Pending sync/;

async function openTaskWithSop(device = createFakeDevice()) {
  const { manager, employee } = await createTestWorkspace();
  const sop = await createTestSop(manager);
  const task = await assignChecklistTask(manager, employee, { sopId: sop.id });
  const app = await signInAs(employee, device);
  await openChecklistTask();
  return { app, manager, task };
}

it('shows Pending sync after a restart while the server hangs, then submits once', async () => {
  const { app, manager, task } = await openTaskWithSop();
  app.proxy.injectFaults(() => 'hang');
  await submitChecklistTask();

  await restartApp(app);
  expect(await screen.findByRole('button', { name: PENDING_ROW_NAME })).toBeOnTheScreen();
  app.proxy.injectFaults(null);
  app.proxy.dropConnections();
  await waitUntilOutboxEmpty(app);

  const events = await fetchEvents(manager, task.id);
  expect(events.map(({ type }) => type)).toEqual(['created', 'item_answered', 'submitted']);
  await waitFor(() => expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen());
});

it('has the task, its SOP and the submission offline three days and one app update later', async () => {
  const { app } = await openTaskWithSop();
  const { files } = app.device;
  await waitFor(async () => {
    const contents = await Promise.all(files.listDescendants('members').map(files.readText));
    expect(contents.join()).toContain('Sign the log');
  });
  setOnline(app, false);
  await submitChecklistTask();

  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now');
  clock.mockImplementation(() => getRealTime() + 3 * millisecondsInDay);
  try {
    files.moveDocumentsDirectory();
    await restartApp(app);
    await pressButton(PENDING_ROW_NAME);
    expect(await screen.findByText('42 psi')).toBeOnTheScreen();
    await pressButton(/Van inspection/);
    expect(await screen.findByText('Sign the log')).toBeOnTheScreen();
  } finally {
    clock.mockRestore();
  }
});

it('says that a screen with nothing cached needs a connection, and loads it on reconnect', async () => {
  const { app } = await openTaskWithSop();
  await pressButton('Back');
  setOnline(app, false);

  await openNotificationsTab();
  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
  setOnline(app, true);

  expect(await screen.findByText('Max Manager assigned this task to you')).toBeOnTheScreen();
});

describe('after a proxy refuses a photo with 413', () => {
  async function refusePhoto() {
    const { app } = await openTaskWithSop();
    app.proxy.injectFaults(({ path }) =>
      path === '/media' ? { status: 413, html: '<h1>Too large</h1>' } : undefined,
    );
    await pressButton('Take photo: Forks');
    await screen.findByRole('button', { name: 'Retry upload of photo: Forks' });
  }

  it('gives the size message on the Sync screen, which leads to the task', async () => {
    await refusePhoto();
    await pressControl('alert', /Could not sync/);
    await pressButton('Back');

    await pressButton('See why');
    expect(await screen.findByText(/too large/)).toBeOnTheScreen();
    await pressButton('Open task: Forklift check');

    expect(await screen.findByRole('button', { name: /^Retry upload/ })).toBeOnTheScreen();
  });

  it('marks a comment that is held behind it as not sent', async () => {
    await refusePhoto();

    await pressButton('Write a comment');
    await fillField('Comment', 'Left fork is worn');
    await pressButton('Post');

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });
});

it('reads numbers as they are typed on a German phone', async () => {
  const device = createFakeDevice();
  const locale = { ...device.getLocale(), languageTag: 'de-DE', decimalSeparator: ',' };
  device.getLocale.mockReturnValue(locale);
  const { app, manager, task } = await openTaskWithSop(device);

  async function enterText(text: string) {
    await fillField('Tyre pressure', text);
    await waitUntilOutboxEmpty(app);
    const { checklistItems, filledItemCount } = await fetchTask(manager, task.id);
    return {
      storedValue: checklistItems[1]!.numberValue,
      filledItemCount,
      error: screen.queryByText(/^Enter a number/)?.props.children,
    };
  }

  const filledState = { storedValue: 12.5, filledItemCount: 1 };
  expect(await enterText('12,5')).toEqual(filledState);
  expect(await enterText('100,5')).toEqual({
    ...filledState,
    error: 'Enter a number from 0 to 100.',
  });
  expect(await enterText('12abc')).toEqual({ ...filledState, error: 'Enter a number.' });
  expect(await enterText('0')).toEqual({ storedValue: 0, filledItemCount: 1 });
  expect(await enterText('')).toEqual({ storedValue: null, filledItemCount: 0 });
});
