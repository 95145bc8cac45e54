/** Applies a pending operation to a task with its checklist, attachments, followers and queries. */
import type { ChecklistItem, Task } from '../../api';
import { patchById } from '../../utils/arrays';
import { indexById } from '../../utils/indexById';
import type { TaskChange, TaskChecklistItem } from '../outbox/operation';
import { applyToSummary, type Author, type PendingChange } from './summaryOverlay';

const UNANSWERED_ITEM: Omit<ChecklistItem, keyof TaskChecklistItem | 'order'> = {
  isKpiSource: false,
  photoSource: null,
  checked: false,
  numberValue: null,
  textValue: null,
  result: null,
  note: null,
  photoKey: null,
};

const OPEN_QUERY = { status: 'open', answer: null, resolvedBy: null, resolvedAt: null } as const;

function appendOnce<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  return entries.some(({ id }) => id === entry.id) ? entries : [...entries, entry];
}

/** An item that keeps its id and kind keeps its answer. */
function replaceChecklist(
  items: ChecklistItem[],
  definitions: TaskChecklistItem[],
): ChecklistItem[] {
  const itemsById = indexById(items);
  return definitions.map((definition, order) => {
    const item = itemsById.get(definition.id);
    const previous = item?.kind === definition.kind ? item : UNANSWERED_ITEM;
    return { ...previous, ...definition, order };
  });
}

export function applyToChecklist(items: ChecklistItem[], change: TaskChange): ChecklistItem[] {
  if (change.type === 'answerItem') return patchById(items, change.item.id, change.answer);
  const definitions = 'fields' in change ? change.fields.checklistItems : undefined;
  return definitions ? replaceChecklist(items, definitions) : items;
}

function addFollower(task: Task, memberId: string): Partial<Task> {
  return { followerIds: [...new Set([...task.followerIds, memberId])] };
}

function createDetailPatch(
  task: Task,
  { change, performedAt }: PendingChange,
  author: Author,
): Partial<Task> {
  switch (change.type) {
    case 'edit': {
      const { description = task.description, followerIds = task.followerIds } = change.fields;
      return { description, followerIds };
    }
    case 'start':
    case 'answerItem':
      return task.startedAt
        ? {}
        : { startedAt: performedAt, sopVersion: change.sopVersion ?? null };
    case 'addAttachment': {
      const { attachmentId: id, media, stepId } = change;
      const attachment = { ...media, id, stepId, createdBy: author.id, createdAt: performedAt };
      return { attachments: appendOnce(task.attachments, attachment) };
    }
    case 'removeAttachment':
      return { attachments: task.attachments.filter(({ id }) => id !== change.attachmentId) };
    case 'submit':
      return { submittedNote: change.note || null, notDoneReason: null };
    case 'reportNotDone':
      return { submittedNote: null, notDoneReason: change.reason };
    case 'approve':
    case 'return':
      return { reviewerId: author.id, reviewedAt: performedAt, reviewNote: change.note || null };
    case 'delegate':
    case 'take':
      return addFollower(task, change.expectedAssigneeId);
    case 'follow':
      return addFollower(task, change.memberId);
    case 'unfollow':
      return { followerIds: task.followerIds.filter((id) => id !== change.memberId) };
    case 'raiseQuery': {
      const { queryId: id, text, photoKey } = change;
      const taskQuery = { id, text, photoKey, raisedBy: author.id, createdAt: performedAt };
      return { queries: appendOnce(task.queries, { ...taskQuery, ...OPEN_QUERY }) };
    }
    case 'resolveQuery':
      return {
        queries: patchById(task.queries, change.queryId, {
          status: 'resolved',
          answer: change.answer,
          resolvedBy: author.id,
          resolvedAt: performedAt,
        }),
      };
    default:
      return {};
  }
}

/** Idempotent. Unchanged checklist items keep their identity. Comments are paged, so not included. */
export function applyToTask(task: Task, operation: PendingChange, author: Author): Task {
  return {
    ...applyToSummary(task, operation, author),
    ...createDetailPatch(task, operation, author),
    checklistItems: applyToChecklist(task.checklistItems, operation.change),
  };
}
