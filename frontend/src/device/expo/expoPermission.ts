/** Builds a `PermissionAdapter` from the two permission functions of an Expo module. */
import type { PermissionResponse } from 'expo';

import type { PermissionAdapter } from '../permissions';

export function createExpoPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    // `status` is not used: Android 13 reports notifications as denied before the first prompt.
    getPermission: async () => {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => ((await requestResponse()).granted ? 'granted' : 'denied'),
  };
}
