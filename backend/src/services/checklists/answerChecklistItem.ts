/** Saves the assignee's answer to one checklist item. */
import { sql } from 'kysely';

import type { Bind } from '../../db/compiledQueries.js';
import type { Statement } from '../../db/statements.js';
import { createNotFoundError } from '../../errors.js';
import {
  ANSWER_FIELDS,
  countChecklistItems,
  findAnswerError,
  isItemFlagged,
} from '../../policies/checklist.js';
import { diffFields } from '../../policies/fieldMerge.js';
import { assertTaskPermission } from '../../policies/taskPermissions.js';
import { assertStatusAllows } from '../../policies/taskStatus.js';
import type { AnswerInput, AnswerResult, ChecklistItem } from '../../schemas/checklists.js';
import type { MemberContext } from '../context.js';
import { reportFault } from '../faults/reportFault.js';
import { getReferencedMedia } from '../media/readMedia.js';
import { compilePerAppRole } from '../members/viewerQueries.js';
import { findOverwrittenFields } from '../tasks/findOverwrittenFields.js';
import { getStartValues } from '../tasks/startTask.js';
import {
  applyTaskChange,
  attemptTaskWrite,
  findRepeatedResult,
  getUnchangedVersions,
  selectWritableTask,
  writeTask,
  type TaskKey,
  type TaskWrite,
} from '../tasks/writeTask.js';
import { CHECKLIST_ITEM_COLUMNS } from './checklistItems.js';

interface ItemIds {
  taskId: string;
  itemId: string;
}

const selectTaskWithItem = compilePerAppRole((context, bind: Bind<ItemIds>) =>
  selectWritableTask(context, bind).select(
    sql<ChecklistItem | null>`(select to_json(item) from (
      select ${CHECKLIST_ITEM_COLUMNS} from checklist_items
      where workspace_id = tasks.workspace_id and task_id = tasks.id
        and id = ${bind(({ itemId }) => itemId)}
    ) item)`.as('item'),
  ),
);

/** A statement of its own, because the one that waited for the task's lock has an older snapshot. */
function getItem({ db, task }: TaskWrite, itemId: string): Promise<ChecklistItem> {
  return db
    .selectFrom('checklistItems')
    .selectAll()
    .where((eb) => eb.and({ workspaceId: task.workspaceId, taskId: task.id, id: itemId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('checklist item', itemId));
}

/** Checks the answer, and adds the source of its photo. */
async function resolveAnswer(write: TaskWrite, item: ChecklistItem): Promise<ChecklistItem> {
  const answerError = findAnswerError(item);
  if (answerError) throw answerError;
  const photo = item.photoKey ? await getReferencedMedia(write, item.photoKey, 'image') : undefined;
  return { ...item, photoSource: photo?.source ?? null };
}

function buildAnswerUpdate(task: TaskKey, item: ChecklistItem): Statement {
  return sql`
    update checklist_items
    set checked = ${item.checked}, number_value = ${item.numberValue}, text_value = ${item.textValue},
      result = ${item.result}, note = ${item.note}, photo_key = ${item.photoKey},
      photo_source = ${item.photoSource}
    where workspace_id = ${task.workspaceId} and task_id = ${task.id} and id = ${item.id}`;
}

async function applyAnswer(
  write: TaskWrite,
  oldItem: ChecklistItem,
  input: AnswerInput,
): Promise<AnswerResult> {
  const { caller, task } = write;
  assertTaskPermission(caller, task, 'canPerform');
  assertStatusAllows(task, 'changeChecklist');

  const { values, changes } = diffFields(oldItem, input, ANSWER_FIELDS);
  if (changes.length === 0)
    return { ...oldItem, ...getUnchangedVersions(task), overwrittenFields: [] };

  const item = await resolveAnswer(write, { ...oldItem, ...values });
  const overwrittenFields = await findOverwrittenFields(write, {
    baseVersion: input.baseVersion,
    changes,
    itemId: item.id,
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
    { type: 'item_answered', subjectId: item.id, subjectLabel: item.label, changes },
    [buildAnswerUpdate(task, item)],
  );
  await reportFault(write, oldItem, item);
  return { ...item, ...versions, overwrittenFields };
}

/** A fault takes further statements, and an unchanged answer has none that could claim the key. */
function isSingleStatement(oldItem: ChecklistItem, input: AnswerInput): boolean {
  const { values, changes } = diffFields(oldItem, input, ANSWER_FIELDS);
  return changes.length > 0 && !isItemFlagged(oldItem) && !isItemFlagged({ ...oldItem, ...values });
}

async function attemptAnswer(
  context: MemberContext,
  ids: ItemIds,
  input: AnswerInput,
): Promise<AnswerResult | undefined> {
  const [task] = await selectTaskWithItem(context, ids);
  const item = task?.item;
  if (!item || !isSingleStatement(item, input)) return undefined;
  return attemptTaskWrite(context, task, input, (write) => applyAnswer(write, item, input));
}

export async function answerChecklistItem(
  context: MemberContext,
  taskId: string,
  itemId: string,
  input: AnswerInput,
): Promise<AnswerResult | undefined> {
  const result =
    (await attemptAnswer(context, { taskId, itemId }, input)) ??
    (await writeTask(context, taskId, input, async (write) =>
      applyAnswer(write, await getItem(write, itemId), input),
    ));
  if (result) return result;
  const item = await findRepeatedResult(context, taskId, (task) =>
    task.checklistItems.find(({ id }) => id === itemId),
  );
  return item && { ...item, overwrittenFields: [] };
}
