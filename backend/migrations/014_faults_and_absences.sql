-- Failed checks with their follow-up tasks, and the dates on which members are away.

create table fault_reports (
  workspace_id uuid not null,
  -- The follow-up task. Once that is deleted, the report remains for the source task's proof.
  task_id uuid,
  id uuid not null,
  source_task_id uuid,
  item_id uuid not null,
  label text not null,
  -- The reading with its unit; null for a failed pass_fail item.
  reading text,
  note text,
  photo_key uuid,
  -- The answer was later changed to one that is not flagged.
  is_withdrawn boolean not null default false,
  reported_by uuid not null,
  reported_at timestamptz(3) not null,
  primary key (workspace_id, id),
  unique (workspace_id, source_task_id, item_id, task_id),
  foreign key (workspace_id, task_id) references tasks on delete set null (task_id),
  foreign key (workspace_id, source_task_id) references tasks on delete set null (source_task_id),
  foreign key (workspace_id, reported_by) references members on delete cascade,
  foreign key (workspace_id, photo_key) references media initially deferred
);

create index fault_reports_task_id_index on fault_reports (workspace_id, task_id);
create index fault_reports_photo_key_index on fault_reports (workspace_id, photo_key)
  where photo_key is not null;

create table absences (
  workspace_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  cover_id uuid not null check (cover_id <> member_id),
  -- Both dates are inclusive, and local to the workspace's time zone.
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  created_at timestamptz(3) not null,
  primary key (workspace_id, id),
  foreign key (workspace_id, member_id) references members on delete cascade,
  foreign key (workspace_id, cover_id) references members on delete cascade
);

create index absences_member_id_index on absences (member_id, end_date);
create index absences_end_date_index on absences (end_date, workspace_id);

create index delegations_absence_id_index on delegations (workspace_id, absence_id)
  where absence_id is not null;
