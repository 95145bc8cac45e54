/** Maintains `members.manager_chain_ids`. Callers hold the workspace lock. */
import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { createFieldError } from '../../errors.js';
import type { MemberContext } from '../context.js';

/** Returns the chain of a member who reports to `managerId`, an active Manager or Admin. */
export async function getChainThroughManager(
  db: Database,
  workspaceId: string,
  managerId: string | null,
): Promise<string[]> {
  if (!managerId) return [];
  const manager = await db
    .selectFrom('members')
    .select('managerChainIds')
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', managerId)
    .where('active', '=', true)
    .where('appRole', '<>', 'employee')
    .executeTakeFirst();
  if (!manager) {
    throw createFieldError(
      'INVALID_MANAGER',
      'managerId',
      `managerId ${managerId} is not an active Manager or Admin`,
    );
  }
  return [managerId, ...manager.managerChainIds];
}

/** Gives the direct reports of `fromId`, and the unused invites that name them, another manager. */
export async function moveDirectReports(
  { db, caller }: MemberContext,
  fromId: string,
  toId: string | null,
): Promise<void> {
  await db
    .updateTable('members')
    .set({ managerId: toId })
    .where('workspaceId', '=', caller.workspaceId)
    .where('managerId', '=', fromId)
    .execute();
  await db
    .updateTable('invites')
    .set({ managerId: toId })
    .where('workspaceId', '=', caller.workspaceId)
    .where('managerId', '=', fromId)
    .where('usedBy', 'is', null)
    .execute();
}

/** Recalculates every chain from `manager_id`, and writes those that changed. */
export async function rewriteManagerChains({ db, caller }: MemberContext): Promise<void> {
  await sql`
    with recursive chains as (
      select id, '{}'::uuid[] as chain_ids
      from members where workspace_id = ${caller.workspaceId} and manager_id is null
      union all
      select report.id, report.manager_id || chains.chain_ids
      from members report join chains on report.manager_id = chains.id
      where report.workspace_id = ${caller.workspaceId}
    )
    update members set manager_chain_ids = chains.chain_ids
    from chains
    where members.workspace_id = ${caller.workspaceId} and members.id = chains.id
      and members.manager_chain_ids <> chains.chain_ids`.execute(db);
}
