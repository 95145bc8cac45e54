/** Decides what a member may do with a task that is visible to them. */
import { ApiError } from '../errors.js';
import type { TaskPermissions } from '../schemas/tasks.js';
import type { Caller } from './members.js';

export interface TaskRelations {
  id: string;
  creatorId: string;
  assigneeId: string;
  kpiId: string | null;
  assetId: string | null;
  isPrivate: boolean;
  /** The caller is one of the assignee's managers. */
  isAssigneeManaged: boolean;
}

export function getTaskPermissions(caller: Caller, task: TaskRelations): TaskPermissions {
  const isKpiTask = task.kpiId !== null;
  const isAssignee = caller.id === task.assigneeId;
  const hasCreatorRights = caller.id === task.creatorId && !isKpiTask;
  const canEdit = hasCreatorRights || task.isAssigneeManaged;
  const isReviewer = task.isAssigneeManaged || (hasCreatorRights && caller.appRole === 'manager');
  return {
    canEdit,
    canPerform: isAssignee,
    canDelegate: !isKpiTask && (isAssignee || canEdit),
    canReview: isReviewer && (!isAssignee || caller.appRole === 'admin'),
    canRecordNotDone: isAssignee || isReviewer,
    canTake: !isAssignee && !task.isPrivate && task.assetId !== null,
  };
}

export function assertTaskPermission(
  caller: Caller,
  task: TaskRelations,
  permission: keyof TaskPermissions,
): void {
  if (!getTaskPermissions(caller, task)[permission]) {
    throw new ApiError(
      'FORBIDDEN',
      `member ${caller.id} lacks permission ${permission} on task ${task.id}`,
    );
  }
}
