-- Standard operating procedures.

create table sops (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  title text not null,
  version integer not null default 1,
  updated_at timestamptz not null default now(),
  primary key (workspace_id, id)
);
