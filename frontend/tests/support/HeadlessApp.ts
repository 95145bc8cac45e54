/**
 * The app's session, cache, outbox and socket without its screens, on a fake phone that reaches the
 * real server through a proxy. Several can run at once.
 */
import { waitFor } from '@testing-library/react-native';

import type { FilesAdapter } from '../../src/device/files';
import { PREFETCH_TABLE } from '../../src/hooks/prefetchTable';
import { createAppDependencies } from '../../src/sync/appDependencies';
import { WORKING_SET_KEY } from '../../src/sync/cache/queryKeys';
import type { WorkingSet } from '../../src/sync/cache/TaskCache';
import { createTaskActions } from '../../src/sync/outbox/taskActions';
import { overlayWorkingSet } from '../../src/sync/overlay/listOverlay';
import { SessionManager } from '../../src/sync/session/SessionManager';
import { SESSION_TOKEN_KEY } from '../../src/sync/session/sessionStorage';
import { createFakeDevice } from './device/fakeDevice';
import { startNetworkProxy, type NetworkProxy } from './server/networkProxy';
import { getApiUrl } from './server/testServer';

const openApps: HeadlessApp[] = [];

export function closeHeadlessApps() {
  for (const app of openApps.splice(0)) {
    app.kill();
    app.proxy.close();
  }
}

afterEach(closeHeadlessApps);

export function waitUntil(assertion: () => unknown) {
  return waitFor(assertion, { interval: 5 });
}

export class HeadlessApp {
  readonly device = createFakeDevice();
  session!: SessionManager;
  private process = { remainingWriteCount: Infinity, stop: () => {} };

  constructor(readonly proxy: NetworkProxy) {}

  get sessionState() {
    return this.session.dependencies.store.getState().session;
  }

  get queryClient() {
    return this.session.dependencies.queryClient;
  }

  get runtime() {
    return this.session.memberRuntime!;
  }

  get member() {
    return this.sessionState.me!.member!;
  }

  get actions() {
    const { reportError } = this.device.crashReporter;
    return createTaskActions(this.runtime.writer, this.member, reportError);
  }

  listOperations() {
    return [...this.runtime.outbox.getSnapshot().values()].flat();
  }

  /** The task as the detail screen shows it. */
  async readTask(taskId: string) {
    return (await this.runtime.writer.readTask(taskId, this.member))!;
  }

  /** The rows that the Tasks screen derives its tabs from. */
  listTasks() {
    return overlayWorkingSet(this.queryClient.getQueryData<WorkingSet>(WORKING_SET_KEY)!, {
      updates: this.runtime.taskCache.getUpdates(),
      operationsByTaskId: this.runtime.outbox.getSnapshot(),
      author: this.member,
    });
  }

  setOnline(isOnline: boolean) {
    this.proxy.setReachable(isOnline);
    this.device.network.setConnected(isOnline);
  }

  /** Goes online without faults, and resolves when the outbox is sent and the cache refetched. */
  async reconnect() {
    this.proxy.injectFaults(null);
    this.setOnline(true);
    await this.runtime.synchronize();
  }

  /** After `writeCount` more writes or deletions, no file operation of this process completes. */
  haltAfterWrites(writeCount: number) {
    this.process.remainingWriteCount = writeCount;
  }

  /** Ends the process as the operating system does: nothing more reaches the disk. */
  kill() {
    this.haltAfterWrites(0);
    this.process.stop();
  }

  async restart() {
    this.kill();
    const process = { remainingWriteCount: Infinity, stop: () => {} };
    const runUnlessHalted = (write: () => Promise<void>) =>
      process.remainingWriteCount-- > 0 ? write() : new Promise<void>(() => {});
    const files: FilesAdapter = {
      ...this.device.files,
      writeText: (name, text) => runUnlessHalted(() => this.device.files.writeText(name, text)),
      deleteFile: (name) => runUnlessHalted(() => this.device.files.deleteFile(name)),
    };
    const dependencies = createAppDependencies({
      apiUrl: this.proxy.url,
      device: { ...this.device, files },
      prefetchers: PREFETCH_TABLE,
    });

    this.process = process;
    this.session = new SessionManager(dependencies);
    process.stop = this.session.start();
    await waitUntil(() => expect(this.sessionState.status).not.toBe('restoring'));
  }
}

/** A fresh install that is signed in with `token` and has prefetched its tasks. */
export async function startHeadlessApp({ token }: { token: string }) {
  const app = new HeadlessApp(await startNetworkProxy(await getApiUrl()));
  openApps.push(app);
  await app.device.secureStorage.setItem(SESSION_TOKEN_KEY, token);
  await app.restart();
  await app.runtime.synchronize();
  return app;
}
