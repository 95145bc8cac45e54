/** The record of an asset or a series over a date range: one row per expected check. */
import { sql } from 'kysely';

import { createNotFoundError } from '../../errors.js';
import { getInstant, shiftDate } from '../../policies/calendar.js';
import { type ProofReport, type ProofReportFilters } from '../../schemas/proof.js';
import type { MemberContext } from '../context.js';
import { getSeries } from '../series/readSeries.js';
import { createExportStamp } from './proofFields.js';
import { listProofRows } from './proofRows.js';

async function getSubjectName(
  context: MemberContext,
  { seriesId, assetId = '' }: ProofReportFilters,
): Promise<string> {
  if (seriesId) return (await getSeries(context, seriesId)).title;
  const asset = await context.db
    .selectFrom('assets')
    .select('name')
    .where('workspaceId', '=', context.caller.workspaceId)
    .where('id', '=', assetId)
    .executeTakeFirstOrThrow(() => createNotFoundError('asset', assetId));
  return asset.name;
}

export async function getProofReport(
  context: MemberContext,
  filters: ProofReportFilters,
): Promise<ProofReport> {
  const { assetId, seriesId, from, to } = filters;
  const subjectName = await getSubjectName(context, filters);
  const stamp = await createExportStamp(context);
  // A follow-up is the repair after a check, and not itself an expected check.
  const predicate = sql`
    ${seriesId ? sql`tasks.series_id = ${seriesId}` : sql`tasks.asset_id = ${assetId}`}
    and not is_follow_up
    and tasks.due_at >= ${getInstant(from, '00:00', stamp.timeZone)}
    and tasks.due_at < ${getInstant(shiftDate(to, 1), '00:00', stamp.timeZone)}`;

  const rows = await listProofRows(context, predicate, stamp.timeZone);
  return { ...stamp, subjectName, from, to, rows };
}
