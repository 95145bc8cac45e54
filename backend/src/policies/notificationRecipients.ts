/** Decides who is notified of a task event, and with which notification type. */
import type { NotificationType } from '../schemas/notifications.js';
import type { TaskEvent } from '../schemas/taskEvents.js';

type EventType = TaskEvent['type'];

/** The members of a task after the event. */
export interface TaskParticipants {
  creatorId: string;
  assigneeId: string;
  previousAssigneeId?: string;
  followerIds: string[];
  kpiId?: string | null;
}

export interface NewTaskEvent
  extends
    Pick<TaskEvent, 'type'>,
    Partial<Pick<TaskEvent, 'subjectId' | 'subjectLabel' | 'note' | 'changes'>> {
  /** The members whom a comment mentions, or the raiser of a resolved query. */
  addresseeIds?: string[];
  commentBody?: string;
}

export interface Recipient {
  memberId: string;
  type: NotificationType;
}

const NOTIFICATION_TYPES: Partial<Record<EventType, NotificationType>> = {
  submitted: 'approval',
  not_done: 'approval',
  approved: 'approval',
  returned: 'approval',
  query_raised: 'query',
  query_resolved: 'query',
};

const KPI_CREATOR_EVENT_TYPES: EventType[] = [
  'submitted',
  'not_done',
  'commented',
  'query_raised',
  'query_resolved',
];

/** The members who see the task whatever their role. Creating a KPI task gives no such right. */
export function getParticipantIds(task: TaskParticipants): string[] {
  const { creatorId, assigneeId, previousAssigneeId = assigneeId, followerIds, kpiId } = task;
  const creatorIds = kpiId ? [] : [creatorId];
  return [...new Set([assigneeId, previousAssigneeId, ...creatorIds, ...followerIds])];
}

export function isKpiCreatorEvent(task: TaskParticipants, event: NewTaskEvent): boolean {
  return Boolean(task.kpiId) && KPI_CREATOR_EVENT_TYPES.includes(event.type);
}

function getCandidateIds(
  task: TaskParticipants,
  event: NewTaskEvent,
  managerIds: string[],
): string[] {
  if (event.type === 'follower_removed') return [];
  if (event.type === 'follower_added') return event.subjectId ? [event.subjectId] : [];

  const memberIds = new Set([...getParticipantIds(task), ...(event.addresseeIds ?? [])]);
  if (isKpiCreatorEvent(task, event) && managerIds.includes(task.creatorId)) {
    memberIds.add(task.creatorId);
  }
  return [...memberIds];
}

function getNotificationType(
  task: TaskParticipants,
  event: NewTaskEvent,
  memberId: string,
): NotificationType {
  const { assigneeId, previousAssigneeId = assigneeId } = task;
  const isAssignment = event.type === 'created' || assigneeId !== previousAssigneeId;
  if (isAssignment && memberId === assigneeId) return 'new_task';
  if (event.type === 'commented' && event.addresseeIds?.includes(memberId)) return 'mention';
  return NOTIFICATION_TYPES[event.type] ?? 'update';
}

/**
 * Returns at most one entry per member. `actorId` is undefined for a job. The creator of a KPI task
 * is notified only while among `managerIds`, the assignee's managers.
 */
export function getRecipients(
  task: TaskParticipants,
  event: NewTaskEvent,
  { actorId, managerIds = [] }: { actorId?: string; managerIds?: string[] },
): Recipient[] {
  const alwaysNotifiedIds =
    event.type === 'delegated' ? [task.assigneeId, task.previousAssigneeId] : [];
  return getCandidateIds(task, event, managerIds)
    .filter((memberId) => memberId !== actorId || alwaysNotifiedIds.includes(memberId))
    .map((memberId) => ({ memberId, type: getNotificationType(task, event, memberId) }));
}
