/** Derives the steps of Getting started from the workspace's records. */
import { sql, type RawBuilder } from 'kysely';

import type { SetupProgress } from '../../schemas/setup.js';
import type { MemberContext } from '../context.js';

export function getSetupProgress({ db, caller, clock }: MemberContext): Promise<SetupProgress> {
  // With `exists`, the planner may expect an early match and scan the whole table. Ordering by
  // `indexColumn` makes it read this workspace's part of the index.
  const hasRow = (table: string, indexColumn: string, condition = sql`true`): RawBuilder<boolean> =>
    sql`(
      select 1 from ${sql.table(table)}
      where workspace_id = ${caller.workspaceId} and ${condition}
      order by ${sql.ref(indexColumn)} limit 1
    ) is not null`;

  const hasOpenInvite = hasRow(
    'invites',
    'expiresAt',
    sql`used_by is null and expires_at > ${clock.now()}`,
  );
  const hasOtherMember = hasRow('members', 'id', sql`id <> ${caller.id}`);
  const isApproved = sql`status = 'approved' and reviewed_at is not null`;
  return db
    .selectNoFrom([
      hasRow('jobRoles', 'id', sql`deleted_at is null`).as('hasJobRole'),
      hasRow('assets', 'id').as('hasAsset'),
      sql<boolean>`${hasOpenInvite} or ${hasOtherMember}`.as('hasInvite'),
      hasRow('taskSeries', 'id').as('hasSeries'),
      hasRow('tasks', 'reviewedAt', isApproved).as('hasApprovedTask'),
    ])
    .executeTakeFirstOrThrow();
}
