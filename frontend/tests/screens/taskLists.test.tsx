/** The Tasks screen and All tasks, against the real server. */
import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { Linking } from 'react-native';

import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import { restartApp, setOnline, signInAs } from '../support/renderApp';
import { createTestWorkspace, type TestMember } from '../support/workspace';

async function createTask(creator: TestMember, title: string, fields: object = {}) {
  return (await creator.api.post('/tasks', { title, dueAt: endOfDay(new Date()), ...fields })).data;
}

describe('Tasks', () => {
  it('offers the create button of the empty state to a Manager but not to an Employee', async () => {
    const { manager, employee } = await createTestWorkspace();

    await signInAs(manager);
    expect(await screen.findByRole('button', { name: 'Create task' })).toBeOnTheScreen();

    await signInAs(employee);
    await screen.findByText('No tasks yet');
    expect(screen.queryByRole('button', { name: 'Create task' })).toBeNull();
  });

  it('switches between tabs while offline', async () => {
    const { manager, employee } = await createTestWorkspace();
    await createTask(manager, 'Open the yard');
    await createTask(manager, 'Annual audit', { dueAt: addDays(new Date(), 30) });
    await createTask(manager, 'Sweep bay 2', { assigneeId: employee.id });
    const app = await signInAs(manager);
    await screen.findByText('Open the yard');
    expect(screen.queryByText('Annual audit')).toBeNull();

    setOnline(app, false);
    expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
    await pressControl('tab', 'This week');
    expect(await screen.findByRole('header', { name: 'Later' })).toBeOnTheScreen();
    expect(screen.getByText('Annual audit')).toBeOnTheScreen();
    await pressControl('tab', 'Delegated by me');
    expect(await screen.findByText('Sweep bay 2')).toBeOnTheScreen();
    expect(screen.queryByText('Open the yard')).toBeNull();
  });

  it('filters by status, and clears a filter that matches nothing', async () => {
    const { employee } = await createTestWorkspace();
    await createTask(employee, 'Open the yard');
    await signInAs(employee);

    await pressButton('Status: Any status');
    await pressControl('radio', 'Returned');
    await screen.findByText('No matching tasks');
    await pressButton('Clear filters');

    expect(await screen.findByText('Open the yard')).toBeOnTheScreen();
  });

  it('lists only the tasks of the chosen asset', async () => {
    const { admin, employee } = await createTestWorkspace();
    const { data: van } = await admin.api.post('/assets', { name: 'Van 3', type: 'vehicle' });
    await createTask(employee, 'Open the yard');
    await employee.api.post('/tasks', {
      title: 'Replace wiper',
      dueAt: new Date(),
      assetId: van.id,
    });
    await signInAs(employee);

    await pressButton('Asset: Any asset');
    await pressControl('radio', /Van 3/);

    expect(await screen.findByText('Replace wiper')).toBeOnTheScreen();
    expect(screen.queryByText('Open the yard')).not.toBeOnTheScreen();
  });

  it('shows an approved absence as Not done', async () => {
    const { manager, employee } = await createTestWorkspace();
    const task = await createTask(manager, 'Van check', { assigneeId: employee.id });
    await employee.api.post(`/tasks/${task.id}/not-done`, { reason: 'In the garage' });
    await manager.api.post(`/tasks/${task.id}/approve`);

    await signInAs(employee);

    expect(await screen.findByRole('button', { name: /^Van check, Not done/ })).toBeOnTheScreen();
  });
});

describe('All tasks', () => {
  it('narrows the list by assignee, text and scope', async () => {
    const { employee, colleague } = await createTestWorkspace();
    await createTask(employee, 'Open the yard', { dueAt: addDays(new Date(), 2) });
    await createTask(colleague, 'Sweep bay 2');
    await createTask(colleague, 'Count pallets');
    await signInAs(employee);
    await openMenuItem('All tasks');
    await screen.findByText('Open the yard');

    await pressButton('Assignee: Anyone');
    await pressControl('radio', colleague.displayName);
    await screen.findByText('Sweep bay 2');
    expect(screen.queryByText('Open the yard')).toBeNull();

    await fillField('Search tasks', 'pallets');
    await waitFor(() => expect(screen.queryByText('Sweep bay 2')).not.toBeOnTheScreen());
    await screen.findByText('Count pallets');

    await pressControl('tab', 'Mine');
    expect(await screen.findByText('No matching tasks')).toBeOnTheScreen();
  });
});

describe('Navigation and Settings', () => {
  it('opens a task link on a cold start, with Back leading to Tasks', async () => {
    const { employee } = await createTestWorkspace();
    const task = await createTask(employee, 'Open the yard', { description: 'Both gates' });
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`stepwell://tasks/${task.id}`);

    await signInAs(employee);
    await screen.findByText('Both gates');
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('hides the Team and Admin sections from an Employee', async () => {
    await signInAs((await createTestWorkspace()).employee);

    await pressButton('Open menu');

    expect(await screen.findByRole('header', { name: 'Work' })).toBeOnTheScreen();
    expect(screen.queryByRole('header', { name: /^(Team|Admin)$/ })).toBeNull();
  });

  it('keeps the theme after a restart', async () => {
    const app = await signInAs((await createTestWorkspace()).employee);
    await openMenuItem('Settings');
    await pressControl('radio', 'Light');

    await restartApp(app);
    await openMenuItem('Settings');

    expect(await screen.findByRole('radio', { name: 'Light' })).toBeChecked();
  });
});
