/** Who manages whom, derived from the member directory as the server derives it. */

import type { Member } from '../services/accountTypes';
import { indexById } from './indexById';

type TeamMember = Pick<Member, 'id' | 'appRole' | 'managerId'>;

/** Whether `manager` is an Admin, or a Manager above `member` in the `managerId` chain. */
function isManagedBy(
  member: TeamMember,
  manager: TeamMember,
  members: readonly TeamMember[],
): boolean {
  if (manager.appRole !== 'manager') return manager.appRole === 'admin';
  // Pages of the directory are read at different times, so the cached chain can contain a cycle.
  const chainIds = new Set<string>();
  let managerId = member.managerId;
  while (managerId && !chainIds.has(managerId)) {
    chainIds.add(managerId);
    managerId = indexById(members).get(managerId)?.managerId ?? null;
  }
  return chainIds.has(manager.id);
}

/** A member assigns tasks to themselves, their direct manager or their team. */
export function canAssignTo(
  assigner: TeamMember,
  assignee: TeamMember,
  members: readonly TeamMember[],
): boolean {
  return (
    assignee.id === assigner.id ||
    assignee.id === assigner.managerId ||
    isManagedBy(assignee, assigner, members)
  );
}
