/** Lets an invite report to a manager who has not joined yet. Callers hold the workspace lock. */
import { sql } from 'kysely';

import { isAnyOf, toJsonb } from '../../db/expressions.js';
import { createFieldError } from '../../errors.js';
import type { CreateInviteInput, Invite } from '../../schemas/members.js';
import type { MemberContext } from '../context.js';
import { updateKpiTaskCreators } from '../members/handOverTasks.js';
import { getChainThroughManager, rewriteManagerChains } from '../members/managerChains.js';
import type { TransactionHooks } from '../transaction.js';

/** Validates the manager of a new invite. A used `managerInviteCode` resolves to its member. */
export async function resolveInviteManager(
  { db, caller, clock }: MemberContext,
  { managerId, managerInviteCode }: CreateInviteInput,
): Promise<Pick<Invite, 'managerId' | 'managerInviteCode'>> {
  let memberId = managerId;
  if (managerInviteCode && !managerId) {
    const { usedBy } = await db
      .selectFrom('invites')
      .select('usedBy')
      .where('workspaceId', '=', caller.workspaceId)
      .where('code', '=', managerInviteCode)
      .where('appRole', '<>', 'employee')
      .where((eb) => eb('usedBy', 'is not', null).or('expiresAt', '>', clock.now()))
      .executeTakeFirstOrThrow(() =>
        createFieldError(
          'INVALID_MANAGER',
          'managerInviteCode',
          'managerInviteCode is not a valid invite of a Manager or Admin',
        ),
      );
    if (!usedBy) return { managerId: null, managerInviteCode };
    memberId = usedBy;
  }
  const [activeManagerId = null] = await getChainThroughManager(db, caller.workspaceId, memberId);
  return { managerId: activeManagerId, managerInviteCode: null };
}

export async function setManagerInviteCodes(
  { db, caller }: MemberContext,
  links: Pick<Invite, 'code' | 'managerInviteCode'>[],
): Promise<void> {
  await sql`
    update invites set manager_invite_code = link."managerInviteCode"
    from jsonb_to_recordset(${toJsonb(links)}) as link (code text, "managerInviteCode" text)
    where invites.workspace_id = ${caller.workspaceId} and invites.code = link.code`.execute(db);
}

/**
 * Makes the caller, who has just joined with `code`, the manager of the invites that name that code
 * and of their members. A member who has another manager, or is above the caller, is not changed.
 */
export async function assignInvitedReports(
  transaction: MemberContext & TransactionHooks,
  code: string,
): Promise<void> {
  const { db, caller } = transaction;
  const invites = await db
    .updateTable('invites')
    .set({ managerId: caller.id, managerInviteCode: null })
    .where('workspaceId', '=', caller.workspaceId)
    .where('managerInviteCode', '=', code)
    .returning('usedBy')
    .execute();
  const joinedIds = invites.flatMap(({ usedBy }) => usedBy ?? []);
  if (joinedIds.length === 0) return;

  const chainIds = await getChainThroughManager(db, caller.workspaceId, caller.id);
  const reportIds = joinedIds.filter((id) => !chainIds.includes(id));
  const reports = await db
    .updateTable('members')
    .set({ managerId: caller.id })
    .where('workspaceId', '=', caller.workspaceId)
    .where(isAnyOf('id', reportIds))
    .where('active', '=', true)
    .where('managerId', 'is', null)
    .returningAll()
    .execute();
  await rewriteManagerChains(transaction);
  for (const report of reports) await updateKpiTaskCreators(transaction, report);
}
