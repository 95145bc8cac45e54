/** The statuses in which each task action is allowed. */
import { ApiError } from '../errors.js';
import type { TaskStatus } from '../schemas/tasks.js';

const UNSUBMITTED_STATUSES: TaskStatus[] = ['open', 'in_progress', 'overdue', 'returned'];

const ALLOWED_STATUSES = {
  start: UNSUBMITTED_STATUSES,
  changeChecklist: UNSUBMITTED_STATUSES,
  changeAttachments: UNSUBMITTED_STATUSES,
  changeAssignee: UNSUBMITTED_STATUSES,
  recordNotDone: UNSUBMITTED_STATUSES,
  submit: ['in_progress', 'overdue'],
  review: ['submitted'],
  edit: [...UNSUBMITTED_STATUSES, 'submitted'],
  delete: [...UNSUBMITTED_STATUSES, 'submitted'],
} satisfies Record<string, TaskStatus[]>;

export function assertStatusAllows(
  task: { id: string; status: TaskStatus },
  action: keyof typeof ALLOWED_STATUSES,
): void {
  const allowedStatuses: TaskStatus[] = ALLOWED_STATUSES[action];
  if (!allowedStatuses.includes(task.status)) {
    throw new ApiError(
      'INVALID_STATUS',
      `task ${task.id} has status ${task.status}; ${action} requires ${allowedStatuses.join(' or ')}`,
    );
  }
}
