/** What the crash reporter sends to Sentry, and what happens when Sentry is unreachable. */
import * as Sentry from '@sentry/react-native';
import { Alert } from 'react-native';

import { createSentryCrashReporter } from '../../src/device/expo/sentryCrashReporter';

// The SDK starts an interval on import, which would keep Jest from exiting.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

// Without its native module, the SDK sends events with `fetch`.
const fetchMock = jest.fn();
Object.assign(globalThis, { fetch: fetchMock, __DEV__: false });
const crashReporter = createSentryCrashReporter('https://key@sentry.invalid/1');

async function reportAndFlush(error: unknown) {
  crashReporter.reportError(error);
  await Sentry.flush();
}

beforeEach(() => fetchMock.mockReset().mockResolvedValue(new Response()));
afterAll(() => {
  jest.useRealTimers();
});

it('sends an error without the personal data in its message, cause and scope', async () => {
  Sentry.setUser({ username: 'Zoë Müller' });
  Sentry.addBreadcrumb({ message: 'Pressed Zoë Müller' });
  const cause = new Error('+44 7700 900123 was refused');

  await reportAndFlush(new Error('Sign-in of zoe@example.com failed', { cause }));

  const { body } = fetchMock.mock.lastCall[1];
  expect(body).toContain('Sign-in of [redacted] failed');
  expect(body).not.toMatch(/Zoë|zoe@|7700 900123/);
});

it('shows and logs nothing when Sentry is unreachable', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const warn = jest.spyOn(console, 'warn');
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await reportAndFlush(new Error('Unexpected'));

  expect(fetchMock).toHaveBeenCalledTimes(1);
  expect(alert).not.toHaveBeenCalled();
  expect(warn).not.toHaveBeenCalled();
});
