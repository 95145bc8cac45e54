/** SQL that relates absences to tasks. */
import { sql, type Expression, type RawBuilder } from 'kysely';

/** How far in the past an absence can start, and for how long after its end it affects tasks. */
export const MAX_BACKDATED_DAY_COUNT = 30;

// The two extra days cover the difference between any two time zones.
function isRecent(now: Date): RawBuilder<boolean> {
  return sql`end_date > ${now}::timestamptz::date - ${sql.lit(MAX_BACKDATED_DAY_COUNT + 2)}`;
}

export function hasRecentAbsence(memberId: string, now: Date): RawBuilder<boolean> {
  return sql`exists (select from absences where member_id = ${memberId} and ${isRecent(now)})`;
}

/**
 * The relation `absence`: recent and future absences with their bounds as instants. Without
 * `memberIds` it covers every workspace.
 */
export function selectRecentAbsences(now: Date, memberIds?: string[]): RawBuilder<unknown> {
  return sql`(
    select absences.*, time_zone, working_days,
      start_date::timestamp at time zone time_zone as starts_at,
      (end_date + 1)::timestamp at time zone time_zone as ends_at,
      display_name || ' is away until ' || to_char(end_date, 'FMDD Mon') as reason
    from absences
    join workspaces on workspaces.id = absences.workspace_id
    join members on members.workspace_id = absences.workspace_id and members.id = member_id
    where ${isRecent(now)}
      ${memberIds ? sql`and member_id = any(${memberIds})` : sql``}
  ) absence`;
}

export const IS_UNSUBMITTED_TASK_OF_ABSENTEE = sql<boolean>`
  tasks.workspace_id = absence.workspace_id and tasks.assignee_id = absence.member_id
  and tasks.status <> 'approved' and tasks.status <> 'submitted'`;

export const IS_DUE_DURING_ABSENCE = sql<boolean>`
  tasks.due_at >= absence.starts_at and tasks.due_at < absence.ends_at`;

/** One absence of the member covers every date from `firstDate` to `lastDate`. */
export function isAbsentThroughout(
  memberId: Expression<unknown>,
  firstDate: string,
  lastDate: string,
): RawBuilder<boolean> {
  return sql`exists (
    select from absences
    where absences.member_id = ${memberId} and start_date <= ${firstDate} and end_date >= ${lastDate}
  )`;
}
