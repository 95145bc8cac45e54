/** Asks before an editor with unsaved changes is left by its back button, a swipe or Android Back. */

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDevice } from '../context/DeviceContext';

interface UnsavedChangesGuard {
  /** Call after a save or delete, before navigating away. */
  disableGuard: () => void;
}

export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const isDisabledRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.confirm({
      title: 'Discard changes?',
      message: 'Your changes have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
