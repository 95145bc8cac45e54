/** The task rules that the app repeats from the server, so that they work offline. */
import type { TaskPermissions, TaskStatus, TaskSummary } from '../api';

interface ActionRule {
  permission: keyof TaskPermissions;
  statuses: readonly TaskStatus[];
}

const TO_DO_STATUSES: readonly TaskStatus[] = ['open', 'in_progress', 'overdue', 'returned'];

const ACTION_RULES = {
  start: { permission: 'canPerform', statuses: ['open', 'overdue', 'returned'] },
  /** Checklist answers and attachments. */
  fill: { permission: 'canPerform', statuses: TO_DO_STATUSES },
  submit: { permission: 'canPerform', statuses: ['in_progress', 'overdue'] },
  reportNotDone: { permission: 'canRecordNotDone', statuses: TO_DO_STATUSES },
  /** Approve and Return. */
  review: { permission: 'canReview', statuses: ['submitted'] },
  delegate: { permission: 'canDelegate', statuses: TO_DO_STATUSES },
  take: { permission: 'canTake', statuses: ['open', 'overdue'] },
  /** Edit and Delete. */
  edit: { permission: 'canEdit', statuses: [...TO_DO_STATUSES, 'submitted'] },
} satisfies Record<string, ActionRule>;

export type TaskAction = keyof typeof ACTION_RULES;

/** Whether the task still needs work from its assignee. */
export function isTaskToDo(task: Pick<TaskSummary, 'status'>): boolean {
  return TO_DO_STATUSES.includes(task.status);
}

/** A KPI task also recurs, but belongs to no series. */
export function isSeriesTask(task: Pick<TaskSummary, 'recurrence' | 'kpiId'>): boolean {
  return task.recurrence !== 'none' && task.kpiId === null;
}

/** Whether the member's permissions and the task's status both allow `action`. */
export function isActionAllowed(
  task: Pick<TaskSummary, 'status' | 'permissions'> & { startedAt?: string | null },
  action: TaskAction,
): boolean {
  if (action === 'take' && task.startedAt) return false;
  const { permission, statuses }: ActionRule = ACTION_RULES[action];
  return task.permissions[permission] && statuses.includes(task.status);
}
