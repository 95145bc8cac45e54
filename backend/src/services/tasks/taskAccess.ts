/** Checks on who may see a task and who may be given one. */
import { sql, type RawBuilder } from 'kysely';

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

interface Assignee {
  isManaged: boolean;
  /** A member assigns tasks to themselves, their direct manager or their team. */
  isAssignable: boolean;
  hasAbsence: boolean;
}

/**
 * Selects the future assignee if they are active. The row lock makes a concurrent removal, which
 * takes `for update`, either refuse this write or find its task for the handover.
 */
function selectAssignee({ caller, clock }: MemberContext, memberId: string): RawBuilder<Assignee> {
  const isManaged = isManagedBy(caller, 'members.id');
  return sql`
    select ${isManaged} as is_managed, ${memberId === caller.managerId} or ${isManaged} as is_assignable,
      ${hasRecentAbsence(memberId, clock.now())} as has_absence
    from members
    where workspace_id = ${caller.workspaceId} and id = ${memberId} and active
    for key share`;
}

export async function lockAssignee(
  context: MemberContext,
  field: string,
  memberId: string,
): Promise<Assignee> {
  const [member] = (await selectAssignee(context, memberId).execute(context.db)).rows;
  if (!member)
    throw createFieldError(
      'MEMBER_NOT_ACTIVE',
      field,
      `${field} ${memberId} is not an active member`,
    );
  return member;
}

/** SQL: `assertCanAssignTo` would pass, and would report no absence. */
export function isAssignableAndPresent(
  context: MemberContext,
  assigneeId: string,
): RawBuilder<boolean> {
  if (assigneeId === context.caller.id) return sql`true`;
  return sql`(select is_assignable and not has_absence from (${selectAssignee(context, assigneeId)}) assignee)`;
}

export async function assertCanAssignTo(
  context: MemberContext,
  assigneeId: string,
): Promise<{ hasAbsence?: boolean }> {
  if (assigneeId === context.caller.id) return {};
  const { isAssignable, hasAbsence } = await lockAssignee(context, 'assigneeId', assigneeId);
  if (!isAssignable) {
    throw createFieldError(
      'FORBIDDEN',
      'assigneeId',
      `assigneeId ${assigneeId} is not the caller, their direct manager or in their team`,
    );
  }
  return { hasAbsence };
}
