/** Describes a queued change in the member's words. */
import { formatTaskFieldNames } from '../../utils/taskFieldNames';
import type { TaskChange } from '../../sync/outbox/operation';
import { CHECK_RESULT_LABELS } from '../../utils/checklistRules';

interface ChangeFormatters {
  formatNumber: (value: number, unit: string | null) => string;
  getMemberName: (memberId: string) => string;
}

/** `detail` is what the member entered. */
interface ChangeDescription {
  title: string;
  detail?: string;
}

function describeAnswer(
  { item, answer }: Extract<TaskChange, { type: 'answerItem' }>,
  { formatNumber }: ChangeFormatters,
): string {
  const parts = [
    answer.checked && 'Ticked',
    typeof answer.numberValue === 'number' && formatNumber(answer.numberValue, item.unit),
    answer.result && CHECK_RESULT_LABELS[answer.result],
    answer.textValue,
    answer.note,
    answer.photoKey && 'Photo',
  ];
  return parts.filter(Boolean).join(' · ') || 'Cleared';
}

export function describeChange(
  change: TaskChange,
  formatters: ChangeFormatters,
): ChangeDescription {
  switch (change.type) {
    case 'create':
      return { title: 'Create the task', detail: change.fields.description };
    case 'edit':
      return {
        title: `Change ${formatTaskFieldNames(Object.keys(change.fields))}`,
        detail: [change.fields.title, change.fields.description].filter(Boolean).join('\n'),
      };
    case 'delete':
      return { title: 'Delete the task' };
    case 'start':
      return { title: 'Start' };
    case 'answerItem':
      return { title: change.item.label, detail: describeAnswer(change, formatters) };
    case 'addAttachment':
      return { title: change.media.type === 'image' ? 'Add a photo' : 'Add a voice note' };
    case 'removeAttachment':
      return { title: 'Remove a photo or voice note' };
    case 'submit':
      return { title: 'Submit', detail: change.note };
    case 'reportNotDone':
      return { title: 'Not done', detail: change.reason };
    case 'approve':
      return { title: 'Approve', detail: change.note };
    case 'return':
      return { title: 'Return', detail: change.note };
    case 'delegate':
      return {
        title: `Delegate to ${formatters.getMemberName(change.toId)}`,
        detail: change.reason,
      };
    case 'take':
      return { title: 'Take the task' };
    case 'follow':
      return { title: 'Follow' };
    case 'unfollow':
      return { title: 'Unfollow' };
    case 'comment':
      return { title: 'Comment', detail: change.comment.body };
    case 'raiseQuery':
      return { title: 'Query', detail: change.text };
    case 'resolveQuery':
      return { title: 'Answer to a query', detail: change.answer };
  }
}
