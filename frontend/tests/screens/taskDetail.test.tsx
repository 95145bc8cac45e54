/** The checklist panel and the actions of the task detail screen. */
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import type { CreateTaskInput } from '../../src/api';
import * as tickInputModule from '../../src/components/checklistPanel/TickInput';
import { assignTask, completeTask, fetchTask } from '../support/assignedTasks';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { restartApp, setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspace';

const PRESSURE_ITEM = { label: 'Pressure', kind: 'number', required: true, unit: 'psi' } as const;
const TOO_LONG_TEXT = 'a'.repeat(10_001);
const LENGTH_MESSAGE = 'Use 10,000 characters or fewer.';

async function openAssignedTask(fields: Partial<CreateTaskInput> = {}) {
  const workspace = await createTestWorkspace();
  const task = await assignTask(workspace.manager, workspace.employee, fields);
  const app = await signInAs(workspace.employee);
  await pressControl('tab', /This week/);
  await pressButton(/Forklift check/);
  await screen.findByRole('button', { name: 'Start' });

  async function fetchSyncedTask() {
    await waitUntilOutboxEmpty(app);
    return fetchTask(workspace.manager, task.id);
  }
  return { ...workspace, app, task, fetchSyncedTask };
}

function getSubmitButton() {
  return screen.getByRole('button', { name: 'Submit' });
}

describe('checklist', () => {
  it('mounts only the first of 500 rows, and renders one row for one tick', async () => {
    const renderTickRow = jest.spyOn(tickInputModule, 'default');
    const { fetchSyncedTask } = await openAssignedTask({
      checklistItems: Array.from({ length: 500 }, (_item, index) => ({
        label: `Bay ${index}`,
        kind: 'tick',
      })),
    });

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(30);
    renderTickRow.mockClear();

    await pressControl('checkbox', 'Bay 3');
    await fetchSyncedTask();

    expect(renderTickRow.mock.calls.map(([{ item }]) => item.label)).toEqual(['Bay 3']);
  });

  it('counts a number that is still in its field, and saves it once on Submit', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask({ checklistItems: [PRESSURE_ITEM] });

    await fireEventAsync.changeText(await screen.findByLabelText('Pressure'), '4');
    await fireEventAsync.changeText(screen.getByLabelText('Pressure'), '42,5');
    await pressButton('Submit');
    expect(await screen.findByText('42.5 psi')).toBeOnTheScreen();
    await pressButton('Submit for review');

    expect(await fetchSyncedTask()).toMatchObject({
      status: 'submitted',
      checklistItems: [{ numberValue: 42.5 }],
    });
    expect(app.proxy.requests.filter(({ method }) => method === 'PATCH')).toHaveLength(1);
  });

  it('saves a number that is still in its field when the screen is left', async () => {
    const { fetchSyncedTask } = await openAssignedTask({ checklistItems: [PRESSURE_ITEM] });

    await fireEventAsync.changeText(await screen.findByLabelText('Pressure'), '0');
    await pressButton('Back');

    expect((await fetchSyncedTask()).checklistItems).toMatchObject([{ numberValue: 0 }]);
  });

  it('saves a number that is still in its field when the app leaves the foreground', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask({ checklistItems: [PRESSURE_ITEM] });

    await fireEventAsync.changeText(await screen.findByLabelText('Pressure'), '-18');
    act(() => app.device.appState.setActive(false));

    expect((await fetchSyncedTask()).checklistItems).toMatchObject([{ numberValue: -18 }]);
  });

  it('saves text and choice answers, and requires a note for Could not check', async () => {
    const { fetchSyncedTask } = await openAssignedTask({
      checklistItems: [
        { label: 'Serial', kind: 'text' },
        { label: 'Fuel', kind: 'choice', options: ['Full', 'Half'] },
        { label: 'Horn', kind: 'pass_fail' },
      ],
    });

    await fillField('Serial', 'FL-204');
    await pressControl('radio', 'Half');
    await pressControl('radio', 'Could not check: Horn');
    await screen.findByText('Needs a note');
    expect(getSubmitButton()).toBeDisabled();
    await fillField('Note: Horn', 'Night shift');

    expect(getSubmitButton()).toBeEnabled();
    expect((await fetchSyncedTask()).checklistItems).toMatchObject([
      { textValue: 'FL-204' },
      { textValue: 'Half' },
      { result: 'not_checked', note: 'Night shift' },
    ]);
  });

  it('holds an answer over the length limit unsaved until it is shortened', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask({
      checklistItems: [{ label: 'Log', kind: 'text' }],
    });
    await pressButton('Start');
    app.device.dialogs.confirm.mockResolvedValueOnce(false);

    await fillField('Log', TOO_LONG_TEXT);
    await pressButton('Back');

    expect(app.device.dialogs.confirm.mock.lastCall?.[0].title).toBe('Discard changes?');
    expect(screen.getByLabelText('Log')).toHaveDisplayValue(TOO_LONG_TEXT);
    expect(screen.getByText(LENGTH_MESSAGE)).toBeOnTheScreen();
    expect((await fetchSyncedTask()).checklistItems).toMatchObject([{ textValue: null }]);
    expect(getSubmitButton()).toBeDisabled();

    await fillField('Log', TOO_LONG_TEXT.slice(1));

    expect((await fetchSyncedTask()).checklistItems[0]?.textValue).toHaveLength(10_000);
  });

  it("asks before the first answer starts tomorrow's task", async () => {
    const { app, fetchSyncedTask } = await openAssignedTask({
      recurrence: 'daily',
      dueAt: addDays(new Date(), 1).toISOString(),
      checklistItems: [{ label: 'Horn', kind: 'tick' }],
    });
    app.device.dialogs.confirm.mockResolvedValueOnce(false);

    await pressControl('checkbox', 'Horn');

    expect(app.device.dialogs.confirm.mock.lastCall?.[0].title).toBe(
      'This one is for tomorrow. Start anyway?',
    );
    expect(await fetchSyncedTask()).toMatchObject({ status: 'open', filledItemCount: 0 });
  });
});

describe('photos', () => {
  const checklistItems = [{ label: 'Forks', kind: 'photo' } as const];

  it('offers the system settings when the camera permission is denied', async () => {
    const { app } = await openAssignedTask({ checklistItems });
    app.device.photos.pickPhotos.mockResolvedValueOnce({ status: 'denied' });

    await pressButton('Take photo: Forks');

    await waitFor(() => expect(app.device.openSystemSettings).toHaveBeenCalled());
  });

  it('refuses a photo over 10 MB before it is queued', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask({ checklistItems });
    const photo = { ...app.device.photos.createPhoto(), sizeBytes: 10 * 1024 * 1024 + 1 };
    app.device.photos.pickPhotos.mockResolvedValueOnce({ status: 'picked', photos: [photo] });

    await pressButton('Choose from library: Forks');

    expect(await screen.findByText('Photo too large')).toBeOnTheScreen();
    expect((await fetchSyncedTask()).filledItemCount).toBe(0);
  });

  it('disables Submit from a refused upload until its retry succeeds', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask({ checklistItems });
    app.proxy.injectFaults(({ path }) =>
      path === '/media' ? { status: 413, html: '<h1>Too large</h1>' } : undefined,
    );

    await pressButton('Take photo: Forks');
    await screen.findByRole('button', { name: 'Retry upload of photo: Forks' });
    expect(getSubmitButton()).toBeDisabled();
    app.proxy.injectFaults(() => undefined);
    await pressButton('Retry upload of photo: Forks');

    expect((await fetchSyncedTask()).filledItemCount).toBe(1);
    expect(getSubmitButton()).toBeEnabled();
  });

  it('attaches at most 10 photos to a submission, and pages through them in the viewer', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask();
    const photos = Array.from({ length: 11 }, () => app.device.photos.createPhoto('library'));
    app.device.photos.pickPhotos.mockResolvedValueOnce({ status: 'picked', photos });
    await pressButton('Start');
    await pressButton('Submit');

    await pressButton('Choose from library: Submission');
    await screen.findByText('Photos (10 of 10)');

    expect(screen.queryByRole('button', { name: 'Take photo: Submission' })).toBeNull();
    expect((await fetchSyncedTask()).attachments).toHaveLength(10);
    await pressButton('View photo 1: Submission');
    await pressButton('Next photo');
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
    expect(screen.getByText('Chosen from the library')).toBeOnTheScreen();
  });
});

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
    await pressButton('Open menu');
    await pressButton('Assets');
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
