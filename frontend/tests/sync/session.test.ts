/** Sign-out, expiry and removal on a shared phone, against the real server. */
import { SESSION_TOKEN_KEY } from '../../src/sync/session/sessionStorage';
import { assignTask, fetchTask } from '../support/assignedTasks';
import { waitUntil, type HeadlessApp } from '../support/HeadlessApp';
import { listServerLines, waitForServerLine } from '../support/server/testServer';
import { setUpAssignedTask, submitWithNumber, waitUntilSent } from '../support/syncScenario';
import { signInThroughApi } from '../support/workspace';

async function registerPushToken(app: HeadlessApp) {
  await app.session.api.put('/me/push-token', await app.device.push.getDeviceToken());
}

async function readAllFiles({ device: { files } }: HeadlessApp) {
  const fileNames = [...files.listDescendants('members'), ...files.listDescendants('session')];
  return (await Promise.all(fileNames.map(files.readText))).join('\n');
}

describe.each([
  ['online', true],
  ['offline', false],
])('after a sign-out %s', (_name, isOnline) => {
  async function setUpSharedPhone() {
    const scenario = await setUpAssignedTask({ title: 'Private check', isPrivate: true });
    const { app, colleague, employee } = scenario;
    await registerPushToken(app);
    app.setOnline(isOnline);
    await app.session.signOut();
    await app.restart();
    app.setOnline(true);
    await waitUntil(() => expect(employee.api.get('/me')).rejects.toThrow(/401/));
    await app.session.completeSignIn(colleague.token);
    await app.runtime.synchronize();
    return scenario;
  }

  it("the next member sees none of the previous member's cache", async () => {
    const { app, task } = await setUpSharedPhone();

    expect(app.listTasks()).toEqual([]);
    expect(await app.readTask(task.id)).toBeNull();
    expect(await readAllFiles(app)).not.toContain('Private check');
  });

  it('the phone gets no push for the previous member', async () => {
    const { app, colleague, employee, manager } = await setUpSharedPhone();
    await registerPushToken(app);

    await assignTask(manager, employee, { title: 'Van check' });
    await assignTask(manager, colleague);

    await waitForServerLine(`Push to ${colleague.id}:`);
    expect((await listServerLines(`Push to ${employee.id}:`)).join()).not.toContain('Van check');
  });
});

it('keeps an outbox through sign-out and sends it only as its own member', async () => {
  const { app, admin, employee, task } = await setUpAssignedTask();
  app.setOnline(false);
  await submitWithNumber(app, task, 42);
  await app.session.signOut();
  app.setOnline(true);

  await app.session.completeSignIn(admin.token);
  await app.runtime.synchronize();
  expect(app.listOperations()).toEqual([]);
  expect((await fetchTask(admin, task.id)).status).toBe('open');

  await app.session.completeSignIn((await signInThroughApi(employee.phone)).token);
  await waitUntilSent(app);
  expect((await app.readTask(task.id)).status).toBe('submitted');
});

it('erases the cache at the next start when the app is killed during sign-out', async () => {
  const { app } = await setUpAssignedTask({ title: 'Private check' });
  app.session.dependencies.device.files.deleteDirectory = () => new Promise(() => {});
  void app.session.signOut();
  await waitUntil(async () =>
    expect(await app.device.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull(),
  );

  await app.restart();

  expect(await readAllFiles(app)).toBe('');
});

it('signs out on a 401 and sends the outbox after the next sign-in', async () => {
  const { app, employee, manager, task } = await setUpAssignedTask();
  app.setOnline(false);
  await submitWithNumber(app, task, 42);
  await employee.api.post('/auth/logout');

  app.setOnline(true);

  await waitUntil(() => expect(app.sessionState.signOutReason).toBe('sessionExpired'));
  await app.session.completeSignIn((await signInThroughApi(employee.phone)).token);
  await waitUntilSent(app);
  expect((await fetchTask(manager, task.id)).status).toBe('submitted');
});

it('signs a removed member out at once and erases their data', async () => {
  const { app, admin, employee } = await setUpAssignedTask();

  await admin.api.delete(`/members/${employee.id}`);

  await waitUntil(() => expect(app.sessionState.signOutReason).toBe('memberRemoved'));
  await waitUntil(async () => expect(await readAllFiles(app)).toBe(''));
});

it('tells a member who was removed while offline that unsent work is deleted', async () => {
  const { app, admin, employee, task } = await setUpAssignedTask();
  app.setOnline(false);
  await submitWithNumber(app, task, 42);
  await admin.api.delete(`/members/${employee.id}`);

  app.setOnline(true);

  await waitUntil(() => expect(app.sessionState.status).toBe('signedOut'));
  expect(app.sessionState.signOutReason).toBe('memberRemovedWithUnsentWork');
});
