/** Decides whether a checklist item's answer is valid, filled or flagged. */
import { ApiError, createFieldError } from '../errors.js';
import type { ChecklistAnswer, ChecklistItem } from '../schemas/checklists.js';
import type { TaskSummary } from '../schemas/tasks.js';

type AnswerField = keyof ChecklistAnswer;

export type ChecklistCounts = Pick<
  TaskSummary,
  'checklistItemCount' | 'filledItemCount' | 'flaggedItemCount'
>;

export const EMPTY_ANSWER: ChecklistAnswer = {
  checked: false,
  numberValue: null,
  textValue: null,
  result: null,
  note: null,
  photoKey: null,
};

export const ANSWER_FIELDS = Object.keys(EMPTY_ANSWER) as AnswerField[];

/** The field that holds each kind's answer, followed by the fields that may accompany it. */
const ANSWER_FIELDS_BY_KIND: Record<ChecklistItem['kind'], [AnswerField, ...AnswerField[]]> = {
  tick: ['checked'],
  number: ['numberValue', 'note', 'photoKey'],
  photo: ['photoKey'],
  pass_fail: ['result', 'note', 'photoKey'],
  text: ['textValue'],
  choice: ['textValue'],
};

function isOutsideRange(value: number | null, min: number | null, max: number | null): boolean {
  return value !== null && (value < (min ?? -Infinity) || value > (max ?? Infinity));
}

function hasValue(item: ChecklistItem, field: AnswerField): boolean {
  return item[field] !== EMPTY_ANSWER[field] && item[field] !== '';
}

/** A failed check, or a reading outside its expected range. */
export function isItemFlagged(item: ChecklistItem): boolean {
  return (
    item.result === 'fail' || isOutsideRange(item.numberValue, item.expectedMin, item.expectedMax)
  );
}

/** Returns `numberValue` with its unit, or null for an item without a number. */
export function formatReading({ numberValue, unit }: ChecklistItem): string | null {
  return numberValue === null ? null : `${numberValue} ${unit ?? ''}`.trim();
}

function isNoteMissing(item: ChecklistItem): boolean {
  return (isItemFlagged(item) || item.result === 'not_checked') && !hasValue(item, 'note');
}

function isItemFilled(item: ChecklistItem): boolean {
  return hasValue(item, ANSWER_FIELDS_BY_KIND[item.kind][0]) && !isNoteMissing(item);
}

export function countChecklistItems(items: ChecklistItem[]): ChecklistCounts {
  return {
    checklistItemCount: items.length,
    filledItemCount: items.filter(isItemFilled).length,
    flaggedItemCount: items.filter(isItemFlagged).length,
  };
}

/** Returns the reason for which the item's definition rejects its answer, if there is one. */
export function findAnswerError(item: ChecklistItem): ApiError | undefined {
  const { id, kind, numberValue, min, max, textValue } = item;
  const foreignField = ANSWER_FIELDS.find(
    (field) => hasValue(item, field) && !ANSWER_FIELDS_BY_KIND[kind].includes(field),
  );
  if (foreignField) {
    return createFieldError(
      'VALIDATION_FAILED',
      foreignField,
      `${foreignField} does not apply to checklist item ${id} of kind ${kind}`,
    );
  }
  if (isOutsideRange(numberValue, min, max)) {
    return createFieldError(
      'NUMBER_OUT_OF_RANGE',
      'numberValue',
      `numberValue ${numberValue} is outside the range ${min ?? ''}..${max ?? ''} of checklist item ${id}`,
    );
  }
  if (kind === 'choice' && textValue && !item.options.includes(textValue)) {
    return createFieldError(
      'VALIDATION_FAILED',
      'textValue',
      `textValue is not an option of checklist item ${id}`,
    );
  }
  return undefined;
}

export function assertChecklistComplete(items: ChecklistItem[]): void {
  const blockingItems = items.filter(
    (item) => isNoteMissing(item) || (item.required && !isItemFilled(item)),
  );
  if (blockingItems.length === 0) return;

  const fields = Object.fromEntries(
    blockingItems.map((item) => [
      item.id,
      isNoteMissing(item) ? 'note is required' : 'answer is required',
    ]),
  );
  throw new ApiError(
    'CHECKLIST_INCOMPLETE',
    `${blockingItems.length} of ${items.length} checklist items block the submission`,
    { fields },
  );
}
