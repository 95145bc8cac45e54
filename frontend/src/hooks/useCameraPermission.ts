/** Asks for the camera once, and reads the permission again when the app returns from Settings. */
import { useEffect, useState } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { PermissionStatus } from '../device/permissions';

/** Returns undefined until the system has answered. */
export function useCameraPermission(): PermissionStatus | undefined {
  const { scanner, appState } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    void scanner.requestPermission().then(setStatus);
    return appState.subscribe((isActive) => {
      if (isActive) void scanner.getPermission().then(setStatus);
    });
  }, [appState, scanner]);

  return status;
}
