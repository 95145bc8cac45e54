/** Work without a connection, through the whole app against the real server. */
import { screen } from '@testing-library/react-native';

import { fetchTask } from '../support/assignedTasks';
import { openChecklistTask, submitChecklistTask } from '../support/checklistTaskFlows';
import { openMenuItem, pressButton, pressControl } from '../support/interactions';
import { restartApp, setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { assignChecklistTask } from '../support/syncScenario';
import { createTestWorkspace } from '../support/workspace';

async function submitOffline() {
  const workspace = await createTestWorkspace();
  const task = await assignChecklistTask(workspace.manager, workspace.employee);
  const app = await signInAs(workspace.employee);
  await openChecklistTask();
  setOnline(app, false);
  await pressControl('checkbox', 'Horn works');
  await submitChecklistTask();
  return { ...workspace, task, app };
}

async function openRefusedSubmission() {
  const scenario = await submitOffline();
  await scenario.manager.api.delete(`/tasks/${scenario.task.id}`);
  setOnline(scenario.app, true);
  await pressButton('See why');
  return scenario;
}

it('shows an offline submission as pending sync, then as submitted on a second device', async () => {
  const { app, manager, task } = await submitOffline();

  await restartApp(app);
  expect(
    await screen.findByRole('button', { name: /Forklift check, Submitted.*Pending sync/ }),
  ).toBeOnTheScreen();
  expect((await fetchTask(manager, task.id)).status).toBe('open');

  setOnline(app, true);
  await waitUntilOutboxEmpty(app);
  await signInAs(manager);
  await pressControl('tab', /Delegated by me/);
  await pressButton(/Forklift check, Submitted/);

  expect(await screen.findByText('42 psi')).toBeOnTheScreen();
});

it('shows what was entered for a deleted task, and copies it to a new task', async () => {
  const { app, employee } = await openRefusedSubmission();
  expect(await screen.findByText('42 psi')).toBeOnTheScreen();
  expect(screen.getAllByText(/This task was deleted/)).not.toEqual([]);

  await pressButton('Copy to a new task');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  await waitUntilOutboxEmpty(app);
  const { data } = await employee.api.get('/tasks?scope=assigned');
  expect(data.items).toMatchObject([{ status: 'submitted', filledItemCount: 2 }]);
});

it('discards refused work only after a confirmation', async () => {
  const { app } = await openRefusedSubmission();
  app.device.dialogs.confirm.mockResolvedValueOnce(false);

  await pressButton('Discard');
  expect(screen.getByText('42 psi')).toBeOnTheScreen();
  await pressButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('warns before signing out with unsent work', async () => {
  const { app } = await submitOffline();
  await restartApp(app);
  app.device.dialogs.confirm.mockResolvedValueOnce(false);

  await openMenuItem('Settings');
  await pressButton('Sign out');

  expect(app.device.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Some of your work has not been sent' }),
  );
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
