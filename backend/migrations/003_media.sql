-- Uploaded photos and voice notes. Their content never changes; the files are in the media store.

create type media_type as enum ('image', 'audio');
create type photo_source as enum ('camera', 'library');

create table media (
  workspace_id uuid not null,
  key uuid not null,
  type media_type not null,
  content_type text not null,
  byte_count integer not null,
  duration_ms integer,
  source photo_source,
  created_by uuid not null,
  created_at timestamptz not null,
  -- A repeated upload restarts the time for which unreferenced media is kept.
  reuploaded_at timestamptz,
  primary key (workspace_id, key),
  foreign key (workspace_id, created_by) references members on delete cascade
);

-- Deleted workspaces whose media directory may still exist. The cleanup job removes no directory
-- without a row here, so a server that is pointed at the wrong database deletes no files.
create table deleted_workspaces (
  id uuid primary key
);
