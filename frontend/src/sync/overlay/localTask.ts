/** Builds the task that a pending create operation represents. */
import type { Task } from '../../api';
import { countChecklistItems } from '../../utils/checklistRules';
import type { OutboxOperation, TaskFields } from '../outbox/operation';
import { applyToChecklist } from './detailOverlay';
import { createAssigneePatch, type Author } from './summaryOverlay';

const NEW_TASK_DEFAULTS = {
  version: 0,
  status: 'open',
  kpiId: null,
  periodStart: null,
  parentTaskId: null,
  sopVersion: null,
  startedAt: null,
  submittedAt: null,
  submittedNote: null,
  isNotDone: false,
  notDoneReason: null,
  reviewerId: null,
  reviewedAt: null,
  reviewNote: null,
  isDelegatedByMe: false,
  attachments: [],
  queries: [],
  comments: [],
  commentsNextCursor: null,
} satisfies Partial<Task>;

export function createLocalTask(
  { taskId, performedAt }: OutboxOperation,
  fields: TaskFields,
  author: Author,
): Task {
  const { assigneeId = author.id, recurrence = 'none' } = fields;
  const checklistItems = applyToChecklist([], { type: 'create', fields });
  const task: Task = {
    ...NEW_TASK_DEFAULTS,
    ...countChecklistItems(checklistItems),
    id: taskId,
    title: fields.title,
    description: fields.description ?? '',
    dueAt: fields.dueAt,
    creatorId: author.id,
    assigneeId: author.id,
    followerIds: fields.followerIds ?? [],
    isPrivate: fields.isPrivate ?? false,
    sopId: fields.sopId ?? null,
    assetId: fields.assetId ?? null,
    recurrence,
    recurrenceRule: fields.recurrenceRule ?? null,
    seriesId: null,
    checklistItems,
    createdAt: performedAt,
    updatedAt: performedAt,
    permissions: {
      canEdit: true,
      canPerform: true,
      canDelegate: true,
      canRecordNotDone: true,
      canReview: author.appRole !== 'employee',
      canTake: false,
    },
  };
  return { ...task, ...createAssigneePatch(task, assigneeId, author) };
}
