/** From an invite and a template to an approved task, with every step taken in the app. */
import { screen } from '@testing-library/react-native';

import { DEFAULT_ACCENT_COLOR } from '../../src/styles/palette';
import { createTheme } from '../../src/styles/theme';
import { openAdminRow, verifyNewPhone } from '../support/accountFlows';
import { fetchTask } from '../support/assignedTasks';
import { fillField, openMenuItem, pressButton, pressControl } from '../support/interactions';
import {
  renderApp,
  restartApp,
  signInAs,
  waitUntilOutboxEmpty,
  type TestApp,
} from '../support/renderApp';
import { createTestWorkspace, generatePhone } from '../support/workspace';

async function inviteAndJoin(adminApp: TestApp, displayName: string) {
  await openAdminRow('Invites');
  await pressButton('New invite');
  await fillField('Name', displayName);
  await pressButton('Create code');
  await pressButton(/^Copy/);
  const [code] = adminApp.device.sharing.copyToClipboard.mock.lastCall!;

  const app = await renderApp();
  await verifyNewPhone(generatePhone());
  await fillField('Invite code', code);
  await pressButton('Join');
  await screen.findByText('No tasks yet');
  return app;
}

async function addChecklistItem(label: string, kindLabel: string) {
  await pressButton('Add item');
  await fillField('What to check', label);
  await pressControl('radio', kindLabel);
  await pressButton('Save item');
}

async function submitOpenTask(app: TestApp) {
  await pressButton('Submit');
  await pressButton('Submit for review');
  await waitUntilOutboxEmpty(app);
}

async function openFromReview(reviewerApp: TestApp, rowName: RegExp) {
  await restartApp(reviewerApp);
  await openMenuItem('Review');
  await pressButton(rowName);
}

it('takes a forklift check from an invite through a return to its approval', async () => {
  const { admin } = await createTestWorkspace();
  const adminApp = await signInAs(admin);
  const employeeApp = await inviteAndJoin(adminApp, 'Nia Driver');

  await restartApp(adminApp);
  await pressButton('New task');
  await fillField('Title', 'Forklift check');
  await pressButton('Assignee');
  await pressControl('radio', 'Nia Driver');
  await addChecklistItem('Horn works', 'Tick');
  await addChecklistItem('Battery', 'Number');
  await addChecklistItem('Forks', 'Photo');
  await pressButton('Save task');
  await waitUntilOutboxEmpty(adminApp);

  await restartApp(employeeApp);
  await pressButton(/Forklift check/);
  await pressControl('checkbox', 'Horn works');
  await fillField('Battery', '8');
  await pressButton('Take photo: Forks');
  await submitOpenTask(employeeApp);

  await openFromReview(adminApp, /Battery 8$/);
  await screen.findByRole('button', { name: 'View photo: Forks' });
  await pressButton('Return');
  await fillField('Note', 'Read the battery again');
  await pressButton('Return task');
  await waitUntilOutboxEmpty(adminApp);

  await restartApp(employeeApp);
  await pressButton(/Forklift check, Returned/);
  await screen.findByText('Read the battery again');
  await pressButton('Resume');
  await fillField('Battery', '80');
  await submitOpenTask(employeeApp);

  await openFromReview(adminApp, /Battery 80$/);
  await screen.findByRole('button', { name: 'Return' });
  await pressButton('Approve');
  await screen.findByText('Nothing to review');
  await waitUntilOutboxEmpty(adminApp);

  const { items } = (await admin.api.get('/tasks')).data;
  expect(await fetchTask(admin, items[0].id)).toMatchObject({
    status: 'approved',
    reviewerId: admin.id,
    checklistItems: [{ checked: true }, { numberValue: 80 }, { photoSource: 'camera' }],
  });
}, 180_000);

it("keeps Submit disabled and marks a template's required photo until it is added", async () => {
  const app = await signInAs((await createTestWorkspace()).admin);
  await openAdminRow('Checklist templates');
  await pressButton('New template');
  await fillField('Name', 'Forklift check');
  await addChecklistItem('Forks', 'Photo');
  await pressButton('Save template');
  await screen.findByRole('button', { name: /^Forklift check/ });
  await restartApp(app);
  await pressButton('New task');
  await pressButton('Use template');
  await pressControl('radio', 'Forklift check');
  await pressButton('Save task');

  await pressButton('Start');

  await screen.findByRole('button', { name: '1 item left' });
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  const { tones } = createTheme(DEFAULT_ACCENT_COLOR, 'dark');
  expect(screen.getByText('Required')).toBeVisible();
  expect(screen.getByText('Required')).toHaveStyle({ color: tones.warning.text });

  await pressButton('Take photo: Forks');

  await screen.findByRole('button', { name: 'Submit', disabled: false });
  expect(screen.queryByText('Required')).toBeNull();
});
