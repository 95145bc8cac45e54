-- Machines, vehicles and places. An asset is archived, never deleted.

create type asset_type as enum ('machine', 'vehicle', 'place');

create table assets (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null,
  name text not null,
  type asset_type not null,
  location text not null,
  qr_code text not null unique,
  is_archived boolean not null default false,
  -- Increases in commit order within a workspace, so that a phone can fetch only the changes.
  updated_at timestamptz(3) not null,
  primary key (workspace_id, id)
);

create index assets_updated_at_index on assets (workspace_id, updated_at, id);
