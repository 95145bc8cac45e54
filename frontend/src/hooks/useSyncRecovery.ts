/** What a member can do with a task whose change the server refused. */
import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import type { DialogsAdapter } from '../device/dialogs';
import { canCopyToNewTask, copyToNewTask } from '../sync/outbox/copyToNewTask';
import type { OutboxOperation } from '../sync/outbox/operation';
import { formatCount } from '../utils/formatters';
import { showToast } from '../utils/toast';
import { useMemberRuntime } from './useMemberRuntime';
import { useTaskOperations } from './useOutbox';
import { useCurrentMember } from './useSession';
import { useStorageErrorHandler } from './useStorageErrorHandler';

interface SyncRecovery {
  canCopy: boolean;
  isCopying: boolean;
  copyChanges: () => void;
  retryChanges: () => void;
  discardChanges: () => void;
}

async function chooseOperationsToDiscard(
  dialogs: DialogsAdapter,
  operations: readonly OutboxOperation[],
): Promise<readonly OutboxOperation[]> {
  const failedOperations = operations.filter((operation) => operation.failure);
  const isTaskMissing = failedOperations.some(
    ({ change, failure }) => change.type === 'create' || failure?.code === 'TASK_NOT_FOUND',
  );
  const message = 'What you discard is deleted from this phone and cannot be recovered.';

  if (isTaskMissing || failedOperations.length === operations.length) {
    const title = `Discard ${formatCount(operations.length, 'change')}?`;
    const dialog = { title, message, confirmLabel: 'Discard', isDestructive: true };
    return (await dialogs.confirm(dialog)) ? operations : [];
  }

  const choice = await dialogs.chooseOption({
    title: 'What do you want to discard?',
    message,
    options: [
      { value: 'failed', label: 'Only the refused change', isDestructive: true },
      { value: 'all', label: `All ${operations.length} changes`, isDestructive: true },
    ],
  });
  if (choice === null) return [];
  return choice === 'all' ? operations : failedOperations;
}

export function useSyncRecovery(taskId: string): SyncRecovery {
  const device = useDevice();
  const { writer } = useMemberRuntime();
  const member = useCurrentMember();
  const operations = useTaskOperations(taskId);
  const handleStorageError = useStorageErrorHandler();
  const copyMutation = useMutation({
    mutationFn: () => copyToNewTask(device, writer, member, taskId),
    onSuccess: () => showToast('success', 'Copied to a new task', 'You can find it in Tasks.'),
    onError: handleStorageError,
  });

  return {
    canCopy: canCopyToNewTask(operations),
    isCopying: copyMutation.isPending,
    copyChanges: () => copyMutation.mutate(),
    retryChanges: () => void writer.retryTask(taskId).catch(handleStorageError),
    discardChanges: () => {
      chooseOperationsToDiscard(device.dialogs, operations)
        .then((selection) => writer.discardOperations(taskId, selection))
        .catch(handleStorageError);
    },
  };
}
