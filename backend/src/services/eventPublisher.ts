/** The interface through which services reach connected apps, after their transaction commits. */

export interface RealtimeEvents {
  'task:updated': { taskId: string; version: number; isDeleted?: true };
  'comment:created': { taskId: string; version: number; commentId: string };
  'query:changed': { taskId: string; version: number; queryId: string };
  'notification:new': { taskId: string | null };
}

export interface Audience {
  memberIds: string[];
  /** Adds the sockets that have this task open and may still see it. */
  task?: { workspaceId: string; id: string; isPrivate: boolean };
}

/** Each call takes effect on every server process. */
export interface EventPublisher {
  publish<Name extends keyof RealtimeEvents>(
    audience: Audience,
    name: Name,
    payload: RealtimeEvents[Name],
  ): void;
  disconnectSessions(sessionIds: string[]): void;
}
