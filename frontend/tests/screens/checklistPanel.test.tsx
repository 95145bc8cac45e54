/** Answers and photos on the task detail screen. */
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import * as tickInputModule from '../../src/components/checklistPanel/TickInput';
import { fillField, pressButton, pressControl } from '../support/interactions';
import {
  LENGTH_MESSAGE,
  openAssignedTask,
  PRESSURE_ITEM,
  TOO_LONG_TEXT,
} from '../support/openAssignedTask';
import { restartApp } from '../support/renderApp';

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

  it('says that an item was removed while its answer was being typed', async () => {
    const { app, manager, task } = await openAssignedTask({ checklistItems: [PRESSURE_ITEM] });
    await fireEventAsync.changeText(await screen.findByLabelText('Pressure'), '42');

    await manager.api.patch(`/tasks/${task.id}`, { checklistItems: [] });

    expect(await screen.findByText('This item was removed from the checklist.')).toBeOnTheScreen();
    expect(app.device.crashReporter.reportError).not.toHaveBeenCalled();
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

  it('recovers the photo of an item when the app restarts behind the camera', async () => {
    const { app, fetchSyncedTask } = await openAssignedTask({ checklistItems });
    const { photos } = app.device;
    photos.pickPhotos.mockReturnValueOnce(new Promise(jest.fn()));
    photos.recoverCameraPhoto.mockResolvedValueOnce(photos.createPhoto('camera'));
    await pressButton('Take photo: Forks');

    await restartApp(app);
    await pressControl('tab', /This week/);
    await pressButton(/Forklift check/);
    await screen.findByRole('button', { name: /View photo.*Forks/ });

    expect((await fetchSyncedTask()).filledItemCount).toBe(1);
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
