/** Records a change in a task's history, and announces it once the transaction commits. */
import { toJsonb } from '../../db/expressions.js';
import type { TaskEvent } from '../../schemas/taskEvents.js';
import type { MemberContext } from '../context.js';
import type { Audience } from '../eventPublisher.js';
import type { TransactionHooks } from '../transaction.js';

export type NewTaskEvent = Pick<TaskEvent, 'type'> &
  Partial<Pick<TaskEvent, 'subjectId' | 'subjectLabel' | 'note' | 'changes'>>;

/** A task as it is after a change. */
export interface ChangedTask {
  id: string;
  version: number;
  creatorId: string;
  assigneeId: string;
  previousAssigneeId?: string;
  followerIds: string[];
}

export function getTaskAudience(task: ChangedTask): Audience {
  const { id, creatorId, assigneeId, previousAssigneeId = assigneeId, followerIds } = task;
  return { taskId: id, memberIds: [creatorId, assigneeId, previousAssigneeId, ...followerIds] };
}

export async function recordTaskEvent(
  context: MemberContext & TransactionHooks & { performedAt: Date },
  task: ChangedTask,
  event: NewTaskEvent,
): Promise<void> {
  const { db, caller, session, clock, eventPublisher, performedAt } = context;
  await db
    .insertInto('taskEvents')
    .values({
      workspaceId: caller.workspaceId,
      taskId: task.id,
      version: task.version,
      type: event.type,
      actorId: caller.id,
      sessionId: session.id,
      subjectId: event.subjectId ?? null,
      subjectLabel: event.subjectLabel ?? null,
      note: event.note ?? null,
      changes: toJsonb(event.changes ?? []),
      performedAt,
      receivedAt: clock.now(),
    })
    .execute();
  context.afterCommit(() => {
    eventPublisher.publish(getTaskAudience(task), 'task:updated', {
      taskId: task.id,
      version: task.version,
    });
  });
}
