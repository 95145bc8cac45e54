/** Inserts and reads the immutable versions of an SOP. */
import { randomUUID } from 'node:crypto';

import { sql, type SelectQueryBuilder } from 'kysely';

import { isAnyOf, toJsonb } from '../../db/expressions.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import type { DB } from '../../db/tables.generated.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import type { PageQuery } from '../../schemas/common.js';
import type { SopStepInput, SopVersion, SopVersionSummary } from '../../schemas/sops.js';
import { versionNumberSchema } from '../../schemas/versions.js';
import type { MemberContext } from '../context.js';
import { IS_READABLE, STEPS } from './sopExpressions.js';

interface NewSopVersion {
  sopId: string;
  version: number;
  title: string;
  steps: SopStepInput[];
}

async function assertMediaUploaded(
  { db, caller }: MemberContext,
  steps: SopStepInput[],
): Promise<void> {
  const mediaKeys = steps.flatMap(({ mediaKey }) => mediaKey ?? []);
  if (mediaKeys.length === 0) return;
  const media = await db
    .selectFrom('media')
    .select('key')
    .where('workspaceId', '=', caller.workspaceId)
    .where(isAnyOf('key', mediaKeys))
    .execute();
  const missingKey = mediaKeys.find((mediaKey) => !media.some(({ key }) => key === mediaKey));
  if (missingKey) {
    throw createFieldError('MEDIA_NOT_FOUND', 'steps', `media ${missingKey} has not been uploaded`);
  }
}

export async function insertSopVersion(
  context: MemberContext,
  { steps, ...values }: NewSopVersion,
): Promise<void> {
  const { db, caller, clock } = context;
  await assertMediaUploaded(context, steps);
  await db
    .insertInto('sopVersions')
    .values({
      ...values,
      workspaceId: caller.workspaceId,
      stepCount: steps.length,
      createdBy: caller.id,
      createdAt: clock.now(),
    })
    .execute();

  const rows = steps.map((step, order) => ({ ...step, id: step.id ?? randomUUID(), order }));
  await sql`
    insert into sop_steps (workspace_id, sop_id, version, id, "order", text, media_key)
    select ${caller.workspaceId}, ${values.sopId}, ${values.version}, step.*
    from jsonb_to_recordset(${toJsonb(rows)})
      as step (id uuid, "order" integer, text text, "mediaKey" uuid)`.execute(db);
}

function selectSopVersions(
  { db, caller }: MemberContext,
  sopId: string,
): SelectQueryBuilder<DB, 'sops' | 'sopVersions', SopVersionSummary> {
  return db
    .selectFrom('sops')
    .innerJoin('sopVersions', (join) =>
      join
        .onRef('sopVersions.workspaceId', '=', 'sops.workspaceId')
        .onRef('sopVersions.sopId', '=', 'sops.id'),
    )
    .select(['sopVersions.version', 'sopVersions.title', 'stepCount', 'createdBy', 'createdAt'])
    .where('sops.workspaceId', '=', caller.workspaceId)
    .where('sops.id', '=', sopId)
    .where(IS_READABLE);
}

export async function listSopVersions(
  context: MemberContext,
  sopId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SopVersionSummary>> {
  let query = selectSopVersions(context, sopId)
    .orderBy('sopVersions.version', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where('sopVersions.version', '<', decodeCursor(cursor, versionNumberSchema));
  }
  const versions = await query.execute();
  if (versions.length === 0) throw createNotFoundError('SOP', sopId);
  return createPage(versions, limit, ({ version }) => version);
}

export function getSopVersion(
  context: MemberContext,
  sopId: string,
  version: number,
): Promise<SopVersion> {
  return selectSopVersions(context, sopId)
    .select(STEPS.as('steps'))
    .where('sopVersions.version', '=', version)
    .executeTakeFirstOrThrow(() => createNotFoundError(`version ${version} of SOP`, sopId));
}
