/** Asks the members of an SOP's job roles to read it, and records who has. */
import { sql } from 'kysely';

import { isAnyOf } from '../../db/expressions.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { ApiError } from '../../errors.js';
import { assertCurrentVersion } from '../../policies/versions.js';
import { idSchema, type PageQuery } from '../../schemas/common.js';
import type { SopAcknowledgement } from '../../schemas/sopAcknowledgements.js';
import type { Sop } from '../../schemas/sops.js';
import type { MemberContext } from '../context.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { runTransaction, type TransactionHooks } from '../transaction.js';
import { getSop, lockSop } from './readSops.js';
import { JOB_ROLE_IDS } from './sopExpressions.js';

async function listJobRoleIds({ db, caller }: MemberContext, sopId: string): Promise<string[]> {
  const { jobRoleIds } = await db
    .selectFrom('sops')
    .select(JOB_ROLE_IDS.as('jobRoleIds'))
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', sopId)
    .executeTakeFirstOrThrow();
  return jobRoleIds;
}

async function notifyMembers(
  context: MemberContext & TransactionHooks,
  sop: Sop,
  jobRoleIds: string[],
): Promise<void> {
  const { db, caller } = context;
  const recipients = await db
    .selectFrom('members')
    .select(['workspaceId', 'id as memberId'])
    .where('workspaceId', '=', caller.workspaceId)
    .where(isAnyOf('jobRoleId', jobRoleIds))
    .where('id', '<>', caller.id)
    .execute();
  const body = `asks you to read and confirm version ${sop.version}`;
  await createNotifications(
    context,
    recipients.map((recipient) => ({
      ...recipient,
      type: 'sop',
      sopId: sop.id,
      title: sop.title,
      actorId: caller.id,
      body,
    })),
  );
}

/** A repeated request for the same version changes nothing and notifies nobody. */
export function requestSopAcknowledgement(
  context: MemberContext,
  sopId: string,
  version: number,
): Promise<Sop> {
  return runTransaction(context, async (transaction) => {
    const sop = await lockSop(transaction, sopId);
    assertCurrentVersion(sop, { baseVersion: version });
    if (sop.requiredVersion === version) return sop;

    const jobRoleIds = await listJobRoleIds(transaction, sopId);
    if (jobRoleIds.length === 0) {
      throw new ApiError(
        'SOP_WITHOUT_JOB_ROLE',
        `SOP ${sopId} is linked to no activity of a job role`,
      );
    }
    await transaction.db
      .updateTable('sops')
      .set({ requiredVersion: version })
      .where('workspaceId', '=', context.caller.workspaceId)
      .where('id', '=', sopId)
      .execute();
    await notifyMembers(transaction, sop, jobRoleIds);
    return getSop(transaction, sopId);
  });
}

/** Records the version that the caller read, which may be older than the required one. */
export async function acknowledgeSop(
  context: MemberContext,
  sopId: string,
  version: number,
): Promise<Sop> {
  const { db, caller, clock } = context;
  await getSop(context, sopId);
  await db
    .insertInto('sopAcknowledgements')
    .values({
      workspaceId: caller.workspaceId,
      sopId,
      memberId: caller.id,
      version,
      acknowledgedAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getSop(context, sopId);
}

/** Lists the active members of the SOP's job roles, each with their newest acknowledgement. */
export async function listSopAcknowledgements(
  context: MemberContext,
  sopId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SopAcknowledgement>> {
  const { db, caller } = context;
  const sop = await getSop(context, sopId);
  const requiredVersion = sop.requiredVersion ?? sop.version;
  let query = db
    .selectFrom('members')
    .leftJoin('sopAcknowledgements', (join) =>
      join
        .onRef('sopAcknowledgements.workspaceId', '=', 'members.workspaceId')
        .on('sopId', '=', sopId)
        .onRef('memberId', '=', 'members.id'),
    )
    .distinctOn('members.id')
    .select([
      'members.id as memberId',
      'displayName',
      'version as acknowledgedVersion',
      'acknowledgedAt',
    ])
    .select(sql<boolean>`coalesce(version, 0) >= ${requiredVersion}`.as('isAcknowledged'))
    .where('members.workspaceId', '=', caller.workspaceId)
    .where('active', '=', true)
    .where(isAnyOf('jobRoleId', await listJobRoleIds(context, sopId)))
    .orderBy('members.id')
    .orderBy('version', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('members.id', '>', decodeCursor(cursor, idSchema));
  return createPage(await query.execute(), limit, ({ memberId }) => memberId);
}
