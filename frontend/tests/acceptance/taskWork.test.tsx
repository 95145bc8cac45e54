/** Doing, submitting and reviewing a task, through the whole app against the real server. */
import { screen } from '@testing-library/react-native';

import { assignTask, fetchTask } from '../support/assignedTasks';
import { fillField, pressButton, pressControl } from '../support/interactions';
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
    checklistItems: [{ label: 'Fridge', kind: 'number', required: true, expectedMin: 0, expectedMax: 5, unit: '°C' }],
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
