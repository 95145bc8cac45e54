/** The sentence that describes a task event in the notification list and in a push. */
import type { NotificationType } from '../schemas/notifications.js';
import { appendExcerpt } from './excerpts.js';
import type { NewTaskEvent } from './notificationRecipients.js';

const ACTION_TEXTS: Partial<Record<NewTaskEvent['type'], string>> = {
  created: 'added you as a follower',
  edited: 'edited this task',
  started: 'started this task',
  item_answered: 'updated the checklist',
  submitted: 'submitted this task for review',
  not_done: 'reported this task as not done',
  approved: 'approved this task',
  returned: 'returned this task',
  follower_added: 'added you as a follower',
  commented: 'commented',
  query_raised: 'raised a query',
  query_resolved: 'answered a query',
  kpi_value_corrected: 'corrected the KPI value',
};

function describeAction(event: NewTaskEvent, type: NotificationType): string {
  if (event.type === 'delegated') {
    // Only "Take this task" delegates without a reason.
    if (!event.note) return 'took this task';
    return type === 'new_task' ? 'delegated this task to you' : 'delegated this task';
  }
  if (type === 'new_task') return 'assigned this task to you';
  if (type === 'mention') return 'mentioned you';
  return ACTION_TEXTS[event.type] ?? 'updated this task';
}

function describeAutomaticEvent(event: NewTaskEvent, type: NotificationType): string {
  if (event.type === 'overdue') return 'This task is overdue';
  if (event.type === 'delegated') return type === 'new_task' ? 'Delegated to you' : 'Delegated';
  return 'You have a new task';
}

/** With an `actorId` in the result, `body` is the rest of a sentence that starts with their name. */
export function describeEvent(
  event: NewTaskEvent,
  { memberId, type }: { memberId: string; type: NotificationType },
  actorId: string | undefined,
): { body: string; actorId?: string } {
  const note = event.commentBody ?? event.note;
  if (!actorId) return { body: appendExcerpt(describeAutomaticEvent(event, type), note) };
  const body = appendExcerpt(describeAction(event, type), note);
  return memberId === actorId ? { body: `You ${body}` } : { body, actorId };
}
