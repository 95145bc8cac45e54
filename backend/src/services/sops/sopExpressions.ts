/** SQL expressions on a row of `sops` or `sop_versions`. */
import { sql, type RawBuilder } from 'kysely';

import type { SopStep } from '../../schemas/sops.js';

export const ACTIVITY_ID = sql<string | null>`(
  select activity_id from activity_sops link
  where (link.workspace_id, link.sop_id) = (sops.workspace_id, sops.id)
  order by sequence_number limit 1
)`;

/** The job roles that have an activity linked to the SOP. */
export const JOB_ROLE_IDS = sql<string[]>`array(
  select activities.job_role_id
  from activity_sops link
  join activities on (activities.workspace_id, activities.id) = (link.workspace_id, link.activity_id)
  where (link.workspace_id, link.sop_id) = (sops.workspace_id, sops.id)
)`;

export const IS_READABLE = sql<boolean>`(sops.deleted_at is null or exists (
  select from tasks where (tasks.workspace_id, tasks.sop_id) = (sops.workspace_id, sops.id)
))`;

export const STEPS = sql<SopStep[]>`(
  select json_agg(step order by step."order") from (
    select id, "order", text, media_key as "mediaKey", media.type as "mediaType",
      media.duration_ms as "mediaDurationMs"
    from sop_steps
    left join media on (media.workspace_id, media.key) = (sop_steps.workspace_id, media_key)
    where (sop_steps.workspace_id, sop_steps.sop_id, sop_steps.version)
      = (sop_versions.workspace_id, sop_versions.sop_id, sop_versions.version)
  ) step
)`;

export function selectAcknowledgedVersion(memberId: string): RawBuilder<number | null> {
  return sql`(
    select max(version) from sop_acknowledgements
    where (workspace_id, sop_id, member_id) = (sops.workspace_id, sops.id, ${memberId})
  )`;
}
