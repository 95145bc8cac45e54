/** Saves the assignee's answer to one checklist item. */
import { createNotFoundError } from '../../errors.js';
import { ANSWER_FIELDS, countChecklistItems, findAnswerError } from '../../policies/checklist.js';
import { diffFields } from '../../policies/fieldMerge.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { AnswerInput, AnswerResult, ChecklistItem } from '../../schemas/checklists.js';
import type { MemberContext } from '../context.js';
import { reportFault } from '../faults/reportFault.js';
import { getReferencedMedia } from '../media/readMedia.js';
import { getStartValues } from '../tasks/startTask.js';
import { findOverwrittenFields } from '../tasks/taskHistory.js';
import {
  applyTaskChange,
  findRepeatedResult,
  getUnchangedVersions,
  writeTask,
  type TaskWrite,
} from '../tasks/writeTask.js';

function getItem({ db, task }: TaskWrite, itemId: string): Promise<ChecklistItem> {
  return db
    .selectFrom('checklistItems')
    .selectAll()
    .where((eb) => eb.and({ workspaceId: task.workspaceId, taskId: task.id, id: itemId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('checklist item', itemId));
}

async function saveAnswer(write: TaskWrite, item: ChecklistItem): Promise<ChecklistItem> {
  const answerError = findAnswerError(item);
  if (answerError) throw answerError;

  const { id, checked, numberValue, textValue, result, note, photoKey } = item;
  const photo = photoKey ? await getReferencedMedia(write, photoKey, 'image') : undefined;
  const photoSource = photo?.source ?? null;
  await write.db
    .updateTable('checklistItems')
    .set({ checked, numberValue, textValue, result, note, photoKey, photoSource })
    .where((eb) => eb.and({ workspaceId: write.task.workspaceId, taskId: write.task.id, id }))
    .execute();
  return { ...item, photoSource };
}

async function applyAnswer(
  write: TaskWrite,
  itemId: string,
  input: AnswerInput,
): Promise<AnswerResult> {
  const { caller, task } = write;
  assertTaskPermission(caller, task, 'canPerform');
  assertStatusAllows(task, 'changeChecklist');

  const oldItem = await getItem(write, itemId);
  const { values, changes } = diffFields(oldItem, input, ANSWER_FIELDS);
  if (changes.length === 0)
    return { ...oldItem, ...getUnchangedVersions(task), overwrittenFields: [] };

  const item = await saveAnswer(write, { ...oldItem, ...values });
  const overwrittenFields = await findOverwrittenFields(write, {
    baseVersion: input.baseVersion,
    changes,
    itemId,
  });
  const oldCounts = countChecklistItems([oldItem]);
  const newCounts = countChecklistItems([item]);
  const versions = await applyTaskChange(
    write,
    {
      ...(await getStartValues(write, input.sopVersion)),
      status: task.status === 'overdue' ? 'overdue' : 'in_progress',
      filledItemCount: task.filledItemCount - oldCounts.filledItemCount + newCounts.filledItemCount,
      flaggedItemCount:
        task.flaggedItemCount - oldCounts.flaggedItemCount + newCounts.flaggedItemCount,
    },
    { type: 'item_answered', subjectId: itemId, subjectLabel: item.label, changes },
  );
  await reportFault(write, oldItem, item);
  return { ...item, ...versions, overwrittenFields };
}

export async function answerChecklistItem(
  context: MemberContext,
  taskId: string,
  itemId: string,
  input: AnswerInput,
): Promise<AnswerResult | undefined> {
  const result = await writeTask(context, taskId, input, (write) =>
    applyAnswer(write, itemId, input),
  );
  if (result) return result;
  const item = await findRepeatedResult(context, taskId, (task) =>
    task.checklistItems.find(({ id }) => id === itemId),
  );
  return item && { ...item, overwrittenFields: [] };
}
