/** Renders the whole `App` on a fake phone that reaches the real server through a proxy. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';

import App from '../../App';
import { SESSION_TOKEN_KEY } from '../../src/sync/session/sessionStorage';
import { createFakeDevice, type FakeDevice } from './device/fakeDevice';
import { startNetworkProxy, type NetworkProxy } from './server/networkProxy';
import { getApiUrl } from './server/testServer';
import { signInThroughApi, type TestMember } from './workspace';

export interface TestApp {
  device: FakeDevice;
  proxy: NetworkProxy;
}

const openProxies: NetworkProxy[] = [];
const appTokens = new WeakMap<TestMember, string>();
let unmountApp: (() => void) | undefined;

afterEach(async () => {
  unmountApp = undefined;
  for (const proxy of openProxies.splice(0)) proxy.close();
  await AsyncStorage.clear();
});

/**
 * Ends the app on screen and starts `app` from what its device has stored. One app is on screen at
 * a time, so this also switches back to the phone of an earlier `signInAs`.
 */
export async function restartApp({ device, proxy }: TestApp) {
  unmountApp?.();
  device.splash.hide.mockClear();
  unmountApp = render(
    <App apiUrl={proxy.url} device={device} privacyPolicyUrl="https://example.com/privacy" />,
  ).unmount;
  await waitFor(() => expect(device.splash.hide).toHaveBeenCalled());
}

/** A fresh install, on the sign-in screen. */
export async function renderApp(device = createFakeDevice()): Promise<TestApp> {
  const app = { device, proxy: await startNetworkProxy(await getApiUrl()) };
  openProxies.push(app.proxy);
  await restartApp(app);
  return app;
}

/** A fresh install on which `member` is signed in. */
export async function signInAs(member: TestMember, device = createFakeDevice()) {
  // Reused, because the server sends one phone at most five codes an hour.
  const token = appTokens.get(member) ?? (await signInThroughApi(member.phone)).token;
  appTokens.set(member, token);
  await device.secureStorage.setItem(SESSION_TOKEN_KEY, token);
  return renderApp(device);
}

/** Airplane mode: the phone reports the change, and its connections really fail. */
export function setOnline({ device, proxy }: TestApp, isOnline: boolean) {
  proxy.setReachable(isOnline);
  act(() => device.network.setConnected(isOnline));
}

export async function waitUntilOutboxEmpty({ device }: TestApp) {
  // Lets a write that the last press started reach the outbox.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  await waitFor(() => {
    const fileNames = device.files.listDescendants('members');
    expect(fileNames.filter((fileName) => fileName.includes('/outbox/'))).toEqual([]);
  });
}
