/** Workspace creation, invites, the accent colour and member removal, through the whole app. */
import { screen, waitFor } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';

import { openAdminRow, verifyNewPhone } from '../support/accountFlows';
import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import { renderApp, restartApp, signInAs } from '../support/renderApp';
import { createTestWorkspace, generatePhone } from '../support/workspace';

it('opens an empty Tasks screen as Admin after a new phone number creates a workspace', async () => {
  await renderApp();
  await verifyNewPhone(generatePhone());
  await pressButton('Create workspace');
  await fillField('Workspace name', 'North Depot');
  await fillField('Contact email', 'office@example.com');
  await pressButton('Create');

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  await openMenuItem(/^Profile,/);
  expect(await screen.findByText('Admin at North Depot')).toBeOnTheScreen();
});

it('joins a new phone number with the name and manager of a shared invite', async () => {
  const { admin, manager } = await createTestWorkspace();
  const { device } = await signInAs(admin);
  await openAdminRow('Invites');
  await pressButton('New invite');
  await fillField('Name', 'Nia Newcomer');
  await pressButton('Reports to');
  await pressControl('radio', /Max Manager/);
  await pressButton('Create code');
  await pressButton(/^Share /);
  const code = /\w{4}-\w{4}/.exec(device.sharing.shareText.mock.lastCall![0])![0];

  const phone = generatePhone();
  await renderApp();
  await verifyNewPhone(phone);
  await fillField('Invite code', code.toLowerCase());
  await pressButton('Join');

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  expect((await admin.api.get('/members')).data.items).toContainEqual(
    expect.objectContaining({ phone, displayName: 'Nia Newcomer', managerId: manager.id }),
  );
});

it("applies the Admin's accent colour to another member's buttons and headers", async () => {
  const { admin, employee } = await createTestWorkspace();
  const employeeApp = await signInAs(employee);
  expect(await screen.findByRole('button', { name: 'New task' })).toHaveStyle({
    backgroundColor: '#2563EB',
  });

  await signInAs(admin);
  await openAdminRow('Accent colour');
  await fillField('Hex code', '#0A7F5A');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Members' });
  await restartApp(employeeApp);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'New task' })).toHaveStyle({
      backgroundColor: '#0A7F5A',
    }),
  );
  expect(screen.UNSAFE_getByType(LinearGradient).props.colors[0]).toBe('#0A7F5A');
});

it('signs out a removed member who has an open socket, and erases their cache', async () => {
  const { admin, employee } = await createTestWorkspace();
  const { device } = await signInAs(employee);
  await screen.findByText('No tasks yet');
  // Only a socket event can bring this task to the screen.
  const dueAt = new Date().toISOString();
  await admin.api.post('/tasks', { title: 'Sweep bay 2', assigneeId: employee.id, dueAt });
  await screen.findByText('Sweep bay 2');

  await admin.api.delete(`/members/${employee.id}`);

  expect(await screen.findByText('No access to this workspace')).toBeOnTheScreen();
  await waitFor(() => expect(device.files.listDescendants('members')).toEqual([]));
});
