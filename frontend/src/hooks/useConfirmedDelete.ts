/** Deletes a record after a dialog that says what the deletion affects. */
import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import type { ConfirmDialog } from '../device/dialogs';
import { getErrorMessage } from '../services/errorMessages';
import { showToast } from '../utils/toast';

type DeletionText = Pick<ConfirmDialog, 'title' | 'message'> & { confirmLabel?: string };

interface ConfirmedDeleteOptions<Item> {
  describeDeletion: (item: Item) => DeletionText | Promise<DeletionText>;
  deleteRecord: (item: Item) => Promise<void>;
  onDeleted: () => void;
}

export interface ConfirmedDelete<Item> {
  confirmDelete: (item: Item) => void;
  isDeleting: boolean;
}

export function useConfirmedDelete<Item>({
  describeDeletion,
  deleteRecord,
  onDeleted,
}: ConfirmedDeleteOptions<Item>): ConfirmedDelete<Item> {
  const { dialogs } = useDevice();
  const mutation = useMutation({
    mutationFn: async (item: Item) => {
      const text = await describeDeletion(item);
      if (!(await dialogs.confirm({ confirmLabel: 'Delete', ...text, isDestructive: true })))
        return;
      await deleteRecord(item);
      onDeleted();
    },
    onError: (error) => showToast('error', 'Could not delete', getErrorMessage(error)),
  });
  return { confirmDelete: mutation.mutate, isDeleting: mutation.isPending };
}
