/** The fields of a changed task that notifications and socket events need. */
import { sql } from 'kysely';

import { getParticipantIds, type TaskParticipants } from '../../policies/notificationRecipients.js';
import type { Dependencies } from '../context.js';
import type { Audience } from '../eventPublisher.js';
import type { TransactionHooks } from '../transaction.js';
import { FOLLOWER_IDS } from './taskExpressions.js';

/** A task as it is after a change. */
export interface ChangedTask extends TaskParticipants {
  workspaceId: string;
  id: string;
  version: number;
  title: string;
  isPrivate: boolean;
}

/** The select list of a `ChangedTask`, for a relation named `tasks`. */
export const CHANGED_TASK_COLUMNS = sql`
  tasks.workspace_id, tasks.id, tasks.version, tasks.title, tasks.is_private, tasks.creator_id,
  tasks.assignee_id, tasks.kpi_id, ${FOLLOWER_IDS} as follower_ids`;

export function getTaskAudience(task: ChangedTask, otherMemberIds: string[] = []): Audience {
  const { workspaceId, id, isPrivate } = task;
  return {
    memberIds: [...getParticipantIds(task), ...otherMemberIds],
    task: { workspaceId, id, isPrivate },
  };
}

export function publishTaskUpdate(
  context: Dependencies & TransactionHooks,
  task: ChangedTask,
  otherMemberIds?: string[],
): void {
  context.afterCommit(() => {
    context.eventPublisher.publish(getTaskAudience(task, otherMemberIds), 'task:updated', {
      taskId: task.id,
      version: task.version,
    });
  });
}

/** `task` is the task as it was before the deletion. */
export function publishTaskDeletion(
  context: Dependencies & TransactionHooks,
  task: ChangedTask,
): void {
  // Access to a deleted task cannot be checked, so everyone who has it open gets the event.
  const audience = getTaskAudience({ ...task, isPrivate: false });
  context.afterCommit(() => {
    context.eventPublisher.publish(audience, 'task:updated', {
      taskId: task.id,
      version: task.version + 1,
      isDeleted: true,
    });
  });
}
