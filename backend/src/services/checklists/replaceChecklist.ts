/** Replaces a task's checklist, keeping the answers of the items that stay. */
import { isDeepStrictEqual } from 'node:util';

import { createFieldError } from '../../errors.js';
import {
  countChecklistItems,
  findAnswerError,
  type ChecklistCounts,
} from '../../policies/checklist.js';
import type { FieldDiff } from '../../policies/fieldMerge.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import {
  checklistItemSchema,
  type ChecklistItem,
  type ChecklistItemInput,
} from '../../schemas/checklists.js';
import type { TaskWrite } from '../tasks/writeTask.js';
import { buildItemInsert, createUnansweredItem, listChecklistItems } from './checklistItems.js';

/** An answer that the new definition rejects is cleared. The history keeps it. */
function mergeItem(
  oldItem: ChecklistItem | undefined,
  input: ChecklistItemInput,
  order: number,
): ChecklistItem {
  const unansweredItem = createUnansweredItem(input, order);
  if (oldItem?.kind !== input.kind) return unansweredItem;
  const answeredItem = { ...oldItem, ...input, order };
  return findAnswerError(answeredItem)
    ? { ...unansweredItem, isKpiSource: oldItem.isKpiSource }
    : answeredItem;
}

export async function replaceChecklist(
  { db, task }: TaskWrite,
  inputs: ChecklistItemInput[],
): Promise<FieldDiff<ChecklistCounts>> {
  const oldItems = checklistItemSchema.array().parse(await listChecklistItems(db, task));
  const oldItemsById = new Map<string | undefined, ChecklistItem>(
    oldItems.map((item) => [item.id, item]),
  );
  const newItems = inputs.map((input, order) =>
    mergeItem(oldItemsById.get(input.id), input, order),
  );
  if (isDeepStrictEqual(oldItems, newItems)) return { values: {}, changes: [] };

  assertStatusAllows(task, 'changeChecklist');
  if (task.kpiId && !newItems.some((item) => item.isKpiSource && item.required)) {
    throw createFieldError(
      'VALIDATION_FAILED',
      'checklistItems',
      `checklistItems must keep the required source item of KPI task ${task.id}`,
    );
  }
  await db
    .deleteFrom('checklistItems')
    .where('workspaceId', '=', task.workspaceId)
    .where('taskId', '=', task.id)
    .execute();
  await buildItemInsert(task, newItems).execute(db);
  return {
    values: countChecklistItems(newItems),
    changes: [{ field: 'checklistItems', oldValue: oldItems, newValue: newItems }],
  };
}
