/** Finds the SOP steps of a task's captures, which need not be steps of the task's own SOP. */
import { sql } from 'kysely';

import { createFieldError } from '../../errors.js';
import type { CapturedStep } from '../../schemas/sops.js';
import type { MemberContext } from '../context.js';
import { assertTaskVisible } from '../tasks/taskVisibility.js';

/** A step of any version counts, because a queued capture can arrive after the SOP was edited. */
export async function assertStepExists(
  { db, caller }: MemberContext,
  stepId: string,
): Promise<void> {
  await db
    .selectFrom('sopSteps')
    .select('id')
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', stepId)
    .limit(1)
    .executeTakeFirstOrThrow(() =>
      createFieldError('INVALID_REFERENCE', 'stepId', `stepId ${stepId} is not a step of any SOP`),
    );
}

/** Each step is read from the task's pinned version, else from the version of the capture's time. */
export async function listCapturedSteps(
  context: MemberContext,
  taskId: string,
): Promise<CapturedStep[]> {
  await assertTaskVisible(context, taskId);
  const { rows } = await sql<CapturedStep>`
    select * from (
      select distinct on (step.id) step.id, step."order", step.text, sop_versions.title as sop_title
      from tasks
      join task_attachments capture
        on (capture.workspace_id, capture.task_id) = (tasks.workspace_id, tasks.id)
      join sop_steps step on (step.workspace_id, step.id) = (capture.workspace_id, capture.step_id)
      join sop_versions on (sop_versions.workspace_id, sop_versions.sop_id, sop_versions.version)
        = (step.workspace_id, step.sop_id, step.version)
      where (tasks.workspace_id, tasks.id) = (${context.caller.workspaceId}, ${taskId})
      order by step.id,
        (step.sop_id, step.version) is not distinct from (tasks.sop_id, tasks.sop_version) desc,
        sop_versions.created_at <= capture.created_at desc,
        step.version desc
    ) captured_step
    order by sop_title, "order"`.execute(context.db);
  return rows;
}
