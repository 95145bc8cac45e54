/** The Review screen. */
import { screen } from '@testing-library/react-native';

import { assignTask, completeTask, fetchTask } from '../support/assignedTasks';
import { openMenuItem, pressButton, pressControl } from '../support/interactions';
import { setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { addTestMember, createTestWorkspace, type TestMember } from '../support/workspace';

const checklistItems = [{ label: 'Fridge', kind: 'number', unit: '°C', expectedMax: 5 } as const];

async function openReview(reviewer: TestMember) {
  const app = await signInAs(reviewer);
  await openMenuItem('Review');
  return app;
}

it('approves several offline, leaving out a flagged reading and Not done', async () => {
  const { manager, employee } = await createTestWorkspace();
  const assignCheck = () => assignTask(manager, employee, { checklistItems });
  const tasks = await Promise.all([assignCheck(), assignCheck(), assignCheck(), assignCheck()]);
  await completeTask(employee, tasks[0], [{ numberValue: 3 }]);
  await completeTask(employee, tasks[1], [{ numberValue: 4 }]);
  await completeTask(employee, tasks[2], [{ numberValue: 9, note: 'Moved the stock' }]);
  await employee.api.post(`/tasks/${tasks[3].id}/not-done`, { reason: 'Off sick' });
  const app = await openReview(manager);
  await screen.findByText('3 °C');
  setOnline(app, false);

  await pressButton('Select all');
  await pressButton('Approve 2');

  await screen.findByText('2 tasks approved');
  expect(screen.queryByText('3 °C')).toBeNull();
  expect(screen.getByText('9 °C')).toBeOnTheScreen();
  setOnline(app, true);
  await waitUntilOutboxEmpty(app);
  const reviewedTasks = await Promise.all(tasks.map(({ id }) => fetchTask(manager, id)));
  expect(reviewedTasks.map(({ status }) => status)).toEqual([
    'approved',
    'approved',
    'submitted',
    'submitted',
  ]);
});

it('does not approve a resubmission whose values the reviewer has not seen', async () => {
  const { admin, manager, employee } = await createTestWorkspace();
  const task = await assignTask(manager, employee, { checklistItems });
  await completeTask(employee, task, [{ numberValue: 3 }]);
  const app = await openReview(manager);
  await pressControl('checkbox', 'Select Forklift check, Eve Employee');
  setOnline(app, false);
  await admin.api.post(`/tasks/${task.id}/return`, { note: 'Measure again' });
  await completeTask(employee, task, [{ numberValue: 5 }]);

  await pressButton('Approve 1');
  setOnline(app, true);

  await screen.findByRole('button', { name: 'See why' });
  expect((await fetchTask(manager, task.id)).status).toBe('submitted');
});

it('opens the task of a query addressed to the reviewer', async () => {
  const { manager, employee } = await createTestWorkspace();
  const task = await assignTask(manager, employee);
  await employee.api.post(`/tasks/${task.id}/queries`, { text: 'Which truck?' });
  await openReview(manager);

  await pressControl('tab', 'Queries (1)');
  await pressButton(/Which truck/);

  expect(await screen.findByRole('header', { name: 'Forklift check' })).toBeOnTheScreen();
});

it('names a member and an asset that were added after the app started', async () => {
  const { admin, manager } = await createTestWorkspace();
  await openReview(manager);
  await screen.findByText('Nothing to review');

  const newMember = await addTestMember(admin, { displayName: 'Nia New', managerId: manager.id });
  const { data: asset } = await admin.api.post('/assets', { name: 'Van 7', type: 'vehicle' });
  await completeTask(newMember, await assignTask(manager, newMember, { assetId: asset.id }), []);

  expect(await screen.findByText(/^Van 7 · Nia New · /)).toBeOnTheScreen();
});
