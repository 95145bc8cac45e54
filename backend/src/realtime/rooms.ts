/** Socket.IO room names. */

export function getMemberRoom(memberId: string): string {
  return `member:${memberId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Clients generate task ids, so an id is unique only within its workspace. */
export function getTaskRoom(workspaceId: string, taskId: string): string {
  return `task:${workspaceId}:${taskId}`;
}
