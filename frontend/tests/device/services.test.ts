/** The push, Google sign-in and crash reporter adapters, with their SDKs mocked. */
import { Platform } from 'react-native';

import { createExpoPush } from '../../src/device/expo/expoPush';
import { createNativeGoogleSignIn } from '../../src/device/expo/nativeGoogleSignIn';
import { createSentryCrashReporter } from '../../src/device/expo/sentryCrashReporter';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { isRunningInExpoGo } = jest.requireMock('expo');
const notifications = jest.requireMock('expo-notifications');
const sentry = jest.requireMock('@sentry/react-native');

beforeEach(() => jest.clearAllMocks());

describe('push', () => {
  it('creates a notification channel with the permission request, on Android only', async () => {
    expect(await createExpoPush().requestPermission()).toBe('granted');

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it.each([
    ['undetermined', true],
    ['denied', false],
  ])(
    'reports a missing permission as %s when canAskAgain is %s',
    async (expectedStatus, canAskAgain) => {
      notifications.getPermissionsAsync.mockResolvedValue({
        status: 'denied',
        granted: false,
        canAskAgain,
      });

      expect(await createExpoPush().getPermission()).toBe(expectedStatus);
    },
  );

  it('returns the native token with its platform', async () => {
    notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

    expect(await createExpoPush().getDeviceToken()).toEqual({
      platform: Platform.OS,
      token: 'abc',
    });
  });

  it('requests no token in Expo Go', async () => {
    isRunningInExpoGo.mockReturnValueOnce(true);

    expect(await createExpoPush().getDeviceToken()).toBeNull();
    expect(notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  it('returns no token when the push service is unavailable', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await createExpoPush().getDeviceToken()).toBeNull();
  });

  it('delivers and clears the tap that launched the app', () => {
    const notification = { request: { content: { data: { taskId: 'task-1' } } } };
    notifications.getLastNotificationResponse.mockReturnValue({ notification });
    const onTap = jest.fn();

    createExpoPush().subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([[{ taskId: 'task-1' }]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('Google sign-in', () => {
  const clientIds = { webClientId: 'web', iosClientId: 'ios' };
  const GoogleSignin = {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  };
  const importSdk = jest.fn().mockResolvedValue({ GoogleSignin });

  it('is unavailable in Expo Go', () => {
    isRunningInExpoGo.mockReturnValueOnce(true);

    expect(createNativeGoogleSignIn(clientIds, importSdk).isAvailable).toBe(false);
    expect(importSdk).not.toHaveBeenCalled();
  });

  it('requires iosClientId on iOS only', () => {
    const { isAvailable } = createNativeGoogleSignIn(
      { ...clientIds, iosClientId: undefined },
      importSdk,
    );

    expect(isAvailable).toBe(Platform.OS === 'android');
  });

  it('signs out the previous account, then returns the ID token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

    expect(await createNativeGoogleSignIn(clientIds, importSdk).requestIdToken()).toBe('token');
    expect(GoogleSignin.configure).toHaveBeenCalledWith(clientIds);
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null when the account chooser is cancelled', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createNativeGoogleSignIn(clientIds, importSdk).requestIdToken()).toBeNull();
  });
});

describe('crash reporter', () => {
  it('does not start Sentry without a DSN', () => {
    createSentryCrashReporter(undefined).reportError(new Error('Unexpected'));

    expect(sentry.init).not.toHaveBeenCalled();
    expect(sentry.captureException).not.toHaveBeenCalled();
  });

  it.each([
    ['session', `3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b.${'x'.repeat(43)}`],
    ['email link', 'ab'.repeat(32)],
  ])('removes a bare %s token from an error message', (_kind, value) => {
    createSentryCrashReporter('https://key@sentry.example.com/1');

    const event = sentry.init.mock.lastCall[0].beforeSend({ exception: { values: [{ value }] } });

    expect(event.exception.values).toEqual([{ value: '[redacted]' }]);
  });

  it('removes tokens and personal data from an event', () => {
    createSentryCrashReporter('https://key@sentry.example.com/1');
    const value =
      'zoe@example.com +44 7700 900123 eyJhbGc.eyJzdWI.c2ln /verify?token=secret failed';

    const event = sentry.init.mock.lastCall[0].beforeSend({
      exception: { values: [{ value }] },
      user: { id: 'member-1' },
      request: { headers: { Authorization: 'Bearer secret' } },
      extra: { note: 'Off sick' },
      breadcrumbs: [{ message: 'Pressed Zoë Müller' }],
    });

    const expectedValue = '[redacted] [redacted] [redacted] /verify[redacted] failed';
    expect(event).toEqual({ exception: { values: [{ value: expectedValue }] } });
  });
});
