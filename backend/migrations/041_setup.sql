-- The starter packs that a workspace has added, and the index behind Getting started.

create table added_starter_packs (
  workspace_id uuid not null references workspaces on delete cascade,
  pack_id text not null,
  primary key (workspace_id, pack_id)
);

create index tasks_approved_reviewed_at_index on tasks (workspace_id, reviewed_at)
  where status = 'approved' and reviewed_at is not null;
