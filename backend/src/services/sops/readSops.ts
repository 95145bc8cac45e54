/** Reads the SOP library and the current version of an SOP. */
import { sql, type SelectQueryBuilder } from 'kysely';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import type { DB } from '../../db/tables.generated.js';
import { createNotFoundError } from '../../errors.js';
import { nameCursorSchema, type PageQuery } from '../../schemas/common.js';
import type { Sop, SopSummary } from '../../schemas/sops.js';
import type { MemberContext } from '../context.js';
import {
  ACTIVITY_ID,
  IS_READABLE,
  JOB_ROLE_IDS,
  selectAcknowledgedVersion,
  STEPS,
} from './sopExpressions.js';

function selectSopSummaries({
  db,
  caller,
}: MemberContext): SelectQueryBuilder<DB, 'sops' | 'sopVersions', SopSummary> {
  const acknowledgedVersion = selectAcknowledgedVersion(caller.id);
  const isAcknowledgementPending = sql<boolean>`(
    sops.required_version > coalesce(${acknowledgedVersion}, 0)
    and ${caller.jobRoleId} = any(${JOB_ROLE_IDS})
  ) is true`;
  return db
    .selectFrom('sops')
    .innerJoin('sopVersions', (join) =>
      join
        .onRef('sopVersions.workspaceId', '=', 'sops.workspaceId')
        .onRef('sopVersions.sopId', '=', 'sops.id')
        .onRef('sopVersions.version', '=', 'sops.version'),
    )
    .select(['sops.id', 'sops.title', 'sops.version', 'requiredVersion', 'stepCount', 'updatedAt'])
    .select([
      'editId',
      'createdBy as updatedBy',
      ACTIVITY_ID.as('activityId'),
      acknowledgedVersion.as('acknowledgedVersion'),
      isAcknowledgementPending.as('isAcknowledgementPending'),
    ])
    .where('sops.workspaceId', '=', caller.workspaceId);
}

export async function listSops(
  context: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<SopSummary>> {
  let query = selectSopSummaries(context)
    .where('deletedAt', 'is', null)
    .orderBy(sql`lower(sops.title)`)
    .orderBy('sops.id')
    .limit(limit + 1);
  if (cursor) {
    const [title, id] = decodeCursor(cursor, nameCursorSchema);
    query = query.where(sql<boolean>`(lower(sops.title), sops.id) > (lower(${title}), ${id})`);
  }
  return createPage(await query.execute(), limit, (sop) => [sop.title, sop.id]);
}

export function getSop(context: MemberContext, id: string): Promise<Sop> {
  return selectSopSummaries(context)
    .select([sql<boolean>`deleted_at is not null`.as('isDeleted'), STEPS.as('steps')])
    .where('sops.id', '=', id)
    .where(IS_READABLE)
    .executeTakeFirstOrThrow(() => createNotFoundError('SOP', id));
}

/** Locks an SOP that is not deleted until the transaction ends, and reads it. */
export async function lockSop(context: MemberContext, id: string): Promise<Sop> {
  await context.db
    .selectFrom('sops')
    .select('id')
    .where('workspaceId', '=', context.caller.workspaceId)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('SOP', id));
  return getSop(context, id);
}
