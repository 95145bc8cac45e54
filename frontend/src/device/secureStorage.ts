/** Encrypted key-value storage for the session token. */

/** Keys may contain letters, digits, `.`, `-` and `_`. Values should stay under 2 KB. */
export interface SecureStorageAdapter {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
