/** Which of a task's operations a failed one holds back, and which of them screens still show. */
import type { OutboxOperation, TaskChange } from './operation';

/** A refused submission does not hold these, because they are how it is completed. */
const PROOF_CHANGES: ReadonlySet<TaskChange['type']> = new Set([
  'answerItem',
  'addAttachment',
  'removeAttachment',
]);

/** Changes of status, assignee or existence. Showing a held one would claim that it happened. */
const TRANSITION_CHANGES: ReadonlySet<TaskChange['type']> = new Set([
  'delete',
  'start',
  'submit',
  'reportNotDone',
  'approve',
  'return',
  'delegate',
  'take',
]);

export function isTransition(change: TaskChange): boolean {
  return TRANSITION_CHANGES.has(change.type);
}

function isHeldBy(operation: OutboxOperation, failedOperation: OutboxOperation): boolean {
  if (operation.sequence < failedOperation.sequence) return false;
  return !(failedOperation.change.type === 'submit' && PROOF_CHANGES.has(operation.change.type));
}

function createSendablePredicate(
  operations: readonly OutboxOperation[],
): (operation: OutboxOperation) => boolean {
  const failedOperations = operations.filter((operation) => operation.failure !== null);
  return (operation) => !failedOperations.some((failed) => isHeldBy(operation, failed));
}

export function findNextOperation(
  operations: readonly OutboxOperation[],
): OutboxOperation | undefined {
  return operations.find(createSendablePredicate(operations));
}

/** Entered values stay on screen whatever happens to their operation; held transitions do not. */
export function selectVisibleOperations(operations: readonly OutboxOperation[]): OutboxOperation[] {
  const isSendable = createSendablePredicate(operations);
  return operations.filter((operation) => !isTransition(operation.change) || isSendable(operation));
}
