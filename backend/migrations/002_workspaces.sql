-- Workspaces, job roles and members.
--
-- The key of every workspace-owned table starts with workspace_id, and so does every foreign key
-- to it. A reference across workspaces is therefore impossible.

create type app_role as enum ('admin', 'manager', 'employee');

create table workspaces (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  contact_email text not null,
  contact_phone text not null,
  accent_color text not null default '#2563EB',
  notify_prefs jsonb not null
    default '{"newTask": true, "update": true, "query": true, "mention": true, "approval": true}',
  time_zone text not null,
  -- ISO weekdays: Monday is 1.
  working_days integer[] not null default '{1,2,3,4,5,6,7}',
  created_at timestamptz not null default now()
);

create table job_roles (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  responsibilities text[] not null default '{}',
  skills jsonb not null default '[]',
  -- A deleted role keeps its row, because the history of its KPIs refers to it.
  deleted_at timestamptz,
  primary key (workspace_id, id)
);

create unique index job_roles_name_index on job_roles (workspace_id, lower(name))
  where deleted_at is null;

-- A member row is deleted only with its workspace. Removal clears `active`.
create table members (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  auth_uid uuid references accounts on delete set null,
  display_name text not null,
  app_role app_role not null,
  job_role_id uuid,
  manager_id uuid,
  -- manager_id, that member's manager_id, and so on. Rewritten under the workspace lock.
  manager_chain_ids uuid[] not null default '{}',
  active boolean not null default true,
  created_at timestamptz not null default now(),
  primary key (workspace_id, id),
  foreign key (workspace_id, job_role_id) references job_roles on delete set null (job_role_id),
  foreign key (workspace_id, manager_id) references members
);

create unique index members_active_auth_uid_index on members (auth_uid) where active;
create index members_auth_uid_index on members (auth_uid);
create index members_manager_chain_ids_index on members using gin (manager_chain_ids);
create index members_job_role_id_index on members (workspace_id, job_role_id);
create index members_manager_id_index on members (workspace_id, manager_id);
create index members_admin_index on members (workspace_id) where app_role = 'admin';
