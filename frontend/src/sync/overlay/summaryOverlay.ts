/** Applies a pending operation to the fields that list rows show. */
import type { Member, TaskSummary, WorkingSetTask } from '../../api';
import { isTaskToDo } from '../../utils/taskRules';
import type { OutboxOperation, TaskFields } from '../outbox/operation';

/** The member who owns the outbox. */
export type Author = Pick<Member, 'id' | 'appRole'>;

export type PendingChange = Pick<OutboxOperation, 'change' | 'performedAt' | 'checklistCounts'>;

type SummaryPatch = Partial<WorkingSetTask>;

export function createAssigneePatch(
  task: TaskSummary,
  assigneeId: string,
  author: Author,
): SummaryPatch {
  const { canEdit, canReview } = task.permissions;
  const canPerform = assigneeId === author.id;
  return {
    assigneeId,
    isDelegatedByMe: !canPerform && task.creatorId === author.id && task.recurrence === 'none',
    permissions: {
      canEdit,
      canReview: canPerform ? author.appRole === 'admin' : canReview,
      canPerform,
      canDelegate: canPerform || canEdit,
      canRecordNotDone: canPerform || canReview,
      canTake: !canPerform && !task.isPrivate && task.assetId !== null,
    },
  };
}

function createEditPatch(
  task: TaskSummary,
  fields: Partial<TaskFields>,
  performedAt: string,
): SummaryPatch {
  const {
    title = task.title,
    dueAt = task.dueAt,
    isPrivate = task.isPrivate,
    sopId = task.sopId,
    assetId = task.assetId,
    recurrence = task.recurrence,
    recurrenceRule = task.recurrenceRule,
  } = fields;
  const isPostponed = task.status === 'overdue' && Date.parse(dueAt) > Date.parse(performedAt);
  const isStarted = 'startedAt' in task ? task.startedAt !== null : task.filledItemCount > 0;
  const postponedStatus = isStarted ? 'in_progress' : 'open';
  const status = isPostponed ? postponedStatus : task.status;
  return { title, dueAt, isPrivate, sopId, assetId, recurrence, recurrenceRule, status };
}

function createSummaryPatch(
  task: TaskSummary,
  { change, performedAt }: PendingChange,
  author: Author,
): SummaryPatch {
  switch (change.type) {
    case 'edit': {
      const { assigneeId = task.assigneeId } = change.fields;
      return {
        ...createEditPatch(task, change.fields, performedAt),
        ...(assigneeId !== task.assigneeId && createAssigneePatch(task, assigneeId, author)),
      };
    }
    case 'start':
      return isTaskToDo(task) ? { status: 'in_progress' } : {};
    case 'answerItem':
      return task.status === 'open' || task.status === 'returned' ? { status: 'in_progress' } : {};
    case 'submit':
    case 'reportNotDone':
      return isTaskToDo(task)
        ? { status: 'submitted', submittedAt: performedAt, isNotDone: change.type !== 'submit' }
        : {};
    case 'approve':
      return task.status === 'submitted' ? { status: 'approved' } : {};
    case 'return':
      return task.status === 'submitted' ? { status: 'returned', isNotDone: false } : {};
    case 'delegate':
      return {
        ...createAssigneePatch(task, change.toId, author),
        isDelegatedByMe: change.toId !== author.id,
      };
    case 'take':
      return createAssigneePatch(task, author.id, author);
    default:
      return {};
  }
}

/** Idempotent, because the cache can already hold the result of an operation whose response was lost. */
export function applyToSummary<Summary extends TaskSummary>(
  task: Summary,
  operation: PendingChange,
  author: Author,
): Summary {
  return { ...task, ...createSummaryPatch(task, operation, author), ...operation.checklistCounts };
}
