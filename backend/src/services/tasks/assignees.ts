/** Locks the future assignee of a task, and checks that the caller may assign to them. */
import { sql, type RawBuilder } from 'kysely';

import { createFieldError } from '../../errors.js';
import { hasRecentAbsence } from '../absences/absenceExpressions.js';
import type { MemberContext } from '../context.js';
import { isManagedBy } from '../members/team.js';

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
export function isAssignableWithoutAbsence(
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
