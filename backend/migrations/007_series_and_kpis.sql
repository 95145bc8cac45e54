-- The definitions from which recurring tasks and KPI tasks are generated.
-- Every date and time of day here is local to the workspace's time zone.

create type recurrence as enum ('none', 'daily', 'weekly', 'monthly');
create type period_type as enum ('daily', 'weekly', 'monthly');

create table task_series (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  title text not null,
  description text not null,
  creator_id uuid not null,
  assignee_id uuid not null,
  is_private boolean not null,
  sop_id uuid,
  asset_id uuid,
  follower_ids uuid[] not null,
  checklist_items jsonb not null,
  recurrence period_type not null,
  recurrence_rule jsonb not null,
  due_time time(3) not null,
  -- The period of the first occurrence that has been neither created nor skipped.
  next_period_start date not null,
  -- The date from which that occurrence's task is to exist.
  next_run_date date not null,
  paused_from date,
  paused_until date,
  stopped_at timestamptz(3),
  created_at timestamptz(3) not null,
  primary key (workspace_id, id),
  foreign key (workspace_id, creator_id) references members on delete cascade,
  foreign key (workspace_id, assignee_id) references members on delete cascade,
  foreign key (workspace_id, sop_id) references sops initially deferred,
  foreign key (workspace_id, asset_id) references assets initially deferred
);

create index task_series_next_run_date_index on task_series (workspace_id, next_run_date)
  where stopped_at is null;
create index task_series_creator_id_index on task_series (workspace_id, creator_id);
create index task_series_assignee_id_index on task_series (workspace_id, assignee_id);

create type skip_reason as enum ('deleted', 'paused');

-- An occurrence without a task. With the series' tasks, these rows are every expected occurrence.
create table skipped_occurrences (
  workspace_id uuid not null,
  series_id uuid not null,
  period_start date not null,
  due_at timestamptz(3) not null,
  reason skip_reason not null,
  title text not null,
  assignee_id uuid not null,
  is_private boolean not null,
  asset_id uuid,
  created_at timestamptz(3) not null,
  primary key (workspace_id, series_id, period_start),
  foreign key (workspace_id, series_id) references task_series on delete cascade,
  foreign key (workspace_id, assignee_id) references members on delete cascade,
  foreign key (workspace_id, asset_id) references assets initially deferred
);

create index skipped_occurrences_asset_id_index on skipped_occurrences (workspace_id, asset_id, due_at)
  where asset_id is not null;

create type kpi_direction as enum ('higher', 'lower');

create table kpis (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  job_role_id uuid not null,
  name text not null,
  unit text not null,
  target numeric not null,
  direction kpi_direction not null,
  period period_type not null,
  source_item_label text not null,
  checklist_items jsonb not null,
  grace_hours integer not null,
  -- The first period whose tasks have not been created.
  next_period_start date not null,
  archived_at timestamptz(3),
  created_at timestamptz(3) not null,
  primary key (workspace_id, id),
  foreign key (workspace_id, job_role_id) references job_roles initially deferred
);

create index kpis_next_period_start_index on kpis (workspace_id, next_period_start)
  where archived_at is null;
