/** Sends one operation, and removes it from the outbox once its result is in the persisted cache. */
import { isNotFoundError, isRefusal } from '../../services/ApiError';
import type { ApiClient } from '../../services/apiClient';
import { sendTaskWrite, type TaskWriteResult } from '../../services/taskWriteService';
import type { QueryPersistence } from '../cache/QueryPersistence';
import { storeWriteResult } from '../cache/storeWriteResult';
import type { TaskCache } from '../cache/TaskCache';
import type { MediaUploader } from './MediaUploader';
import type { OperationFailure, OutboxOperation } from './operation';
import type { Outbox } from './Outbox';
import { showFailureToast, showOverwriteToast } from './outboxToasts';

interface DeliveryContext {
  api: ApiClient;
  outbox: Outbox;
  uploader: MediaUploader;
  taskCache: TaskCache;
  persistence: QueryPersistence;
  reportError: (error: unknown) => void;
}

type Outcome = { result: TaskWriteResult } | { failure: OperationFailure };

function isRemoval({ change }: OutboxOperation): boolean {
  return ['delete', 'removeAttachment', 'unfollow'].includes(change.type);
}

async function sendOperation(
  { api, uploader }: DeliveryContext,
  operation: OutboxOperation,
): Promise<Outcome> {
  try {
    for (const upload of operation.uploads) await uploader.ensureUploaded(upload);
    return { result: await sendTaskWrite(api, operation) };
  } catch (error) {
    if (isRemoval(operation) && isNotFoundError(error)) return { result: null };
    if (!isRefusal(error)) throw error;
    return { failure: { code: error.code } };
  }
}

export async function deliverOperation(
  context: DeliveryContext,
  operation: OutboxOperation,
): Promise<void> {
  const { outbox, taskCache, persistence, reportError } = context;
  const outcome = await sendOperation(context, operation);

  if ('failure' in outcome) {
    await outbox.setFailure(operation, outcome.failure);
    const operations = outbox.getTaskOperations(operation.taskId);
    const isCorrected = operations.every(({ id }) => id !== operation.id);
    if (!isCorrected) showFailureToast(operation, outcome.failure);
    // The usual cause is a change that this phone has not seen.
    await taskCache.fetchTask(operation.taskId).catch(reportError);
    return;
  }

  const { result } = outcome;
  if (result && 'overwrittenFields' in result && result.overwrittenFields.length > 0) {
    showOverwriteToast(operation, result.overwrittenFields);
  }
  await storeWriteResult(taskCache, operation, result);
  // The server has the result, so a cache write that fails on a full disk holds no later operation.
  await persistence.waitForWrites();
  await outbox.removeOperations(operation.taskId, [operation.id]);
}
