/** Sign-out, with a warning when the outbox is not empty. */
import { useCallback } from 'react';

import { useDevice } from '../context/DeviceContext';
import { useSessionManager } from '../context/SessionContext';
import type { ConfirmDialog } from '../device/dialogs';

const UNSENT_WORK_DIALOG: ConfirmDialog = {
  title: 'Some of your work has not been sent',
  message: 'It stays on this phone and is sent the next time you sign in here.',
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  isDestructive: true,
};

export function useSignOut(): () => Promise<void> {
  const { dialogs } = useDevice();
  const sessionManager = useSessionManager();

  return useCallback(async () => {
    const hasUnsentWork = sessionManager.memberRuntime?.outbox.hasOperations() ?? false;
    if (hasUnsentWork && !(await dialogs.confirm(UNSENT_WORK_DIALOG))) return;
    await sessionManager.signOut();
  }, [dialogs, sessionManager]);
}
