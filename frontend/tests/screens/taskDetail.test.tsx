/** The actions of the task detail screen. */
import { screen } from '@testing-library/react-native';

import { assignTask, completeTask, fetchTask } from '../support/assignedTasks';
import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import {
  LENGTH_MESSAGE,
  openAssignedTask,
  PRESSURE_ITEM,
  TOO_LONG_TEXT,
} from '../support/openAssignedTask';
import { restartApp, setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspace';

describe('actions', () => {
  it('keeps the Submit note across a restart', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask();
    await pressButton('Start');
    await pressButton('Submit');
    await fillField('Note', 'Left tyre is worn');
    await waitUntilOutboxEmpty(app);

    await restartApp(app);
    await pressButton(/Forklift check/);
    await pressButton('Submit');
    await pressButton('Submit for review');

    expect((await fetchSyncedTask()).submittedNote).toBe('Left tyre is worn');
  });

  it('refuses a Submit note over the length limit, and keeps its text', async () => {
    const { fetchSyncedTask } = await openAssignedTask();
    await pressButton('Start');
    await pressButton('Submit');

    await fillField('Note', TOO_LONG_TEXT);
    await pressButton('Submit for review');

    expect(screen.getByText(LENGTH_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(TOO_LONG_TEXT);
    expect((await fetchSyncedTask()).status).toBe('in_progress');
  });

  it('submits Not done offline, with a reason in place of the required answers', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask({ checklistItems: [PRESSURE_ITEM] });
    setOnline(app, false);
    await pressButton('More actions');
    await pressButton('Mark as not done');

    await pressButton('Submit as not done');
    await screen.findByText('Enter a reason.');
    await pressControl('radio', 'Off sick');
    await pressButton('Submit as not done');
    await screen.findAllByText(/^Not done/);
    setOnline(app, true);

    expect(await fetchSyncedTask()).toMatchObject({
      status: 'submitted',
      notDoneReason: 'Off sick',
    });
  });

  it("takes a colleague's unstarted task on an asset while offline", async () => {
    const { admin, employee, colleague } = await createTestWorkspace();
    const { data: asset } = await admin.api.post('/assets', { name: 'Van 3', type: 'vehicle' });
    const task = await assignTask(admin, employee, { assetId: asset.id });
    const app = await signInAs(colleague);
    await openMenuItem('Assets');
    await pressButton(/Van 3/);
    await pressButton(/Forklift check/);
    await screen.findByRole('button', { name: 'Take this task' });
    setOnline(app, false);

    await pressButton('Take this task');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
    setOnline(app, true);
    await waitUntilOutboxEmpty(app);
    expect((await fetchTask(admin, task.id)).assigneeId).toBe(colleague.id);
  });

  it("shows an asset's open fault on its other task until that task is approved", async () => {
    const { admin, employee, colleague } = await createTestWorkspace();
    const { data: asset } = await admin.api.post('/assets', { name: 'Van 3', type: 'vehicle' });
    const failedTask = await assignTask(admin, colleague, {
      assetId: asset.id,
      checklistItems: [{ label: 'Brakes', kind: 'pass_fail' }],
    });
    await completeTask(colleague, failedTask, [{ result: 'fail', note: 'Pedal is soft' }]);
    const task = await assignTask(admin, employee, { title: 'Wash the van', assetId: asset.id });
    await completeTask(employee, task);
    await signInAs(employee);
    await pressButton(/Wash the van/);
    await screen.findByText('Open fault: Brakes');

    await admin.api.post(`/tasks/${task.id}/approve`, {});

    await screen.findByText('Approved by Ada Admin');
    expect(screen.queryByText('Open fault: Brakes')).not.toBeOnTheScreen();
  });

  it('shows the old and the new value in History', async () => {
    const { fetchSyncedTask } = await openAssignedTask({ checklistItems: [PRESSURE_ITEM] });
    await fillField('Pressure', '40');
    await fillField('Pressure', '42');
    await fetchSyncedTask();

    await pressButton('More actions');
    await pressButton('History');

    expect(await screen.findByText('40 psi → 42 psi')).toBeOnTheScreen();
  });

  it('stops the series when "This and future tasks" is deleted', async () => {
    const { employee } = await createTestWorkspace();
    const task = await assignTask(employee, employee, { recurrence: 'daily' });
    const app = await signInAs(employee);
    app.device.dialogs.chooseOption.mockResolvedValueOnce('future');
    await pressButton(/Forklift check/);

    await pressButton('More actions');
    await pressButton('Delete');

    await waitUntilOutboxEmpty(app);
    const { data: series } = await employee.api.get(`/task-series/${task.seriesId!}`);
    expect(series.stoppedAt).toEqual(expect.any(String));
  });

  it('says so when the open task is deleted on another device', async () => {
    const { manager, task } = await openAssignedTask();

    await manager.api.delete(`/tasks/${task.id}`);

    expect(await screen.findByText('This task is no longer available')).toBeOnTheScreen();
  });
});
