/** Moves unsent work to a new task of the author's own, when its task was deleted or reassigned. */
import type { ChecklistItem, Task } from '../../api';
import type { DeviceAdapters } from '../../device/DeviceAdapters';
import { getItemDefinition } from '../../utils/checklistRules';
import { indexById } from '../../utils/indexById';
import { createLocalTask } from '../overlay/localTask';
import type { Author } from '../overlay/summaryOverlay';
import { overlayTask } from '../overlay/taskOverlay';
import type { ChecklistAnswer, OutboxOperation, TaskChange } from './operation';
import type { TaskWriter } from './TaskWriter';

const TASK_UNAVAILABLE_CODES = ['TASK_NOT_FOUND', 'FORBIDDEN', 'INVALID_STATUS'];
const WORK_CHANGES: TaskChange['type'][] = ['create', 'answerItem', 'addAttachment', 'submit'];

/** True when `operations` hold work that their task can no longer accept. */
export function canCopyToNewTask(operations: readonly OutboxOperation[]): boolean {
  return (
    operations.some(({ failure }) => failure && TASK_UNAVAILABLE_CODES.includes(failure.code)) &&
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
  const checklistItems = [...indexById(items).values()];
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

function copyMessage(change: TaskChange): TaskChange[] {
  if (change.type === 'raiseQuery') return [change];
  if (change.type !== 'comment') return [];
  return [{ ...change, comment: { ...change.comment, parentId: null, mentionIds: [] } }];
}

/** Items, attachments, comments and queries keep their ids, which are unique only within a task. */
function createCopyChanges(task: Task, changes: TaskChange[]): TaskChange[] {
  const { title, description, dueAt, isPrivate, sopId, assetId, checklistItems: items } = task;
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
      return { type: 'addAttachment', attachmentId: id, media, stepId };
    }),
    ...changes.flatMap(copyMessage),
    ...(submission ? [submission] : []),
  ];
}

function getMediaKey(change: TaskChange): string | null | undefined {
  if (change.type === 'answerItem') return change.answer.photoKey;
  if (change.type === 'addAttachment') return change.media.mediaKey;
  return change.type === 'raiseQuery' ? change.photoKey : null;
}

/** Identifies `change` among the changes of one copy. */
function getChangeKey(change: TaskChange): string {
  if (change.type === 'answerItem') return change.item.id;
  if (change.type === 'addAttachment') return change.attachmentId;
  if (change.type === 'comment') return change.comment.id;
  return change.type === 'raiseQuery' ? change.queryId : change.type;
}

/** A version 8 UUID from the SHA-256 digest of `name`. */
async function deriveUuid(device: DeviceAdapters, name: string): Promise<string> {
  const digest = await device.createDigest(name);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * Resolves to the new task's id. The originals are discarded last, so a crash loses nothing. Every
 * id derives from the first of them, so repeating an interrupted copy completes the same task.
 */
export async function copyToNewTask(
  device: DeviceAdapters,
  writer: TaskWriter,
  author: Author,
  taskId: string,
): Promise<string> {
  const operations = writer.outbox.getTaskOperations(taskId);
  const [first] = operations;
  const task = (await writer.readTask(taskId, author)) ?? reconstructTask(operations, author);
  if (!first || task === null) throw new Error(`Task ${taskId} has no operations to copy`);

  const copy = { id: await deriveUuid(device, first.id), title: task.title, version: 0 };
  const changes = operations.map(({ change }) => change);
  const uploads = operations.flatMap((operation) => operation.uploads);
  for (const change of createCopyChanges(task, changes)) {
    const id = await deriveUuid(device, `${copy.id}/${getChangeKey(change)}`);
    const upload = uploads.find(({ mediaKey }) => mediaKey === getMediaKey(change));
    await writer.enqueueChange(
      author,
      copy,
      change,
      upload && [{ ...upload, sourceUri: null }],
      id,
    );
  }
  await writer.discardOperations(taskId, operations);
  return copy.id;
}
