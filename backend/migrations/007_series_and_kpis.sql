-- The definitions from which recurring tasks and KPI tasks are generated.

create type recurrence as enum ('none', 'daily', 'weekly', 'monthly');

create table task_series (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  primary key (workspace_id, id)
);

create table kpis (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  primary key (workspace_id, id)
);
