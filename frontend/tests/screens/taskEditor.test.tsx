/** The task editor and checklist templates, against the real server. */
import { screen } from '@testing-library/react-native';
import { endOfDay } from 'date-fns/endOfDay';

import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import { setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { createTestWorkspace, type TestMember } from '../support/workspace';

const TEMPLATE = { name: 'Forklift check', items: [{ label: 'Horn works', kind: 'tick' }] };

async function fetchOnlyTask(member: TestMember) {
  const { items } = (await member.api.get('/tasks')).data;
  expect(items).toHaveLength(1);
  return (await member.api.get(`/tasks/${items[0].id}`)).data;
}

async function openTemplates() {
  await openMenuItem('Admin area');
  await pressButton('Checklist templates');
}

describe('new task', () => {
  it('saves its people, privacy and a checklist from a template', async () => {
    const { admin, manager, employee, colleague } = await createTestWorkspace();
    await admin.api.post('/checklist-templates', TEMPLATE);
    const app = await signInAs(manager);

    await pressButton('New task');
    await pressButton('Use template');
    await pressControl('radio', TEMPLATE.name);
    await pressButton('Assignee');
    await pressControl('radio', employee.displayName);
    await pressButton('Followers');
    await pressControl('checkbox', colleague.displayName);
    await pressButton('Done');
    await pressControl('switch', 'Private');
    await pressButton('Save task');
    await waitUntilOutboxEmpty(app);

    expect(await fetchOnlyTask(employee)).toMatchObject({
      title: TEMPLATE.name,
      assigneeId: employee.id,
      followerIds: [colleague.id],
      isPrivate: true,
      checklistItems: TEMPLATE.items,
    });
  });

  it('shows the error of a short title, then saves once it is corrected', async () => {
    const { employee } = await createTestWorkspace();
    const app = await signInAs(employee);
    await pressButton('New task');

    await fillField('Title', 'Go');
    await pressButton('Save task');
    await screen.findByText('Enter a title of at least 3 characters.');
    await fillField('Title', 'Go to the depot');
    await pressButton('Save task');
    await waitUntilOutboxEmpty(app);

    expect(await fetchOnlyTask(employee)).toMatchObject({ title: 'Go to the depot' });
  });

  it('keeps the typed title when the member declines to discard it', async () => {
    const { device } = await signInAs((await createTestWorkspace()).employee);
    device.dialogs.confirm.mockResolvedValueOnce(false);
    await pressButton('New task');
    await fillField('Title', 'Sweep bay 2');

    await pressButton('Back');

    expect(device.dialogs.confirm).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sweep bay 2');
  });

  it('creates one task for each chosen asset while offline', async () => {
    const { admin } = await createTestWorkspace();
    const assetIds = [];
    for (const name of ['Van 1', 'Van 2']) {
      assetIds.push((await admin.api.post('/assets', { name, type: 'vehicle' })).data.id);
    }
    const app = await signInAs(admin);
    await pressButton('New task');
    await fillField('Title', 'Van check');
    await pressButton('Asset');
    await pressControl('checkbox', 'Van 1');
    await pressControl('checkbox', 'Van 2');
    await pressButton('Done');

    setOnline(app, false);
    await pressButton('Save 2 tasks');
    await screen.findByRole('button', { name: /^Van check, .*Van 2, Pending sync$/ });
    setOnline(app, true);
    await waitUntilOutboxEmpty(app);

    for (const assetId of assetIds) {
      expect((await admin.api.get('/tasks', { params: { assetId } })).data.items).toHaveLength(1);
    }
  });

  it('offers an Employee only themselves and their direct manager as assignee', async () => {
    const { manager, employee } = await createTestWorkspace();
    await signInAs(employee);
    await pressButton('New task');

    await pressButton('Assignee');

    await screen.findByRole('radio', { name: manager.displayName });
    const names = screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
    expect(names).toEqual([employee.displayName, manager.displayName]);
  });

  it('describes a weekly rule in words and saves it', async () => {
    const { employee } = await createTestWorkspace();
    const app = await signInAs(employee);
    await pressButton('New task');
    await fillField('Title', 'Fire alarm test');

    await pressControl('radio', 'Weekly');
    await pressButton('Every');
    await pressControl('radio', '2 weeks');
    await pressButton('Weekday');
    await pressControl('radio', 'Sunday');
    await screen.findByText('Every 2 weeks on Sunday');
    await pressButton('Save task');
    await waitUntilOutboxEmpty(app);

    expect(await fetchOnlyTask(employee)).toMatchObject({
      recurrence: 'weekly',
      recurrenceRule: { weekday: 7, interval: 2 },
    });
  });
});

describe('edited task', () => {
  async function openEditor(fields: object = {}) {
    const { manager } = await createTestWorkspace();
    const { data: task } = await manager.api.post('/tasks', {
      title: 'Van check',
      dueAt: endOfDay(new Date()),
      ...fields,
    });
    const app = await signInAs(manager);
    await pressButton(/^Van check/);
    await pressButton('More actions');
    await pressButton('Edit');
    return { app, manager, task };
  }

  it('keeps a field that another device changed meanwhile', async () => {
    const { app, manager, task } = await openEditor();
    await fillField('Title', 'Van 3 check');
    await manager.api.patch(`/tasks/${task.id}`, { description: 'Check the tyres' });

    await pressButton('Save task');
    await waitUntilOutboxEmpty(app);

    expect(await fetchOnlyTask(manager)).toMatchObject({
      title: 'Van 3 check',
      description: 'Check the tyres',
    });
  });

  it.each([
    ['this', 'Van check'],
    ['future', 'Van 3 check'],
  ])('with the scope "%s" titles the next occurrence "%s"', async (scope, expectedTitle) => {
    const { app, manager, task } = await openEditor({ recurrence: 'daily' });
    app.device.dialogs.chooseOption.mockResolvedValueOnce(scope);

    await fillField('Title', 'Van 3 check');
    await pressButton('Save task');
    await waitUntilOutboxEmpty(app);

    expect((await manager.api.get(`/task-series/${task.seriesId}`)).data.title).toBe(expectedTitle);
  });
});

describe('checklist template', () => {
  it('keeps its items while offline and saves them after reconnecting', async () => {
    const { admin } = await createTestWorkspace();
    const app = await signInAs(admin);
    await openTemplates();
    await pressButton('Create template');
    setOnline(app, false);

    await fillField('Name', 'Fridge check');
    await pressButton('Add item');
    await fillField('What to check', 'Temperature');
    await pressControl('radio', 'Number');
    await fillField('Expected from', '0');
    await fillField('Expected to', '5,5');
    await pressButton('Save item');
    expect(await screen.findByRole('button', { name: 'Save template' })).toBeDisabled();
    setOnline(app, true);
    await pressButton('Save template');
    await screen.findByRole('button', { name: 'Fridge check, 1 item' });

    const [template] = (await admin.api.get('/checklist-templates')).data.items;
    expect(template.items).toMatchObject([
      { label: 'Temperature', kind: 'number', required: true, expectedMin: 0, expectedMax: 5.5 },
    ]);
  });

  it('is created once when Save is repeated after a lost response', async () => {
    const { admin } = await createTestWorkspace();
    const app = await signInAs(admin);
    await openTemplates();
    await pressButton('Create template');
    await fillField('Name', 'Van check');
    await pressButton('Add item');
    await fillField('What to check', 'Horn works');
    await pressButton('Save item');
    const faults = ['dropResponse' as const];
    app.proxy.injectFaults(({ method }) => (method === 'POST' ? faults.pop() : undefined));

    await pressButton('Save template');
    await screen.findByRole('alert');
    await pressButton('Save template');

    await screen.findByText('Template saved');
    expect((await admin.api.get('/checklist-templates')).data.items).toHaveLength(1);
  });

  it('leaves the list after it is deleted', async () => {
    const { admin } = await createTestWorkspace();
    await admin.api.post('/checklist-templates', TEMPLATE);
    await signInAs(admin);
    await openTemplates();

    await pressButton(/^Forklift check/);
    await pressButton('Delete template');

    expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  });
});
