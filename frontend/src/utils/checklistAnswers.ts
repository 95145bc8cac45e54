/** A checklist item's answer in the member's words. */

import type { ChecklistItem } from '../api';
import { CHECK_RESULT_LABELS, isItemFlagged } from './checklistRules';
import type { NumberFormatter } from './formatters';

/** Returns null for an unanswered item. */
export function formatAnswer(item: ChecklistItem, formatNumber: NumberFormatter): string | null {
  switch (item.kind) {
    case 'tick':
      return item.checked ? 'Ticked' : null;
    case 'number':
      return item.numberValue === null ? null : formatNumber(item.numberValue, item.unit);
    case 'photo':
      return item.photoKey === null ? null : 'Photo added';
    case 'pass_fail':
      return item.result && CHECK_RESULT_LABELS[item.result];
    case 'text':
    case 'choice':
      return item.textValue || null;
  }
}

/** Returns undefined for an answer that needs no attention. */
export function getAnswerTone(item: ChecklistItem): 'error' | 'warning' | undefined {
  if (isItemFlagged(item)) return 'error';
  return item.result === 'not_checked' ? 'warning' : undefined;
}

export function getNoteLabel(item: Pick<ChecklistItem, 'kind'>): string {
  return item.kind === 'number' ? 'Action taken' : 'Note';
}
