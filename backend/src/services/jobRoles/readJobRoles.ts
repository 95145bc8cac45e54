/** Reads job roles with their activities. */
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import type { DB } from '../../db/tables.generated.js';
import { createNotFoundError } from '../../errors.js';
import { nameSchema, type PageQuery } from '../../schemas/common.js';
import type { Activity, JobRole } from '../../schemas/jobRoles.js';
import type { MemberContext } from '../context.js';

const ACTIVITIES = sql<Activity[]>`(
  select coalesce(json_agg(json_build_object('id', activities.id, 'name', activities.name, 'sopIds', array(
    select sops.id
    from activity_sops link
    join sops on (sops.workspace_id, sops.id) = (link.workspace_id, link.sop_id)
    where (link.workspace_id, link.activity_id) = (activities.workspace_id, activities.id)
      and sops.deleted_at is null
    order by link.sequence_number
  )) order by activities."order"), '[]')
  from activities
  where (activities.workspace_id, activities.job_role_id) = (job_roles.workspace_id, job_roles.id)
)`;

const MEMBER_COUNT = sql<number>`(
  select count(*) from members
  where (members.workspace_id, members.job_role_id) = (job_roles.workspace_id, job_roles.id)
    and members.active
)`;

function selectJobRoles({
  db,
  caller,
}: MemberContext): SelectQueryBuilder<DB, 'jobRoles', JobRole> {
  return db
    .selectFrom('jobRoles')
    .select(['id', 'name', 'responsibilities', 'skills'])
    .select([ACTIVITIES.as('activities'), MEMBER_COUNT.as('memberCount')])
    .where('workspaceId', '=', caller.workspaceId)
    .where('deletedAt', 'is', null);
}

export async function listJobRoles(
  context: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<JobRole>> {
  let query = selectJobRoles(context)
    .orderBy(sql`lower(name)`)
    .limit(limit + 1);
  if (cursor) {
    const [name] = decodeCursor(cursor, z.tuple([nameSchema]));
    query = query.where(sql<boolean>`lower(name) > lower(${name})`);
  }
  return createPage(await query.execute(), limit, (jobRole) => [jobRole.name]);
}

export function getJobRole(context: MemberContext, id: string): Promise<JobRole> {
  return selectJobRoles(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('job role', id));
}

export async function findCallerJobRole(context: MemberContext): Promise<JobRole | null> {
  const { jobRoleId } = context.caller;
  if (!jobRoleId) return null;
  return (await selectJobRoles(context).where('id', '=', jobRoleId).executeTakeFirst()) ?? null;
}
