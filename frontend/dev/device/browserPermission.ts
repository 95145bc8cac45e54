/** The preview's one permission, granted unless `PERMISSIONS_DENIED_STORAGE_KEY` is set. */
import type { PermissionStatus } from '../../src/device/permissions';
import { PERMISSIONS_DENIED_STORAGE_KEY } from '../storageKeys';

export function getPermission(): Promise<PermissionStatus> {
  return Promise.resolve(
    localStorage.getItem(PERMISSIONS_DENIED_STORAGE_KEY) ? 'denied' : 'granted',
  );
}
