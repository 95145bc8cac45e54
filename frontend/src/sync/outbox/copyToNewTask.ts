/** Moves unsent work to a new task of the author's own, when its task was deleted or reassigned. */
import type { ChecklistItem, Task } from '../../api';
import { getItemDefinition } from '../../utils/checklistRules';
import { createLocalTask } from '../overlay/localTask';
import type { Author } from '../overlay/summaryOverlay';
import { overlayTask } from '../overlay/taskOverlay';
import type { ChecklistAnswer, OutboxOperation, TaskChange } from './operation';
import type { TaskWriter } from './TaskWriter';

const LOST_TASK_CODES = ['TASK_NOT_FOUND', 'FORBIDDEN', 'INVALID_STATUS'];
const WORK_CHANGES: TaskChange['type'][] = ['create', 'answerItem', 'addAttachment', 'submit'];

/** True when `operations` hold work that their task can no longer accept. */
export function canCopyToNewTask(operations: readonly OutboxOperation[]): boolean {
  return (
    operations.some(({ failure }) => failure && LOST_TASK_CODES.includes(failure.code)) &&
    operations.some(({ change }) => WORK_CHANGES.includes(change.type))
  );
}

/** The task as far as its operations describe it, for when the cache no longer has it. */
function reconstructTask(operations: readonly OutboxOperation[], author: Author): Task | null {
  const [first] = operations;
  if (!first) return null;
  const items = operations.flatMap(({ change }) =>
    change.type === 'answerItem' ? change.item : [],
  );
  const checklistItems = [...new Map(items.map((item) => [item.id, item])).values()];
  const fields = {
    title: first.taskTitle,
    dueAt: first.performedAt,
    isPrivate: true,
    checklistItems,
  };
  return overlayTask(createLocalTask(first, fields, author), operations, author);
}

function copyAnswer(item: ChecklistItem): TaskChange[] {
  const { checked, numberValue, textValue, result, note, photoKey } = item;
  const entries = Object.entries({
    checked,
    numberValue,
    textValue,
    result,
    note,
    photoKey,
  }).filter(([, value]) => value !== null && value !== false);
  const answer: ChecklistAnswer = Object.fromEntries(entries);
  return entries.length === 0
    ? []
    : [{ type: 'answerItem', item: getItemDefinition(item), answer }];
}

function copyMessage(change: TaskChange, id: string): TaskChange[] {
  if (change.type === 'raiseQuery') return [{ ...change, queryId: id }];
  if (change.type !== 'comment') return [];
  return [{ ...change, comment: { ...change.comment, id, parentId: null, mentionIds: [] } }];
}

function createCopyChanges(
  task: Task,
  changes: TaskChange[],
  generateUuid: () => string,
): TaskChange[] {
  const { title, description, dueAt, isPrivate, sopId, assetId } = task;
  const items = task.checklistItems.map((item) => ({ ...item, id: generateUuid() }));
  const checklistItems = items.map(getItemDefinition);
  const submission = changes.findLast(({ type }) => type === 'submit' || type === 'reportNotDone');
  return [
    {
      type: 'create',
      fields: { title, description, dueAt, isPrivate, sopId, assetId, checklistItems },
    },
    { type: 'start', sopVersion: task.sopVersion ?? undefined },
    ...items.flatMap(copyAnswer),
    ...task.attachments.map(({ id, stepId, createdBy, createdAt, ...media }): TaskChange => {
      return { type: 'addAttachment', attachmentId: generateUuid(), media, stepId };
    }),
    ...changes.flatMap((change) => copyMessage(change, generateUuid())),
    ...(submission ? [submission] : []),
  ];
}

function getMediaKey(change: TaskChange): string | null | undefined {
  if (change.type === 'answerItem') return change.answer.photoKey;
  if (change.type === 'addAttachment') return change.media.mediaKey;
  return change.type === 'raiseQuery' ? change.photoKey : null;
}

/** Resolves to the new task's id. The originals are discarded last, so a crash loses nothing. */
export async function copyToNewTask(
  writer: TaskWriter,
  author: Author,
  taskId: string,
): Promise<string> {
  const operations = writer.outbox.getTaskOperations(taskId);
  const task = (await writer.readTask(taskId, author)) ?? reconstructTask(operations, author);
  if (task === null) throw new Error(`Task ${taskId} has no operations to copy`);

  const copy = { id: writer.generateUuid(), title: task.title, version: 0 };
  const changes = operations.map(({ change }) => change);
  const uploads = operations.flatMap((operation) => operation.uploads);
  for (const change of createCopyChanges(task, changes, writer.generateUuid)) {
    const upload = uploads.find(({ mediaKey }) => mediaKey === getMediaKey(change));
    await writer.enqueueChange(author, copy, change, upload && [{ ...upload, sourceUri: null }]);
  }
  await writer.discardOperations(taskId, operations);
  return copy.id;
}
