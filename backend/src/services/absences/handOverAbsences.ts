/** Updates the absences that name a member who leaves. */
import { sql } from 'kysely';

import type { MemberContext } from '../context.js';

/** Deletes a departing member's absences. The successor becomes the cover wherever they are present. */
export async function handOverAbsences(
  { db, caller }: MemberContext,
  memberId: string,
  successorId: string,
): Promise<void> {
  await db.deleteFrom('absences').where('memberId', '=', memberId).execute();
  await sql`
    update absences set cover_id = ${successorId}
    where workspace_id = ${caller.workspaceId} and cover_id = ${memberId} and not exists (
      select from absences other
      where other.member_id = ${successorId}
        and other.start_date <= absences.end_date and other.end_date >= absences.start_date
    )`.execute(db);
}
