/** A proof is read outside the app, so it holds names in place of ids, and workspace-local times. */
import { sql, type RawBuilder } from 'kysely';

import { getLocalDate, getLocalTime } from '../../policies/calendar.js';
import type { ExportMetadata } from '../../schemas/proof.js';
import type { MemberContext } from '../context.js';
import type { Viewer } from '../members/team.js';
import { getWorkspace } from '../workspaces/workspaces.js';

/** Returns YYYY-MM-DD HH:mm, which spreadsheets parse in every locale. */
export function formatLocalDateTime(instant: Date, timeZone: string): string {
  return `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone).slice(0, 5)}`;
}

export function selectMemberName(
  { workspaceId }: Viewer,
  memberId: RawBuilder<unknown>,
): RawBuilder<string | null> {
  return sql`(select display_name from members where workspace_id = ${workspaceId} and id = ${memberId})`;
}

export async function getExportMetadata({
  db,
  caller,
  clock,
}: MemberContext): Promise<ExportMetadata> {
  const { timeZone } = await getWorkspace(db, caller.workspaceId);
  return {
    timeZone,
    exportedAt: formatLocalDateTime(clock.now(), timeZone),
    exportedBy: caller.displayName,
  };
}
