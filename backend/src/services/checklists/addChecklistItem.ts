/** Appends one item to a task's checklist. */
import { ApiError } from '../../errors.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import {
  checklistItemSchema,
  MAX_CHECKLIST_ITEM_COUNT,
  type ChecklistItem,
  type ChecklistItemInput,
} from '../../schemas/checklists.js';
import type { TaskVersions } from '../../schemas/taskWrites.js';
import type { MemberContext } from '../context.js';
import { generateResourceId } from '../idempotency.js';
import { applyTaskChange, findRepeatedResult, writeTask } from '../tasks/writeTask.js';
import { createUnansweredItem, listChecklistItems } from './checklistItems.js';
import { replaceChecklist } from './replaceChecklist.js';

function assertCanAppend(items: ChecklistItem[], id: string): void {
  if (items.some((item) => item.id === id)) {
    throw new ApiError('ALREADY_EXISTS', `checklist item ${id} exists`);
  }
  if (items.length >= MAX_CHECKLIST_ITEM_COUNT) {
    throw new ApiError(
      'LIMIT_EXCEEDED',
      `a checklist has at most ${MAX_CHECKLIST_ITEM_COUNT} items`,
    );
  }
}

export async function addChecklistItem(
  context: MemberContext,
  taskId: string,
  { id = generateResourceId(context), ...definition }: ChecklistItemInput,
): Promise<(ChecklistItem & TaskVersions) | undefined> {
  const result = await writeTask(context, taskId, {}, async (write) => {
    const { db, caller, task } = write;
    assertTaskPermission(caller, task, 'canEdit');
    const items = checklistItemSchema.array().parse(await listChecklistItems(db, task));
    assertCanAppend(items, id);

    const item = createUnansweredItem({ ...definition, id }, items.length);
    const { values, changes } = await replaceChecklist(write, [...items, item]);
    return { ...item, ...(await applyTaskChange(write, values, { type: 'edited', changes })) };
  });
  return (
    result ??
    findRepeatedResult(context, taskId, (task) =>
      task.checklistItems.find((item) => item.id === id),
    )
  );
}
