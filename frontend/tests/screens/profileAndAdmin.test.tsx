/** Profile and the Admin area's members, invites and settings, against the real server. */
import { screen, waitFor } from '@testing-library/react-native';

import { generateEmail, openAdminRow, openProfile } from '../support/accountFlows';
import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import { setOnline, signInAs } from '../support/renderApp';
import { readEmailLink } from '../support/server/testServer';
import { createTestWorkspace, type TestMember } from '../support/workspace';

async function getMe(member: TestMember) {
  return (await member.api.get('/me')).data;
}

describe('Profile', () => {
  it('changes the name', async () => {
    const { employee } = await createTestWorkspace();
    await signInAs(employee);
    await openProfile();
    await pressButton(/^Change name/);
    await fillField('Your name', 'Eve Evans');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Change name, Eve Evans' })).toBeOnTheScreen();
  });

  it('adds an email address through its link', async () => {
    const { employee } = await createTestWorkspace();
    const email = generateEmail();
    await signInAs(employee);
    await openProfile();
    await pressButton('Add email');
    await fillField('Email', email);
    await pressButton('Send link');
    await fillField('Or paste the link here', await readEmailLink(email));

    expect(await screen.findByRole('button', { name: 'Set password' })).toBeOnTheScreen();
    expect(screen.getByText(email)).toBeOnTheScreen();
  });

  it('deletes the workspace of a sole member after a typed confirmation', async () => {
    const { admin, ...otherMembers } = await createTestWorkspace();
    for (const { id } of Object.values(otherMembers)) await admin.api.delete(`/members/${id}`);
    await signInAs(admin);
    await openProfile();
    await pressButton('Leave workspace');
    await fillField('Workspace name', 'north depot');
    await pressButton('Delete workspace');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });

  it('deletes the account and erases its files', async () => {
    const { employee } = await createTestWorkspace();
    const { device } = await signInAs(employee);
    await openProfile();
    await pressButton('Delete account');

    await screen.findByRole('button', { name: 'Send code' });
    await waitFor(() => expect(device.files.listDescendants('members')).toEqual([]));
    await expect(getMe(employee)).rejects.toThrow('401');
  });
});

describe('Admin area', () => {
  it('leads to job roles, KPIs, templates, assets and the playbook', async () => {
    await signInAs((await createTestWorkspace()).admin);
    await openMenuItem('Admin area');

    for (const title of ['Job roles', 'KPIs', 'Checklist templates', 'Assets', 'Playbook']) {
      await pressButton(new RegExp(`^${title}`));
      expect(await screen.findByRole('header', { name: title })).toBeOnTheScreen();
      await pressButton('Back');
    }
  });

  it("changes a searched member's app role", async () => {
    const { admin, employee } = await createTestWorkspace();
    await signInAs(admin);
    await openAdminRow('Members');
    await fillField('Search members', employee.phone);
    await pressButton(/, Employee$/);
    await pressControl('radio', 'Manager');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Eve Employee, Manager' })).toBeOnTheScreen();
  });

  it('keeps a demotion that another device saved while the member form was open', async () => {
    const { admin, manager } = await createTestWorkspace();
    await signInAs(admin);
    await openAdminRow('Members');
    await pressButton(/^Max Manager/);
    await fillField('Name', 'Max Miller');
    await admin.api.patch(`/members/${manager.id}`, { appRole: 'employee' });
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Max Miller, Employee' })).toBeOnTheScreen();
  });

  it('shows one error for a contact phone that the server refuses', async () => {
    await signInAs((await createTestWorkspace()).admin);
    await openAdminRow('Workspace details');
    await fillField('Contact phone', '12');
    await pressButton('Save');

    expect(await screen.findByText(/^Check the phone number/)).toBeOnTheScreen();
  });

  it('removes a member and hands their task to the picked successor', async () => {
    const { admin, employee, colleague } = await createTestWorkspace();
    const { data: task } = await employee.api.post('/tasks', {
      title: 'Sweep bay 2',
      dueAt: new Date().toISOString(),
    });
    await signInAs(admin);
    await openAdminRow('Members');
    await pressButton(/^Eve Employee/);
    await pressButton('Remove from workspace');
    await pressButton('Hand over to');
    await pressControl('radio', /Cal Colleague/);
    await pressButton('Remove and hand over');

    expect(await screen.findByText('3 people')).toBeOnTheScreen();
    expect((await admin.api.get(`/tasks/${task.id}`)).data.assigneeId).toBe(colleague.id);
  });

  it('copies and revokes an invite', async () => {
    const { admin } = await createTestWorkspace();
    const { data: invite } = await admin.api.post('/invites', {});
    const { device } = await signInAs(admin);
    await openAdminRow('Invites');
    await pressButton(/^Copy /);
    await pressButton(/^Revoke /);

    expect(await screen.findByText('No open invites')).toBeOnTheScreen();
    expect(device.sharing.copyToClipboard.mock.lastCall![0].replace('-', '')).toBe(invite.code);
  });

  it('keeps workspace details typed offline, and saves them after reconnecting', async () => {
    const { admin } = await createTestWorkspace();
    const app = await signInAs(admin);
    await openAdminRow('Workspace details');
    await pressButton('Time zone');
    await fillField('Search', 'new york');
    await pressControl('radio', 'America/New York');
    setOnline(app, false);
    await fillField('Workspace name', 'South Depot');
    await pressControl('checkbox', 'Sunday');
    await screen.findByText(/Saving needs a connection/);
    setOnline(app, true);
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Members' });
    expect((await getMe(admin)).workspace).toMatchObject({
      name: 'South Depot',
      timeZone: 'America/New_York',
      workingDays: [1, 2, 3, 4, 5, 6],
    });
  });

  it('turns off one notification type', async () => {
    const { admin } = await createTestWorkspace();
    await signInAs(admin);
    await openAdminRow('Notification settings');
    await pressControl('switch', 'Mentions');

    await screen.findByRole('switch', { name: 'Mentions', checked: false, disabled: false });
    expect((await getMe(admin)).workspace.notifyPrefs).toMatchObject({
      mention: false,
      query: true,
    });
  });
});
