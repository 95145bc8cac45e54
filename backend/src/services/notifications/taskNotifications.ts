/** Builds the notifications of a task event. */
import { getRecipients, type NotifiedEvent } from '../../policies/notificationRecipients.js';
import { describeEvent } from '../../policies/notificationText.js';
import type { ChangedTask } from '../tasks/changedTasks.js';
import type { NewNotification } from './createNotifications.js';

interface EventOrigin {
  /** Undefined for a job. */
  actor?: { id: string; displayName: string };
  /** The assignee's managers. Needed only for the events that notify the creator of a KPI task. */
  managerIds?: string[];
}

export function buildTaskNotifications(
  task: ChangedTask,
  event: NotifiedEvent,
  { actor, managerIds }: EventOrigin = {},
): NewNotification[] {
  const recipients = getRecipients(task, event, { actorId: actor?.id, managerIds });
  return recipients.map(({ memberId, type }) => ({
    workspaceId: task.workspaceId,
    memberId,
    type,
    title: task.title,
    body: describeEvent(event, type, memberId === actor?.id ? 'You' : actor?.displayName),
    taskId: task.id,
    eventType: event.type,
  }));
}
