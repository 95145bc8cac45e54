-- Standard operating procedures, their immutable versions, and the role activities they describe.

create table sops (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  -- The title and number of the current version.
  title text not null,
  version integer not null default 1,
  -- The client's id of the edit that saved the current version.
  edit_id text,
  -- The newest version that members were asked to acknowledge.
  required_version integer,
  updated_at timestamptz not null default now(),
  -- A deleted SOP keeps its rows, because tasks refer to them.
  deleted_at timestamptz,
  primary key (workspace_id, id)
);

create index sops_title_index on sops (workspace_id, lower(title), id) where deleted_at is null;

create table sop_versions (
  workspace_id uuid not null,
  sop_id uuid not null,
  version integer not null,
  title text not null,
  step_count integer not null,
  created_by uuid not null,
  created_at timestamptz not null,
  primary key (workspace_id, sop_id, version),
  foreign key (workspace_id, sop_id) references sops on delete cascade,
  foreign key (workspace_id, created_by) references members on delete cascade
);

-- A step keeps its id from one version to the next.
create table sop_steps (
  workspace_id uuid not null,
  sop_id uuid not null,
  version integer not null,
  id uuid not null,
  "order" integer not null,
  text text not null,
  media_key uuid,
  primary key (workspace_id, sop_id, version, id),
  foreign key (workspace_id, sop_id, version) references sop_versions on delete cascade,
  foreign key (workspace_id, media_key) references media initially deferred
);

create index sop_steps_id_index on sop_steps (workspace_id, id);
create index sop_steps_media_key_index on sop_steps (workspace_id, media_key)
  where media_key is not null;

create table sop_acknowledgements (
  workspace_id uuid not null,
  sop_id uuid not null,
  member_id uuid not null,
  version integer not null,
  acknowledged_at timestamptz not null,
  primary key (workspace_id, sop_id, member_id, version),
  foreign key (workspace_id, sop_id, version) references sop_versions on delete cascade,
  foreign key (workspace_id, member_id) references members on delete cascade
);

create table activities (
  workspace_id uuid not null,
  id uuid not null,
  job_role_id uuid not null,
  name text not null,
  "order" integer not null,
  primary key (workspace_id, id),
  foreign key (workspace_id, job_role_id) references job_roles on delete cascade
);

create index activities_job_role_id_index on activities (workspace_id, job_role_id);

-- Several job roles can share one SOP.
create table activity_sops (
  workspace_id uuid not null,
  activity_id uuid not null,
  sop_id uuid not null,
  -- Creation order. An SOP's oldest link is its `activityId` in the API.
  sequence_number bigint generated always as identity,
  primary key (workspace_id, activity_id, sop_id),
  foreign key (workspace_id, activity_id) references activities on delete cascade,
  foreign key (workspace_id, sop_id) references sops on delete cascade
);

create index activity_sops_sop_id_index on activity_sops (workspace_id, sop_id, sequence_number);
