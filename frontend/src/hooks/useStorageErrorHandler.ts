/** Reports a failed write to the phone's storage, and tells the member that nothing was saved. */
import { useCallback } from 'react';

import { useDevice } from '../context/DeviceContext';
import { showToast } from '../utils/toast';

export function useStorageErrorHandler(): (error: unknown) => void {
  const { crashReporter } = useDevice();
  return useCallback(
    (error) => {
      crashReporter.reportError(error);
      showToast('error', 'Not saved', 'Check that your phone has free space, then try again.');
    },
    [crashReporter],
  );
}
