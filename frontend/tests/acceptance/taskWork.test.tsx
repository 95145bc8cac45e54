/** Doing, submitting and reviewing a task, through the whole app against the real server. */
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { assignTask, completeTask, fetchTask } from '../support/assignedTasks';
import {
  fillField,
  openMenuItem,
  pickDate,
  pressButton,
  pressControl,
} from '../support/interactions';
import { signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspace';

it('shows an inline error for 140 in a range of 0 to 100, and saves nothing', async () => {
  const { manager, employee } = await createTestWorkspace();
  const task = await assignTask(manager, employee, {
    checklistItems: [{ label: 'Battery', kind: 'number', min: 0, max: 100 }],
  });
  const app = await signInAs(employee);
  await pressButton(/Forklift check/);
  await pressButton('Start');

  await fillField('Battery', '140');

  expect(await screen.findByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await pressButton('Back');
  await waitUntilOutboxEmpty(app);
  expect((await fetchTask(manager, task.id)).checklistItems).toMatchObject([{ numberValue: null }]);
});

it('records a fridge reading of 9 against an expected 0 to 5 with its action', async () => {
  const { manager, employee } = await createTestWorkspace();
  const task = await assignTask(manager, employee, {
    title: 'Cold store check',
    checklistItems: [
      {
        label: 'Fridge',
        kind: 'number',
        required: true,
        expectedMin: 0,
        expectedMax: 5,
        unit: '°C',
      },
    ],
  });
  const app = await signInAs(employee);
  await pressButton(/Cold store check/);

  await fillField('Fridge', '9');
  expect(await screen.findByText('This reading is outside the expected range.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await fillField('Action taken: Fridge', 'Moved the stock to fridge 2');
  await pressButton('Submit');
  await pressButton('Submit for review');

  await waitUntilOutboxEmpty(app);
  expect(await fetchTask(manager, task.id)).toMatchObject({
    status: 'submitted',
    flaggedItemCount: 1,
    checklistItems: [{ numberValue: 9, note: 'Moved the stock to fridge 2' }],
  });
});

it('submits a three-tick check in 6 taps from Today', async () => {
  const { manager, employee } = await createTestWorkspace();
  const task = await assignTask(manager, employee, {
    checklistItems: ['Horn', 'Lights', 'Tyres'].map((label) => ({
      label,
      kind: 'tick',
      required: true,
    })),
  });
  const app = await signInAs(employee);

  await pressButton(/Forklift check/);
  await pressControl('checkbox', 'Horn');
  await pressControl('checkbox', 'Lights');
  await pressControl('checkbox', 'Tyres');
  await pressButton('Submit');
  await pressButton('Submit for review');

  await waitUntilOutboxEmpty(app);
  expect(app.device.dialogs.confirm).not.toHaveBeenCalled();
  expect(await fetchTask(manager, task.id)).toMatchObject({
    status: 'submitted',
    filledItemCount: 3,
  });
});

it('exports 31 days of checks on Van 3 as 31 rows, with the missed day visible', async () => {
  const { admin, employee } = await createTestWorkspace();
  const { data: asset } = await admin.api.post('/assets', { name: 'Van 3', type: 'vehicle' });
  // The server's clock is the real one, so the month is the 31 days before today.
  const firstDay = addDays(new Date().setHours(9, 0, 0, 0), -31);
  const missedDayIndex = 6;
  for (let dayIndex = 0; dayIndex < 31; dayIndex += 1) {
    const dueAt = addDays(firstDay, dayIndex).toISOString();
    const task = await assignTask(admin, employee, {
      title: 'Van check',
      assetId: asset.id,
      dueAt,
      performedAt: dueAt,
    });
    if (dayIndex !== missedDayIndex) await completeTask(employee, task, [], dueAt);
  }
  const { sharing } = (await signInAs(admin)).device;

  await openMenuItem('Assets');
  await pressButton(/Van 3/);
  await pressButton('Proof of checks');
  await pickDate('From', firstDay);
  await screen.findByText('31 expected checks · Van 3');
  expect(screen.getByLabelText('Missed: 1')).toBeOnTheScreen();
  await pressButton('Export CSV');
  await waitFor(() => expect(sharing.shareTextFile).toHaveBeenCalled());
  await pressButton('Export PDF');
  await waitFor(() => expect(sharing.sharePdf).toHaveBeenCalled());

  const expectedResults = Array.from({ length: 31 }, (_result, index) =>
    index === missedDayIndex ? 'Missed' : 'Done',
  );
  const csvRows = sharing.shareTextFile.mock.lastCall![0].text.trim().split('\r\n').slice(1);
  const pdfRows = sharing.sharePdf.mock.lastCall![0].html.split('<tr>').slice(2);
  expect(csvRows.map((row) => row.split(',')[3])).toEqual(expectedResults);
  expect(pdfRows.map((row) => /Done|Missed/.exec(row)?.[0])).toEqual(expectedResults);
});
