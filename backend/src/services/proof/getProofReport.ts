/** The record of an asset or a series over a date range: one row per expected check. */
import { sql } from 'kysely';

import { getStartOfDay, shiftDate } from '../../policies/calendar.js';
import type { ProofReport, ProofReportFilters } from '../../schemas/proof.js';
import { getAsset } from '../assets/readAssets.js';
import type { MemberContext } from '../context.js';
import { getSeries } from '../series/readSeries.js';
import { getExportMetadata } from './proofFields.js';
import { listProofRows } from './proofRows.js';

async function getSubjectName(
  context: MemberContext,
  { seriesId, assetId = '' }: ProofReportFilters,
): Promise<string> {
  if (seriesId) return (await getSeries(context, seriesId)).title;
  return (await getAsset(context, assetId)).name;
}

export async function getProofReport(
  context: MemberContext,
  filters: ProofReportFilters,
): Promise<ProofReport> {
  const { assetId, seriesId, from, to } = filters;
  const subjectName = await getSubjectName(context, filters);
  const metadata = await getExportMetadata(context);
  // A follow-up is the repair after a check, and not itself an expected check.
  const predicate = sql`
    ${seriesId ? sql`tasks.series_id = ${seriesId}` : sql`tasks.asset_id = ${assetId}`}
    and not is_follow_up
    and tasks.due_at >= ${getStartOfDay(from, metadata.timeZone)}
    and tasks.due_at < ${getStartOfDay(shiftDate(to, 1), metadata.timeZone)}`;

  const rows = await listProofRows(context, predicate, metadata.timeZone);
  return { ...metadata, subjectName, from, to, rows };
}
