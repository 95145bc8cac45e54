/** The secure storage adapter on a keychain that outlives an uninstall, as that of iOS does. */
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from '../../src/device/expo/expoSecureStorage';
import { resetFileSystem } from '../support/mocks/expoFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('../support/mocks/expoFileSystem'));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

beforeEach(async () => {
  const keychain = new Map<string, string>();
  jest.mocked(setItemAsync).mockImplementation((key, value, options) => {
    keychain.set([options?.keychainService, key].join(), value);
    return Promise.resolve();
  });
  jest
    .mocked(getItemAsync)
    .mockImplementation((key, options) =>
      Promise.resolve(keychain.get([options?.keychainService, key].join()) ?? null),
    );
  resetFileSystem();
  await expoSecureStorage.setItem('session.token', 'token');
});

it('returns a value that this installation stored', async () => {
  expect(await expoSecureStorage.getItem('session.token')).toBe('token');
});

it('returns null for a value that an earlier installation stored', async () => {
  resetFileSystem();

  expect(await expoSecureStorage.getItem('session.token')).toBeNull();
});
