/** Delegation, mentions, queries, faults and time away, through the whole app against the real server. */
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
import { fetchNotifications, openNotificationsTab } from '../support/notifications';
import { restartApp, setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspace';

it('delegates a task to a colleague, makes the employee a follower and notifies both', async () => {
  const { manager, employee, colleague } = await createTestWorkspace();
  const task = await assignTask(manager, employee);
  const app = await signInAs(employee);

  await pressButton(/Forklift check/);
  await pressButton('Delegate');
  await pressButton('Delegate to');
  await pressControl('radio', 'Cal Colleague');
  await fillField('Reason', 'On a delivery');
  await pressButton('Delegate task');
  await waitUntilOutboxEmpty(app);

  expect(await fetchTask(manager, task.id)).toMatchObject({
    assigneeId: colleague.id,
    followerIds: [employee.id],
  });
  await pressButton('Back');
  await openNotificationsTab();
  expect(await screen.findByText('You delegated this task: On a delivery')).toBeOnTheScreen();
  expect(await fetchNotifications(colleague)).toMatchObject([
    { type: 'new_task', taskId: task.id },
  ]);
});

it('notifies a mentioned member, whose notification opens the task', async () => {
  const { manager, employee, colleague } = await createTestWorkspace();
  await assignTask(manager, employee);
  const app = await signInAs(employee);

  await pressButton(/Forklift check/);
  await pressButton('Write a comment');
  await fillField('Comment', 'Keys are with @ca');
  await pressButton(/^Mention Cal Colleague/);
  await pressButton('Post');
  await waitUntilOutboxEmpty(app);

  await signInAs(colleague);
  await openNotificationsTab();
  await pressButton(/^Unread, Forklift check, Eve Employee mentioned you/);
  expect(await screen.findByRole('header', { name: 'Forklift check' })).toBeOnTheScreen();
  expect(await screen.findByText('@Cal Colleague')).toHaveStyle({ fontWeight: '600' });
});

it('shows a query as resolved and notifies its raiser once the creator answers', async () => {
  const { manager, employee } = await createTestWorkspace();
  await assignTask(manager, employee);
  const employeeApp = await signInAs(employee);
  await pressButton(/Forklift check/);
  await pressButton('Raise query');
  await fillField('Question', 'Is this dent known?');
  await pressButton('Take photo: Query');
  await screen.findByRole('button', { name: 'View photo: Query' });
  await pressButton('Send query');
  await waitUntilOutboxEmpty(employeeApp);

  const managerApp = await signInAs(manager);
  await openNotificationsTab();
  await pressButton(/Eve Employee raised a query/);
  expect(await screen.findByRole('button', { name: 'View photo: Query' })).toBeOnTheScreen();
  await pressButton('Answer query');
  await fillField('Answer', 'Yes, since May');
  await pressButton('Answer and resolve');
  await waitUntilOutboxEmpty(managerApp);

  await restartApp(employeeApp);
  await openNotificationsTab();
  await pressButton(/Max Manager answered a query/);
  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  expect(screen.getByText('Yes, since May')).toBeOnTheScreen();
});

it('turns a brake check failed offline into one alert, one follow-up and a fault on the van', async () => {
  const { admin, manager, employee, colleague } = await createTestWorkspace();
  const { data: van } = await admin.api.post('/assets', { name: 'Van 3', type: 'vehicle' });
  await assignTask(manager, employee, {
    title: 'Walk-round',
    assetId: van.id,
    checklistItems: [{ label: 'Brakes', kind: 'pass_fail', required: true }],
  });
  const driverApp = await signInAs(employee);
  await pressButton(/Walk-round/);
  await screen.findByRole('radio', { name: 'Fail: Brakes' });

  setOnline(driverApp, false);
  await pressControl('radio', 'Fail: Brakes');
  await fillField('Note: Brakes', 'Pedal is soft');
  await pressButton('Take photo: Brakes');
  await screen.findByRole('button', { name: 'View photo: Brakes' });
  setOnline(driverApp, true);
  await waitUntilOutboxEmpty(driverApp);

  expect(await fetchNotifications(manager, 'fault')).toHaveLength(1);
  expect((await manager.api.get('/tasks?scope=assigned')).data.items).toHaveLength(1);
  await signInAs(manager);
  await openNotificationsTab();
  await pressButton(/^Unread, Follow up: Brakes \(Van 3\)/);
  expect(await screen.findByText('Pedal is soft')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View photo: Brakes' })).toBeOnTheScreen();

  const colleagueApp = await signInAs(colleague);
  await pressButton('Scan QR code');
  await colleagueApp.device.scanner.scanCode(van.qrCode);
  expect(await screen.findByText('Open fault: Brakes')).toBeOnTheScreen();
});

it("shows a van's fault on a first scan offline, where its task is taken and marked not done", async () => {
  const { admin, manager, employee, colleague } = await createTestWorkspace();
  const { data: van } = await admin.api.post('/assets', { name: 'Van 3', type: 'vehicle' });
  const failedCheck = await assignTask(manager, employee, {
    assetId: van.id,
    checklistItems: [{ label: 'Brakes', kind: 'pass_fail' }],
  });
  await completeTask(employee, failedCheck, [{ result: 'fail', note: 'Pedal is soft' }]);
  const task = await assignTask(manager, employee, { title: 'Road test', assetId: van.id });
  const app = await signInAs(colleague);
  // The prefetch writes its index after the tasks.
  const cacheFileName = await app.device.createDigest('taskPrefetchIndex');
  await waitFor(() =>
    expect(app.device.files.listDescendants('members').join()).toContain(cacheFileName),
  );
  setOnline(app, false);
  await restartApp(app);

  await pressButton('Scan QR code');
  await app.device.scanner.scanCode(van.qrCode);
  expect(await screen.findByText('Open fault: Brakes')).toBeOnTheScreen();
  await pressButton(/Road test/);
  await pressButton('Take this task');
  await screen.findByRole('button', { name: 'Submit' });
  await pressButton('More actions');
  await pressButton('Mark as not done');
  await fillField('Reason', 'In the garage');
  await pressButton('Submit as not done');
  setOnline(app, true);
  await waitUntilOutboxEmpty(app);

  expect(await fetchTask(manager, task.id)).toMatchObject({
    assigneeId: colleague.id,
    notDoneReason: 'In the garage',
  });
});

it('leaves a member who is away for a week with no task from that week', async () => {
  const { manager, employee, colleague } = await createTestWorkspace();
  const [firstDay, lastDay] = [addDays(new Date(), -1), addDays(new Date(), 5)];
  await assignTask(manager, employee, { title: 'Past due', dueAt: firstDay.toISOString() });
  await assignTask(manager, employee, { title: 'Last day', dueAt: lastDay.toISOString() });
  await assignTask(manager, employee, {
    title: 'Back at work',
    dueAt: addDays(lastDay, 1).toISOString(),
  });
  await signInAs(employee);
  await screen.findByText('Past due');

  await openMenuItem('Time away');
  await pressButton('Add time away');
  await pickDate('First day', firstDay);
  await pickDate('Last day', lastDay);
  await pressButton('Covered by');
  await pressControl('radio', 'Cal Colleague');
  await pressButton('Save');

  expect(await screen.findByText('Covered by Cal Colleague')).toBeOnTheScreen();
  await pressButton('Back');
  await waitFor(() => expect(screen.queryByText('Past due')).not.toBeOnTheScreen());
  expect((await employee.api.get('/tasks?scope=assigned')).data.items).toMatchObject([
    { title: 'Back at work' },
  ]);
  expect((await colleague.api.get('/tasks?scope=assigned')).data.items).toHaveLength(2);
});
