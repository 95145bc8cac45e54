/** The workspace settings from which recurrence and KPI periods are calculated. */
import type { SelectQueryBuilder } from 'kysely';

import type { DB } from '../../db/tables.generated.js';
import { getLocalDate } from '../../policies/calendar.js';
import type { Dependencies } from '../context.js';

export interface WorkspaceCalendar {
  workspaceId: string;
  timeZone: string;
  workingDays: number[];
  today: string;
}

async function readCalendar(
  { clock }: Dependencies,
  query: SelectQueryBuilder<DB, 'workspaces', object>,
  workspaceId: string,
): Promise<WorkspaceCalendar> {
  const { timeZone, workingDays } = await query
    .select(['timeZone', 'workingDays'])
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return { workspaceId, timeZone, workingDays, today: getLocalDate(clock.now(), timeZone) };
}

export function getCalendar(
  context: Dependencies,
  workspaceId: string,
): Promise<WorkspaceCalendar> {
  return readCalendar(context, context.db.selectFrom('workspaces'), workspaceId);
}

/**
 * Blocks membership changes until the transaction ends, so that no task is generated for a member
 * who is being removed. Locks are taken in this order: workspace, series or KPI, task.
 */
export function lockCalendar(
  context: Dependencies,
  workspaceId: string,
): Promise<WorkspaceCalendar> {
  return readCalendar(context, context.db.selectFrom('workspaces').forShare(), workspaceId);
}
