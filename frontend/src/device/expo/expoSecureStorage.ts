/** `SecureStorageAdapter` on the iOS keychain and the Android keystore. */
import * as SecureStore from 'expo-secure-store';

import type { SecureStorageAdapter } from '../secureStorage';

/** Readable when iOS launches the app on a locked phone, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStorage: SecureStorageAdapter = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
