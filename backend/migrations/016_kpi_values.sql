-- The targets and approved values of KPIs.

-- A report that is approved after the target changed takes the target of its own period.
create table kpi_targets (
  workspace_id uuid not null,
  kpi_id uuid not null,
  effective_from date not null,
  target numeric not null,
  direction kpi_direction not null,
  primary key (workspace_id, kpi_id, effective_from),
  foreign key (workspace_id, kpi_id) references kpis on delete cascade
);

create table kpi_values (
  workspace_id uuid not null,
  member_id uuid not null,
  kpi_id uuid not null,
  period_start date not null,
  task_id uuid not null,
  value numeric not null,
  target numeric not null,
  direction kpi_direction not null,
  -- div() truncates the exact quotient, so 99.6 is 99.
  percent numeric not null generated always as (
    case
      when value <= 0 then 0
      when direction = 'higher' then div(value * 100, target)
      else div(target * 100, value)
    end
  ) stored,
  is_corrected boolean not null default false,
  primary key (workspace_id, member_id, kpi_id, period_start),
  unique (workspace_id, task_id),
  foreign key (workspace_id, member_id) references members on delete cascade,
  foreign key (workspace_id, kpi_id) references kpis on delete cascade,
  foreign key (workspace_id, task_id) references tasks on delete cascade
);

-- Keeps a deleted task from being created again when its member gets the job role again.
create table deleted_kpi_tasks (
  workspace_id uuid not null,
  kpi_id uuid not null,
  period_start date not null,
  member_id uuid not null,
  primary key (workspace_id, kpi_id, period_start, member_id),
  foreign key (workspace_id, kpi_id) references kpis on delete cascade,
  foreign key (workspace_id, member_id) references members on delete cascade
);
