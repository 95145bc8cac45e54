/** The checklist rules that the app repeats from the server, so that they work offline. */
import type { ChecklistItem, CheckResult, ChecklistItemDefinition } from '../api';
import type { ChecklistCounts, TaskChecklistItem } from '../sync/outbox/operation';

export const CHECK_RESULT_LABELS: Record<CheckResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  not_checked: 'Could not check',
};

/** A failed check, or a reading outside its expected range. */
export function isItemFlagged(item: ChecklistItem): boolean {
  const { numberValue, expectedMin, expectedMax } = item;
  if (numberValue === null) return item.result === 'fail';
  return numberValue < (expectedMin ?? -Infinity) || numberValue > (expectedMax ?? Infinity);
}

export function isNoteRequired(item: ChecklistItem): boolean {
  return isItemFlagged(item) || item.result === 'not_checked';
}

export function isNoteMissing(item: ChecklistItem): boolean {
  return isNoteRequired(item) && !item.note?.trim();
}

function hasAnswer(item: ChecklistItem): boolean {
  switch (item.kind) {
    case 'tick':
      return item.checked;
    case 'number':
      return item.numberValue !== null;
    case 'photo':
      return item.photoKey !== null;
    case 'pass_fail':
      return item.result !== null;
    case 'text':
    case 'choice':
      return Boolean(item.textValue?.trim());
  }
}

export function isItemFilled(item: ChecklistItem): boolean {
  return hasAnswer(item) && !isNoteMissing(item);
}

/** A required item that is not filled, or an answer that lacks its note. */
export function isItemBlockingSubmit(item: ChecklistItem): boolean {
  return (item.required && !isItemFilled(item)) || isNoteMissing(item);
}

export function countChecklistItems(items: readonly ChecklistItem[]): ChecklistCounts {
  return {
    checklistItemCount: items.length,
    filledItemCount: items.filter(isItemFilled).length,
    flaggedItemCount: items.filter(isItemFlagged).length,
  };
}

/** The item without its answer. */
export function getItemDefinition(item: TaskChecklistItem): TaskChecklistItem {
  return { id: item.id, ...copyItemDefinition(item) };
}

/** Drops the id as well as the answer, for an item that goes into another checklist. */
export function copyItemDefinition(item: ChecklistItemDefinition): ChecklistItemDefinition {
  const { label, kind, required, min, max, expectedMin, expectedMax, unit, options } = item;
  return { label, kind, required, min, max, expectedMin, expectedMax, unit, options };
}
