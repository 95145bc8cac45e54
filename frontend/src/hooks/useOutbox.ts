/** The state of the outbox: per task, per upload and in total. */
import { useMemo, useSyncExternalStore } from 'react';

import { getMessageForCode } from '../services/errorMessages';
import type { OutboxOperation } from '../sync/outbox/operation';
import type { OperationsByTaskId } from '../sync/outbox/Outbox';
import { useMemberRuntime } from './useMemberRuntime';
import { useStorageErrorHandler } from './useStorageErrorHandler';

export type SyncStatus = 'synced' | 'pending' | 'failed';

export type UploadState =
  | { status: 'synced' }
  | { status: 'pending'; progress: number }
  | { status: 'failed'; message: string; retry: () => void };

function getSyncStatus(operations: readonly OutboxOperation[]): SyncStatus {
  if (operations.length === 0) return 'synced';
  return operations.some((operation) => operation.failure) ? 'failed' : 'pending';
}

function getMessageId({ change }: OutboxOperation): string | null {
  if (change.type === 'comment') return change.comment.id;
  return 'queryId' in change ? change.queryId : null;
}

export function useOutboxOperations(): OperationsByTaskId {
  const { outbox } = useMemberRuntime();
  return useSyncExternalStore(outbox.subscribe, outbox.getSnapshot);
}

export function useTaskOperations(taskId: string): readonly OutboxOperation[] {
  const { outbox } = useMemberRuntime();
  return useSyncExternalStore(outbox.subscribe, () => outbox.getTaskOperations(taskId));
}

/** Renders its caller only when the status changes, so every list row can use it. */
export function useTaskSyncStatus(taskId: string): SyncStatus {
  const { outbox } = useMemberRuntime();
  return useSyncExternalStore(outbox.subscribe, () =>
    getSyncStatus(outbox.getTaskOperations(taskId)),
  );
}

/** `messageId` is the id of a comment or a query. One that a failed operation holds is `failed`. */
export function useMessageSyncStatus(taskId: string, messageId: string): SyncStatus {
  const { outbox } = useMemberRuntime();
  return useSyncExternalStore(outbox.subscribe, () => {
    const operations = outbox.getTaskOperations(taskId);
    const index = operations.findLastIndex((operation) => getMessageId(operation) === messageId);
    return getSyncStatus(operations.slice(0, index + 1));
  });
}

/** The number of tasks that have `status`, among all tasks or only `taskId`. */
export function useUnsyncedTaskCount(
  status: Exclude<SyncStatus, 'synced'>,
  taskId?: string,
): number {
  const { outbox } = useMemberRuntime();
  return useSyncExternalStore(outbox.subscribe, () => {
    const taskIds = taskId ? [taskId] : [...outbox.getSnapshot().keys()];
    return taskIds.filter((id) => getSyncStatus(outbox.getTaskOperations(id)) === status).length;
  });
}

/** A refused upload blocks Submit; a queued one does not. */
export function useHasRefusedUpload(taskId: string): boolean {
  const { outbox } = useMemberRuntime();
  return useSyncExternalStore(outbox.subscribe, () =>
    outbox.getTaskOperations(taskId).some(({ failure, uploads }) => failure && uploads.length > 0),
  );
}

export function useUploadState(mediaKey: string): UploadState {
  const { outbox, uploader } = useMemberRuntime();
  const handleStorageError = useStorageErrorHandler();
  const operation = useSyncExternalStore(outbox.subscribe, () =>
    outbox.findUploadOperation(mediaKey),
  );
  const progress = useSyncExternalStore(uploader.subscribe, () => uploader.getProgress(mediaKey));

  return useMemo(() => {
    if (!operation) return { status: 'synced' };
    if (!operation.failure) return { status: 'pending', progress };
    return {
      status: 'failed',
      message: getMessageForCode(operation.failure.code),
      retry: () => void outbox.setFailure(operation, null).catch(handleStorageError),
    };
  }, [handleStorageError, operation, outbox, progress]);
}
