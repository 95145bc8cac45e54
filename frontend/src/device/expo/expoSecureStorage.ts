/** `SecureStorageAdapter` on the iOS keychain and the Android keystore. */
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorageAdapter } from '../secureStorage';

function getInstallationId(): string {
  const file = new File(Paths.document, 'installationId');
  if (!file.exists) file.write(randomUUID());
  return file.textSync();
}

function getOptions(): SecureStore.SecureStoreOptions {
  return {
    // The iOS keychain outlives an uninstall. A new installation must not restore the old session.
    keychainService: `stepwell.${getInstallationId()}`,
    // Readable when iOS launches the app on a locked phone, and never restored to another phone.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
}

export const expoSecureStorage: SecureStorageAdapter = {
  getItem: async (key) => SecureStore.getItemAsync(key, getOptions()),
  setItem: async (key, value) => SecureStore.setItemAsync(key, value, getOptions()),
  removeItem: async (key) => SecureStore.deleteItemAsync(key, getOptions()),
};
