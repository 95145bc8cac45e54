/** Builds the notifications of a task event. */
import { getRecipients, type NewTaskEvent } from '../../policies/notificationRecipients.js';
import { describeEvent } from '../../policies/notificationText.js';
import type { ChangedTask } from '../tasks/changedTasks.js';
import type { NewNotification } from './createNotifications.js';

interface EventOrigin {
  /** Undefined for a job. */
  actorId?: string;
  /** The assignee's managers. Needed only for the events that notify the creator of a KPI task. */
  managerIds?: string[];
}

export function buildTaskNotifications(
  task: ChangedTask,
  event: NewTaskEvent,
  { actorId, managerIds }: EventOrigin = {},
): NewNotification[] {
  const recipients = getRecipients(task, event, { actorId, managerIds });
  return recipients.map(({ memberId, type }) => ({
    workspaceId: task.workspaceId,
    memberId,
    type,
    title: task.title,
    ...describeEvent(event, { memberId, type }, actorId),
    taskId: task.id,
    eventType: event.type,
  }));
}
