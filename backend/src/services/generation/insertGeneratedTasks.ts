/** Inserts tasks of series and KPIs, with their checklists, followers and history, in one statement. */
import { sql } from 'kysely';

import { toJsonb } from '../../db/expressions.js';
import type { Task } from '../../schemas/tasks.js';
import type { Dependencies } from '../context.js';
import type { ChangedTask } from '../tasks/changedTasks.js';
import type { TransactionHooks } from '../transaction.js';
import { announceGeneratedTasks } from './announceGeneratedTasks.js';

/** What the tasks of one series or one KPI have in common. */
type TaskDefinition = Pick<
  Task,
  | 'title'
  | 'description'
  | 'isPrivate'
  | 'recurrence'
  | 'recurrenceRule'
  | 'seriesId'
  | 'kpiId'
  | 'sopId'
  | 'assetId'
  | 'followerIds'
  | 'checklistItems'
>;

export interface TaskGroup extends TaskDefinition {
  instances: Pick<Task, 'creatorId' | 'assigneeId' | 'periodStart' | 'dueAt'>[];
}

/** An instance whose task already exists is ignored. */
export async function insertGeneratedTasks(
  context: Dependencies & TransactionHooks,
  workspaceId: string,
  groups: TaskGroup[],
): Promise<void> {
  if (groups.every((group) => group.instances.length === 0)) return;
  const now = context.clock.now();
  const { rows: tasks } = await sql<ChangedTask>`
    with groups as materialized (
      select *, coalesce("seriesId", "kpiId") as group_id
      from jsonb_to_recordset(${toJsonb(groups)}) as (
        title text, description text, "isPrivate" boolean, recurrence recurrence,
        "recurrenceRule" jsonb, "seriesId" uuid, "kpiId" uuid, "sopId" uuid, "assetId" uuid,
        "followerIds" uuid[], "checklistItems" jsonb, instances jsonb
      )
    ), group_items as materialized (
      select group_id, item.*
      from groups, jsonb_to_recordset("checklistItems") as item (
        id uuid, "order" integer, label text, kind checklist_item_kind, required boolean,
        min numeric, max numeric, "expectedMin" numeric, "expectedMax" numeric, unit text,
        options text[], "isKpiSource" boolean
      )
    ), group_followers as materialized (
      select group_id, array(
        select id from members
        where workspace_id = ${workspaceId} and id = any("followerIds") and active
      ) as follower_ids
      from groups
    ), new_tasks as (
      insert into tasks (
        workspace_id, title, description, is_private, recurrence, recurrence_rule, series_id, kpi_id,
        sop_id, asset_id, checklist_item_count, creator_id, assignee_id, period_start, due_at,
        created_at, updated_at
      )
      select ${workspaceId}, title, description, "isPrivate", recurrence, "recurrenceRule",
        "seriesId", "kpiId", "sopId", "assetId", jsonb_array_length("checklistItems"), instance.*,
        ${now}, ${now}
      from groups, jsonb_to_recordset(instances) as instance (
        "creatorId" uuid, "assigneeId" uuid, "periodStart" date, "dueAt" timestamptz
      )
      on conflict do nothing
      returning workspace_id, id, version, title, is_private, creator_id, assignee_id, kpi_id,
        due_at, coalesce(series_id, kpi_id) as group_id
    ), new_items as (
      insert into checklist_items (
        workspace_id, task_id, id, "order", label, kind, required, min, max, expected_min,
        expected_max, unit, options, is_kpi_source
      )
      select workspace_id, new_tasks.id, group_items.id, "order", label, kind, required, min, max,
        "expectedMin", "expectedMax", unit, options, "isKpiSource"
      from new_tasks join group_items using (group_id)
    ), new_followers as (
      insert into task_followers (workspace_id, task_id, task_due_at, member_id)
      select workspace_id, id, due_at, unnest(follower_ids)
      from new_tasks join group_followers using (group_id)
    ), new_events as (
      insert into task_events (workspace_id, task_id, version, type, performed_at, received_at)
      select workspace_id, id, version, 'created', ${now}, ${now} from new_tasks
    )
    select workspace_id, id, version, title, is_private, creator_id, assignee_id, kpi_id, follower_ids
    from new_tasks join group_followers using (group_id)`.execute(context.db);

  await announceGeneratedTasks(context, tasks);
}
