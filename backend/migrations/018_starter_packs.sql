-- The starter packs that a workspace has added.

create table added_starter_packs (
  workspace_id uuid not null references workspaces on delete cascade,
  pack_id text not null,
  primary key (workspace_id, pack_id)
);
