/** Checks on who may see a task and who may be given one. */
import type { Database } from '../../db/database.js';
import { createFieldError } from '../../errors.js';
import { hasRecentAbsence } from '../absences/absenceExpressions.js';
import type { MemberContext } from '../context.js';
import { isManagedBy, type Viewer } from '../members/team.js';
import { createTaskNotFoundError } from './getTask.js';
import { isVisibleTo } from './taskExpressions.js';

export async function canSeeTask(db: Database, viewer: Viewer, taskId: string): Promise<boolean> {
  const task = await db
    .selectFrom('tasks')
    .select('id')
    .where('id', '=', taskId)
    .where(isVisibleTo(viewer))
    .executeTakeFirst();
  return task !== undefined;
}

export async function assertTaskVisible(
  { db, caller }: MemberContext,
  taskId: string,
): Promise<void> {
  if (!(await canSeeTask(db, caller, taskId))) throw createTaskNotFoundError(taskId);
}

/**
 * Checks that the future assignee is active. The row lock makes a concurrent removal, which takes
 * `for update`, either refuse this write or find its task for the handover.
 */
export async function lockAssignee(
  { db, caller, clock }: MemberContext,
  field: string,
  memberId: string,
): Promise<{ isManaged: boolean; hasAbsence: boolean }> {
  const member = await db
    .selectFrom('members')
    .select(isManagedBy(caller, 'members.id').as('isManaged'))
    .select(hasRecentAbsence(memberId, clock.now()).as('hasAbsence'))
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', memberId)
    .where('active', '=', true)
    .forKeyShare()
    .executeTakeFirst();
  if (!member)
    throw createFieldError(
      'MEMBER_NOT_ACTIVE',
      field,
      `${field} ${memberId} is not an active member`,
    );
  return member;
}

/** A member assigns tasks to themselves, their direct manager or their team. */
export async function assertCanAssignTo(
  context: MemberContext,
  assigneeId: string,
): Promise<{ hasAbsence?: boolean }> {
  const { caller } = context;
  if (assigneeId === caller.id) return {};
  const { isManaged, hasAbsence } = await lockAssignee(context, 'assigneeId', assigneeId);
  if (!isManaged && assigneeId !== caller.managerId) {
    throw createFieldError(
      'FORBIDDEN',
      'assigneeId',
      `assigneeId ${assigneeId} is not the caller, their direct manager or in their team`,
    );
  }
  return { hasAbsence };
}
