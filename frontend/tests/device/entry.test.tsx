/** The production entry point, with the native modules mocked. */
import { render, screen } from '@testing-library/react-native';

import { resetFileSystem } from '../support/mocks/expoFileSystem';
import { getApiUrl } from '../support/server/testServer';
import { createTestWorkspace } from '../support/workspace';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () => {
  throw new Error('Expo Go has no RNGoogleSignin module');
});
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => true,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return { CryptoDigestAlgorithm: { SHA256: 'sha256' }, digestStringAsync: hash, randomUUID };
});
jest.mock('expo-file-system', () => jest.requireActual('../support/mocks/expoFileSystem'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: () => Promise.resolve({ granted: true }),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

it('starts the production entry in Expo Go and restores the stored session', async () => {
  const { admin } = await createTestWorkspace();
  process.env.EXPO_PUBLIC_API_URL = await getApiUrl();
  resetFileSystem();
  jest
    .requireMock('expo-secure-store')
    .getItemAsync.mockImplementation((key: string) =>
      Promise.resolve(key === 'session.token' ? admin.token : null),
    );

  jest.requireActual('../../index');
  const [Root] = jest.requireMock('expo').registerRootComponent.mock.lastCall;
  render(<Root />);

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  expect(jest.requireMock('expo-splash-screen').hide).toHaveBeenCalled();
});
