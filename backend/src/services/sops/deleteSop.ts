/** Deletes an SOP, and reports what uses one. */
import { sql } from 'kysely';

import { createNotFoundError } from '../../errors.js';
import type { SopUsage } from '../../schemas/sops.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { lockSop } from './readSops.js';
import { JOB_ROLE_IDS } from './sopExpressions.js';

const JOB_ROLE_NAMES = sql<string[]>`array(
  select name from job_roles
  where job_roles.workspace_id = sops.workspace_id and job_roles.id = any(${JOB_ROLE_IDS})
  order by name
)`;

const UNFINISHED_TASK_COUNT = sql<number>`(
  select count(*) from tasks
  where (tasks.workspace_id, tasks.sop_id) = (sops.workspace_id, sops.id)
    and status in ('open', 'in_progress', 'overdue', 'returned', 'submitted')
)`;

const SERIES_COUNT = sql<number>`(
  select count(*) from task_series
  where (task_series.workspace_id, task_series.sop_id) = (sops.workspace_id, sops.id)
    and stopped_at is null
)`;

export function getSopUsage({ db, caller }: MemberContext, id: string): Promise<SopUsage> {
  return db
    .selectFrom('sops')
    .select([
      JOB_ROLE_NAMES.as('jobRoleNames'),
      UNFINISHED_TASK_COUNT.as('unfinishedTaskCount'),
      SERIES_COUNT.as('seriesCount'),
    ])
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('SOP', id));
}

/** Removes the SOP from the library, job roles and series. Existing tasks can still read it. */
export function deleteSop(context: MemberContext, id: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, caller, clock } = transaction;
    await lockSop(transaction, id);
    await db
      .updateTable('sops')
      .set({ deletedAt: clock.now(), requiredVersion: null })
      .where('workspaceId', '=', caller.workspaceId)
      .where('id', '=', id)
      .execute();
    await db
      .updateTable('taskSeries')
      .set({ sopId: null })
      .where('workspaceId', '=', caller.workspaceId)
      .where('sopId', '=', id)
      .execute();
  });
}
