/** Guards an editor's unsaved changes, and closes the editor after a save or a delete. */
import { showToast } from '../utils/toast';
import { useAppNavigation } from './useAppNavigation';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

export function useCloseEditor(hasUnsavedChanges: boolean): (toastTitle: string) => void {
  const navigation = useAppNavigation();
  const { disableGuard } = useUnsavedChangesGuard(hasUnsavedChanges);
  return (toastTitle) => {
    showToast('success', toastTitle);
    disableGuard();
    navigation.goBack();
  };
}
