/** Writes the activities of a job role, and their links to SOPs. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { isAnyOf, toJsonb } from '../../db/expressions.js';
import { createFieldError } from '../../errors.js';
import type { ActivityInput } from '../../schemas/jobRoles.js';
import type { MemberContext } from '../context.js';

interface ActivityRow extends ActivityInput {
  id: string;
  order: number;
}

async function upsertActivities(
  { db, caller }: MemberContext,
  jobRoleId: string,
  activities: ActivityRow[],
): Promise<void> {
  const { rows } = await sql`
    insert into activities (workspace_id, job_role_id, id, name, "order")
    select ${caller.workspaceId}, ${jobRoleId}, activity.*
    from jsonb_to_recordset(${toJsonb(activities)}) as activity (id uuid, name text, "order" integer)
    on conflict (workspace_id, id) do update set name = excluded.name, "order" = excluded."order"
      where activities.job_role_id = excluded.job_role_id
    returning id`.execute(db);
  if (rows.length < activities.length) {
    throw createFieldError(
      'INVALID_REFERENCE',
      'activities',
      `an activity id belongs to a job role other than ${jobRoleId}`,
    );
  }
}

/** A link that stays keeps its row, so the `activityId` of a shared SOP does not change. */
async function replaceSopLinks(
  { db, caller }: MemberContext,
  activities: ActivityRow[],
): Promise<void> {
  const activityIds = activities.filter(({ sopIds }) => sopIds).map(({ id }) => id);
  const links = activities.flatMap(({ id, sopIds = [] }) =>
    sopIds.map((sopId) => ({ activityId: id, sopId })),
  );
  const linkRows = sql`jsonb_to_recordset(${toJsonb(links)}) as link ("activityId" uuid, "sopId" uuid)`;
  await db
    .deleteFrom('activitySops')
    .where('workspaceId', '=', caller.workspaceId)
    .where(isAnyOf('activityId', activityIds))
    .where(sql<boolean>`(activity_id, sop_id) not in (select * from ${linkRows})`)
    .execute();
  await sql`
    insert into activity_sops (workspace_id, activity_id, sop_id)
    select ${caller.workspaceId}, link.* from ${linkRows}
    on conflict do nothing`.execute(db);
}

export async function replaceActivities(
  context: MemberContext,
  jobRoleId: string,
  inputs: ActivityInput[],
): Promise<void> {
  const activities = inputs.map((input, order) => ({
    ...input,
    id: input.id ?? randomUUID(),
    order,
  }));
  const activityIds = activities.map(({ id }) => id);
  await context.db
    .deleteFrom('activities')
    .where('workspaceId', '=', context.caller.workspaceId)
    .where('jobRoleId', '=', jobRoleId)
    .where((eb) => eb.not(isAnyOf('id', activityIds)))
    .execute();
  await upsertActivities(context, jobRoleId, activities);
  await replaceSopLinks(context, activities);
}
