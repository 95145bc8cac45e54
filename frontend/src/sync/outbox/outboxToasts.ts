/** Tells the member that a write replaced someone else's, or was refused. */
import { getMessageForCode } from '../../services/errorMessages';
import { formatTaskFieldNames } from '../../utils/taskFieldNames';
import { showToast } from '../../utils/toast';
import type { OperationFailure, OutboxOperation } from './operation';

export function showOverwriteToast({ change, taskTitle }: OutboxOperation, fields: string[]): void {
  const subject = change.type === 'answerItem' ? change.item.label : formatTaskFieldNames(fields);
  showToast('warning', 'Your change replaced another edit', `${taskTitle}: ${subject}`);
}

export function showFailureToast(operation: OutboxOperation, failure: OperationFailure): void {
  showToast('error', `Could not sync “${operation.taskTitle}”`, getMessageForCode(failure.code));
}
