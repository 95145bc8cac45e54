/** The job role editor, My role and the playbook. */
import { screen, waitFor } from '@testing-library/react-native';

import { createDriverRole, createTestSop } from '../support/content';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { restartApp, setOnline, signInAs } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspace';

describe('job roles', () => {
  async function openJobRoles() {
    await pressButton(/^My role/);
    await pressButton('Open job roles');
  }

  it('saves responsibilities, reordered activities with their SOPs, and skills', async () => {
    const { admin } = await createTestWorkspace();
    const sop = await createTestSop(admin);
    await signInAs(admin);
    await openJobRoles();
    await pressButton('Create job role');
    await fillField('Name', 'Driver');
    await pressButton('Add responsibility');
    await pressButton('Add responsibility');
    await fillField('Responsibility 2', '• Deliver on time\n• Report damage');
    await pressButton('Save job role');
    await screen.findByText('Enter a responsibility, or remove it.');
    await pressButton('Remove responsibility 1');
    await pressButton('Add activity');
    await fillField('Name of activity 1', 'Route');
    await pressButton('Add activity');
    await fillField('Name of activity 2', 'Start of shift');
    await pressButton('SOPs of activity 2');
    await pressControl('checkbox', 'Van inspection');
    await pressButton(/^Done/);
    await pressButton('Move activity 2 up');
    await pressButton('Add skill');
    await fillField('Skill 1', 'Reversing');
    await pressControl('radio', '5: level of skill 1');

    await pressButton('Save job role');

    expect(await screen.findByText('0 members · 2 activities')).toBeOnTheScreen();
    expect((await admin.api.get('/job-roles')).data.items).toMatchObject([
      {
        responsibilities: ['Deliver on time', 'Report damage'],
        activities: [
          { name: 'Start of shift', sopIds: [sop.id] },
          { name: 'Route', sopIds: [] },
        ],
        skills: [{ name: 'Reversing', level: 5 }],
      },
    ]);
  });

  it('says what uses a role before deleting it', async () => {
    const { admin, employee } = await createTestWorkspace();
    await createDriverRole(admin, await createTestSop(admin), [employee]);
    const { device } = await signInAs(admin);
    await openJobRoles();
    await pressButton(/Driver/);

    await pressButton('Delete job role');

    expect(await screen.findByText('No job roles yet')).toBeOnTheScreen();
    expect(device.dialogs.confirm.mock.lastCall?.[0].message).toContain(
      '1 member will be left without a role.',
    );
  });

  it('tells a member without a role whom to ask', async () => {
    const { employee } = await createTestWorkspace();
    await signInAs(employee);

    await pressButton(/^My role/);

    expect(await screen.findByText(/Ask Ada Admin to give you one/)).toBeOnTheScreen();
  });

  it('opens the role and its SOP offline without an earlier visit', async () => {
    const { admin, employee } = await createTestWorkspace();
    await createDriverRole(admin, await createTestSop(admin), [employee]);
    const app = await signInAs(employee);
    const { files } = app.device;
    await waitFor(async () => {
      const texts = await Promise.all(files.listDescendants('members').map(files.readText));
      expect(texts.join()).toContain('"isDeleted":false');
    });

    setOnline(app, false);
    await restartApp(app);
    await pressButton(/^My role/);
    await pressButton(/Van inspection/);

    expect(await screen.findByText('Sign the log')).toBeOnTheScreen();
  });
});

describe('playbook', () => {
  const PAGE = { section: 'Safety', title: 'Site rules', bodyHtml: '<p>Wear a vest.</p>' };

  it('saves a page that was formatted with the toolbar', async () => {
    const { admin } = await createTestWorkspace();
    const { device } = await signInAs(admin);
    await pressButton(/^Playbook/);
    await pressButton('Write a page');
    await fillField('Title', 'Loads < 1 t');
    await fillField('Section', 'Safety');
    await pressButton('Bold');
    await pressButton('Link');
    await fillField('Web address, email or phone', 'example.com');
    await pressButton('Add link');
    await fillField('Page text', '<b>Lift slowly.</b>');

    await pressButton('Save page');
    await pressButton(/Loads < 1 t/);

    expect(device.htmlEditorHandle.toggleFormat).toHaveBeenCalledWith('bold');
    expect(device.htmlEditorHandle.insertLink).toHaveBeenCalledWith(
      'example.com',
      'https://example.com',
    );
    expect(await screen.findByLabelText('Page: Loads < 1 t')).toHaveTextContent(
      /<h1>Loads &lt; 1 t<\/h1>.*<b>Lift slowly.<\/b>/,
    );
  });

  it('uses the selected text as the text of a link', async () => {
    const { device } = await signInAs((await createTestWorkspace()).admin);
    await pressButton(/^Playbook/);
    await pressButton('Write a page');
    device.htmlEditorHandle.getSelectedText.mockReturnValue('site map');

    await pressButton('Link');
    await fillField('Web address, email or phone', 'example.com');
    await pressButton('Add link');

    await waitFor(() =>
      expect(device.htmlEditorHandle.insertLink).toHaveBeenCalledWith(
        'site map',
        'https://example.com',
      ),
    );
  });

  it('opens a viewed page offline after a restart', async () => {
    const { admin, employee } = await createTestWorkspace();
    await admin.api.post('/playbook-pages', PAGE);
    const app = await signInAs(employee);
    await pressButton(/^Playbook/);
    await pressButton(/Site rules/);
    await screen.findByText(/Wear a vest/);

    setOnline(app, false);
    await restartApp(app);
    await pressButton(/^Playbook/);
    await pressButton(/Site rules/);

    expect(await screen.findByText(/Wear a vest/)).toBeOnTheScreen();
  });

  it('renames and reorders sections, and reorders pages', async () => {
    const { admin } = await createTestWorkspace();
    await admin.api.post('/playbook-pages', PAGE);
    await admin.api.post('/playbook-pages', { ...PAGE, title: 'Fire' });
    await admin.api.post('/playbook-pages', { ...PAGE, section: 'Start', title: 'Welcome' });
    await signInAs(admin);
    await pressButton(/^Playbook/);
    await pressButton('Arrange playbook');
    await pressButton('Move Fire up');
    await pressButton('Move section Start up');
    await fillField('Name of section 2', 'Staying safe');

    await pressButton('Save');

    await screen.findByText('Playbook arranged');
    expect((await admin.api.get('/playbook-pages')).data.items).toMatchObject([
      { section: 'Start', title: 'Welcome' },
      { section: 'Staying safe', title: 'Fire' },
      { section: 'Staying safe', title: 'Site rules' },
    ]);
  });
});
