-- Machines, vehicles and places.

create type asset_type as enum ('machine', 'vehicle', 'place');

create table assets (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  type asset_type not null,
  location text not null default '',
  qr_code text not null unique,
  primary key (workspace_id, id)
);
