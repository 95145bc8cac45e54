/** Describes the old and new value of a changed field in the member's words. */

import type { CheckResult, ChecklistItem, FieldChange, Recurrence } from '../../api';
import { formatAnswer, getNoteLabel } from '../../utils/checklistAnswers';
import { CHECK_RESULT_LABELS, getItemDefinition } from '../../utils/checklistRules';

export interface HistoryFormatters {
  formatDateTime: (timestamp: string) => string;
  formatNumber: (value: number, unit?: string | null) => string;
  getMemberName: (memberId: string) => string;
  getAssetName: (assetId: string) => string;
  getSopTitle: (sopId: string) => string;
}

const FIELD_LABELS: Partial<Record<string, string>> = {
  title: 'Title',
  description: 'Description',
  assigneeId: 'Assignee',
  creatorId: 'Creator',
  dueAt: 'Due',
  isPrivate: 'Private',
  recurrence: 'Repeat',
  sopId: 'SOP',
  assetId: 'Asset',
  note: 'Note',
  reading: 'Reading',
  isWithdrawn: 'Withdrawn',
};

/** Fields whose values have no short text form. */
const OPAQUE_FIELD_LABELS: Partial<Record<string, string>> = {
  photoKey: 'Photo',
  recurrenceRule: 'Repeat rule',
};

const RECURRENCE_LABELS: Record<Recurrence, string> = {
  none: 'Never',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

function formatValue(
  field: string,
  value: unknown,
  formatters: HistoryFormatters,
  item?: ChecklistItem,
): string | null {
  if (typeof value === 'number') return formatters.formatNumber(value, item?.unit);
  if (field === 'checked') return value ? 'Ticked' : null;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'string' || value === '') return null;
  if (field === 'dueAt') return formatters.formatDateTime(value);
  if (field === 'assigneeId' || field === 'creatorId') return formatters.getMemberName(value);
  if (field === 'assetId') return formatters.getAssetName(value);
  if (field === 'sopId') return formatters.getSopTitle(value);
  if (field === 'result') return CHECK_RESULT_LABELS[value as CheckResult];
  return field === 'recurrence' ? RECURRENCE_LABELS[value as Recurrence] : value;
}

function describeChecklistChange(
  oldItems: ChecklistItem[],
  newItems: ChecklistItem[],
  { formatNumber }: HistoryFormatters,
): string[] {
  const newItemsById = new Map(newItems.map((item) => [item.id, item]));
  const oldIds = new Set(oldItems.map((item) => item.id));
  const serializeDefinition = (item: ChecklistItem): string =>
    JSON.stringify(getItemDefinition(item));

  const lines = oldItems.flatMap((oldItem) => {
    const newItem = newItemsById.get(oldItem.id);
    if (newItem && serializeDefinition(newItem) === serializeDefinition(oldItem)) return [];
    const oldAnswer = formatAnswer(oldItem, formatNumber);
    const newLabel = newItem && newItem.label !== oldItem.label ? ` to “${newItem.label}”` : '';
    return `${newItem ? 'Changed' : 'Removed'} “${oldItem.label}”${newLabel}${oldAnswer ? ` (answer was: ${oldAnswer})` : ''}`;
  });
  lines.push(
    ...newItems.filter((item) => !oldIds.has(item.id)).map((item) => `Added “${item.label}”`),
  );
  return lines.length > 0 ? lines : ['Reordered the checklist'];
}

function describeFollowerChange(
  oldIds: string[],
  newIds: string[],
  { getMemberName }: HistoryFormatters,
): string[] {
  return [
    ...newIds.filter((id) => !oldIds.includes(id)).map((id) => `${getMemberName(id)} now follows`),
    ...oldIds
      .filter((id) => !newIds.includes(id))
      .map((id) => `${getMemberName(id)} no longer follows`),
  ];
}

/** Returns one line per difference. `item` is the checklist item that the field belongs to. */
export function describeFieldChange(
  { field, oldValue, newValue }: FieldChange,
  formatters: HistoryFormatters,
  item?: ChecklistItem,
): string[] {
  if (field === 'mediaKey') return [];
  if (field === 'checklistItems')
    return describeChecklistChange(
      oldValue as ChecklistItem[],
      newValue as ChecklistItem[],
      formatters,
    );
  if (field === 'followerIds')
    return describeFollowerChange(oldValue as string[], newValue as string[], formatters);

  const opaqueLabel = OPAQUE_FIELD_LABELS[field];
  if (opaqueLabel) {
    if (!oldValue) return [`${opaqueLabel} added`];
    return [`${opaqueLabel} ${newValue ? 'replaced' : 'removed'}`];
  }

  const label = field === 'note' && item ? getNoteLabel(item) : FIELD_LABELS[field];
  const oldText = formatValue(field, oldValue, formatters, item);
  const newText = formatValue(field, newValue, formatters, item) ?? 'Cleared';
  const values = oldText === null ? newText : `${oldText} → ${newText}`;
  return [label ? `${label}: ${values}` : values];
}
