-- Single-use codes with which an account joins a workspace. Revoking one deletes its row.

create table invites (
  workspace_id uuid not null,
  code text not null unique,
  app_role app_role not null,
  display_name text,
  job_role_id uuid,
  manager_id uuid,
  -- The invite of a manager who has not joined yet. manager_id replaces it when they join.
  manager_invite_code text,
  created_by uuid not null,
  expires_at timestamptz(3) not null,
  used_by uuid,
  primary key (workspace_id, code),
  foreign key (workspace_id, job_role_id) references job_roles on delete set null (job_role_id),
  foreign key (workspace_id, manager_id) references members on delete cascade,
  foreign key (workspace_id, manager_invite_code) references invites on delete set null (manager_invite_code),
  foreign key (workspace_id, created_by) references members on delete cascade,
  foreign key (workspace_id, used_by) references members on delete cascade
);

create index invites_manager_invite_code_index on invites (workspace_id, manager_invite_code)
  where manager_invite_code is not null;
create index invites_unused_index on invites (workspace_id, expires_at, code) where used_by is null;
