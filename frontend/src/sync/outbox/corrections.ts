/** Decides when a later operation replaces a failed one, and merges the two. */
import { isTransition } from './holdRules';
import type { OutboxOperation } from './operation';

interface Correction {
  failedOperation: OutboxOperation;
  laterOperation: OutboxOperation;
  /** Has the id of `laterOperation`. Null when the two cancel each other. */
  mergedOperation: OutboxOperation | null;
}

/**
 * A corrected value takes the position of the failed one, ahead of what that one held. A repeated
 * transition keeps its own position. Returns undefined when `later` does not correct `failed`.
 */
function mergeOperations(
  failed: OutboxOperation,
  later: OutboxOperation,
): OutboxOperation | null | undefined {
  const { change: failedChange, sequence } = failed;
  const { change } = later;

  if (change.type === 'answerItem' && failedChange.type === 'answerItem') {
    if (change.item.id !== failedChange.item.id) return undefined;
    const answer = { ...failedChange.answer, ...change.answer };
    const uploads = [...failed.uploads, ...later.uploads].filter(
      (upload) => upload.mediaKey === answer.photoKey,
    );
    return { ...later, sequence, uploads, change: { ...change, answer } };
  }
  if (change.type === 'edit' && failedChange.type === 'create') {
    const fields = { ...failedChange.fields, ...change.fields };
    return { ...later, sequence, change: { type: 'create', fields } };
  }
  if (change.type === 'edit' && failedChange.type === 'edit') {
    const fields = { ...failedChange.fields, ...change.fields };
    return { ...later, sequence, change: { ...change, fields } };
  }
  if (change.type === 'removeAttachment' && failedChange.type === 'addAttachment') {
    return change.attachmentId === failedChange.attachmentId ? null : undefined;
  }
  if (change.type === 'submit' && failedChange.type === 'submit') {
    return { ...later, change: { ...change, note: change.note || failedChange.note } };
  }
  return change.type === failedChange.type && isTransition(change) ? later : undefined;
}

export function findCorrection(operations: readonly OutboxOperation[]): Correction | null {
  for (const failedOperation of operations.filter((operation) => operation.failure !== null)) {
    for (const laterOperation of operations.slice(operations.indexOf(failedOperation) + 1)) {
      const mergedOperation = mergeOperations(failedOperation, laterOperation);
      if (mergedOperation !== undefined)
        return { failedOperation, laterOperation, mergedOperation };
    }
  }
  return null;
}
