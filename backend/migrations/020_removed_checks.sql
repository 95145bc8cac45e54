-- What a deletion, or a change of due time or asset, took out of an asset's or a series' record.

create type removal_reason as enum ('deleted', 'moved');

create table removed_checks (
  workspace_id uuid not null,
  -- No foreign key, because the row outlives its task. The next columns are copies from before the change.
  task_id uuid not null,
  version integer not null,
  series_id uuid,
  asset_id uuid,
  kpi_id uuid,
  title text not null,
  due_at timestamptz(3) not null,
  assignee_id uuid not null,
  creator_id uuid not null,
  is_private boolean not null,
  reason removal_reason not null,
  -- The assignee at due_at, if the task was reassigned later.
  due_assignee_id uuid,
  -- The change and the outcome before it. Stored text names no member, because a name can be erased.
  description text not null,
  failure_descriptions text[] not null,
  actor_id uuid not null,
  created_at timestamptz(3) not null,
  primary key (workspace_id, task_id, created_at, version),
  foreign key (workspace_id, actor_id) references members on delete cascade
);

create index removed_checks_asset_id_index on removed_checks (workspace_id, asset_id, due_at)
  where asset_id is not null;
create index removed_checks_series_id_index on removed_checks (workspace_id, series_id, due_at)
  where series_id is not null;
