/** The Notifications tab, pushes and comments, against the real server. */
import { act, screen, waitFor } from '@testing-library/react-native';

import { assignTask, fetchTask } from '../support/assignedTasks';
import { createFakeDevice } from '../support/device/fakeDevice';
import { fillField, openMenuItem, pressButton } from '../support/interactions';
import { fetchNotifications, openNotificationsTab } from '../support/notifications';
import { restartApp, setOnline, signInAs, waitUntilOutboxEmpty } from '../support/renderApp';
import { listServerLines } from '../support/server/testServer';
import { addTestMember, createTestWorkspace, type TestMember } from '../support/workspace';

function listPushes(member: TestMember) {
  return listServerLines(`Push to ${member.id}:`);
}

/** Assigns tasks until one is pushed, because the app registers its token in the background. */
async function waitForPush(manager: TestMember, member: TestMember) {
  await waitFor(
    async () => {
      await assignTask(manager, member);
      expect(await listPushes(member)).not.toEqual([]);
    },
    { interval: 500 },
  );
}

describe('the Notifications tab', () => {
  it('counts new notifications live, filters by type and marks all as read', async () => {
    const { manager, employee } = await createTestWorkspace();
    await signInAs(employee);
    await openNotificationsTab();
    await screen.findByText('No notifications yet');

    const task = await assignTask(manager, employee);
    await manager.api.post(`/tasks/${task.id}/comments`, {
      body: 'Today',
      mentionIds: [employee.id],
    });
    expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();

    await pressButton('Mentions');
    expect(await screen.findByText('Max Manager mentioned you: Today')).toBeOnTheScreen();
    expect(screen.queryByText(/assigned this task/)).not.toBeOnTheScreen();

    await pressButton('Mark all read');
    expect(await screen.findByLabelText('Unread: 0')).toBeOnTheScreen();
  });

  it('marks a notification that is opened offline as read, and sends that after a restart', async () => {
    const { manager, employee } = await createTestWorkspace();
    await assignTask(manager, employee);
    await assignTask(manager, employee, { title: 'Van check' });
    const app = await signInAs(employee);
    await openNotificationsTab();
    await screen.findByLabelText('Unread: 2');
    await screen.findByRole('button', { name: /^Unread, Van check/ });

    setOnline(app, false);
    await pressButton(/^Unread, Van check/);
    await restartApp(app);
    await openNotificationsTab();

    expect(await screen.findAllByRole('button', { name: /^Unread, / })).toHaveLength(1);
    expect(screen.getByLabelText('Unread: 1')).toBeOnTheScreen();
    setOnline(app, true);
    await waitFor(async () => {
      expect(await fetchNotifications(employee)).toMatchObject([{ read: true }, { read: false }]);
    });
  });

  it('counts a notification that arrived while the phone was offline', async () => {
    const { manager, employee } = await createTestWorkspace();
    await assignTask(manager, employee);
    const app = await signInAs(employee);
    await screen.findByLabelText('Notifications, 1 unread');

    setOnline(app, false);
    await assignTask(manager, employee);
    setOnline(app, true);

    expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  });

  it('says that the task of a notification is gone', async () => {
    const { manager, employee } = await createTestWorkspace();
    await manager.api.delete(`/tasks/${(await assignTask(manager, employee)).id}`);
    await signInAs(employee);

    await openNotificationsTab();
    await pressButton(/^Unread, Forklift check/);

    expect(await screen.findByText('This task is no longer available')).toBeOnTheScreen();
  });
});

describe('pushes', () => {
  it('asks for permission only on request, and then registers the phone', async () => {
    const { manager, employee } = await createTestWorkspace();
    const { device } = await signInAs(employee);
    await openNotificationsTab();
    expect(device.push.requestPermission).not.toHaveBeenCalled();

    await pressButton('Turn on');

    await waitForPush(manager, employee);
  });

  it('lists notifications and offers the system settings when permission is denied', async () => {
    const { manager, employee } = await createTestWorkspace();
    await assignTask(manager, employee);
    const device = createFakeDevice();
    device.push.setPermission('denied');
    await signInAs(employee, device);

    await openNotificationsTab();
    await pressButton('Open settings');

    expect(await screen.findByText('Max Manager assigned this task to you')).toBeOnTheScreen();
    expect(device.openSystemSettings).toHaveBeenCalled();
    expect(device.push.getDeviceToken).not.toHaveBeenCalled();
  });

  it('opens the task of a tap on a cold start and while running, and marks it as read', async () => {
    const { manager, employee } = await createTestWorkspace();
    const firstTask = await assignTask(manager, employee, { title: 'First check' });
    const secondTask = await assignTask(manager, employee, { title: 'Second check' });
    await assignTask(manager, employee, { title: 'Third check' });
    const device = createFakeDevice();
    device.push.tapNotification({ taskId: firstTask.id });

    await signInAs(employee, device);
    expect(await screen.findByRole('header', { name: 'First check' })).toBeOnTheScreen();
    act(() => device.push.tapNotification({ taskId: secondTask.id }));
    expect(await screen.findByRole('header', { name: 'Second check' })).toBeOnTheScreen();
    act(() => device.push.tapNotification({ taskId: null }));

    expect(await screen.findByLabelText('Unread: 1')).toBeOnTheScreen();
  });

  it('move to the next member after an offline sign-out on a shared phone', async () => {
    const { manager, employee, colleague } = await createTestWorkspace();
    const device = createFakeDevice();
    device.push.setPermission('granted');
    const app = await signInAs(employee, device);
    await waitForPush(manager, employee);

    setOnline(app, false);
    await openMenuItem('Settings');
    await pressButton('Sign out');
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen(),
    );
    setOnline(app, true);
    await signInAs(colleague, device);
    await waitForPush(manager, colleague);
    const employeeTask = await assignTask(manager, employee);
    const laterTask = await assignTask(manager, colleague);

    await waitFor(async () => expect((await listPushes(colleague)).join()).toContain(laterTask.id));
    expect((await listPushes(employee)).join()).not.toContain(employeeTask.id);
  });
});

describe('comments', () => {
  it('notify exactly the picked members, also after a restart with the draft', async () => {
    const { admin, manager, employee } = await createTestWorkspace();
    const zoe = await addTestMember(admin, { displayName: "Zoë O'Neil-Test" });
    const pickedSam = await addTestMember(admin, {
      displayName: 'Sam Test',
      managerId: manager.id,
    });
    const otherSam = await addTestMember(admin, { displayName: 'Sam Test' });
    const task = await assignTask(manager, employee);
    const app = await signInAs(employee);
    await pressButton(/Forklift check/);
    await pressButton('Write a comment');
    await fillField('Comment', '@zoe');
    await pressButton(/^Mention Zoë O'Neil-Test/);
    await fillField('Comment', "@Zoë O'Neil-Test @Sam T");
    await pressButton(/^Mention Sam Test.*reports to Max Manager/);
    await fillField('Comment', "@Zoë O'Neil-Test @Sam Test a@example.com");

    await restartApp(app);
    await pressButton(/Forklift check/);
    await pressButton('Continue your comment');
    await pressButton('Post');
    await waitUntilOutboxEmpty(app);

    expect((await fetchTask(manager, task.id)).comments).toMatchObject([
      { mentionIds: [zoe.id, pickedSam.id] },
    ]);
    expect(await fetchNotifications(zoe, 'mention')).toHaveLength(1);
    expect(await fetchNotifications(pickedSam, 'mention')).toHaveLength(1);
    expect(await fetchNotifications(otherSam)).toEqual([]);
  });

  it('send a reply and an unfollow that were made offline', async () => {
    const { manager, employee, colleague } = await createTestWorkspace();
    const task = await assignTask(manager, colleague, { followerIds: [employee.id] });
    const { data: comment } = await manager.api.post(`/tasks/${task.id}/comments`, {
      body: 'Any news?',
    });
    const app = await signInAs(employee);
    await openNotificationsTab();
    await pressButton(/^Unread, Forklift check/);
    await pressButton('Reply to Max Manager');

    setOnline(app, false);
    await fillField('Comment', 'Not yet');
    await pressButton('Post');
    await pressButton('Unfollow');
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
    setOnline(app, true);
    await waitUntilOutboxEmpty(app);

    expect(await fetchTask(manager, task.id)).toMatchObject({
      comments: [{ id: comment.id }, { body: 'Not yet', parentId: comment.id }],
      followerIds: [],
    });
  });
});
