-- Tasks with their checklist items, attachments and history.

create type task_status as enum
  ('open', 'in_progress', 'submitted', 'returned', 'approved', 'overdue');

create table tasks (
  workspace_id uuid not null,
  id uuid not null default gen_random_uuid(),
  title text not null,
  description text not null default '',
  creator_id uuid not null,
  assignee_id uuid not null,
  due_at timestamptz(3) not null,
  status task_status not null default 'open',
  is_private boolean not null default false,
  recurrence recurrence not null default 'none',
  recurrence_rule jsonb,
  series_id uuid,
  parent_task_id uuid,
  kpi_id uuid,
  period_start date,
  sop_id uuid,
  -- The SOP version that was current when the task started.
  sop_version integer,
  asset_id uuid,
  started_at timestamptz(3),
  submitted_at timestamptz(3),
  submitted_note text,
  not_done_reason text,
  reviewer_id uuid,
  reviewed_at timestamptz(3),
  review_note text,
  -- The due_at for which the overdue notification was sent.
  overdue_notified_due_at timestamptz(3),
  -- The member whose checklist answers the task's other participants have not been notified of.
  unnotified_answerer_id uuid,
  -- Set on a follow-up task. Reports of the same failure on the same asset have the same key.
  fault_key uuid,
  checklist_item_count integer not null default 0,
  filled_item_count integer not null default 0,
  flagged_item_count integer not null default 0,
  -- Incremented by every change to the task or its parts. Optimistic writes and caches rely on it.
  version integer not null default 1,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  primary key (workspace_id, id),
  foreign key (workspace_id, creator_id) references members on delete cascade,
  foreign key (workspace_id, assignee_id) references members on delete cascade,
  foreign key (workspace_id, reviewer_id) references members on delete cascade,
  foreign key (workspace_id, parent_task_id) references tasks on delete set null (parent_task_id),
  -- Deferred, so that deleting a workspace can cascade in any order.
  foreign key (workspace_id, series_id) references task_series initially deferred,
  foreign key (workspace_id, kpi_id) references kpis initially deferred,
  foreign key (workspace_id, sop_id) references sops initially deferred,
  foreign key (workspace_id, asset_id) references assets initially deferred
) with (fillfactor = 90);

create unique index tasks_due_at_index on tasks (workspace_id, due_at, id);
create index tasks_without_kpi_due_at_index on tasks (workspace_id, due_at, id) where kpi_id is null;
create index tasks_unfinished_status_index on tasks (workspace_id, status, due_at, id)
  where status <> 'approved';
create index tasks_assignee_id_due_at_index on tasks (workspace_id, assignee_id, due_at, id);
create index tasks_unfinished_assignee_id_index on tasks (workspace_id, assignee_id, due_at, id)
  where status <> 'approved';
create index tasks_creator_id_due_at_index on tasks (workspace_id, creator_id, due_at)
  where kpi_id is null and creator_id <> assignee_id;
create index tasks_unfinished_creator_id_index on tasks (workspace_id, creator_id, due_at)
  where kpi_id is null and creator_id <> assignee_id and status <> 'approved';
create index tasks_asset_id_due_at_index on tasks (workspace_id, asset_id, due_at, id)
  where asset_id is not null;
create index tasks_unfinished_asset_id_index on tasks (workspace_id, asset_id, due_at, id)
  where asset_id is not null and status <> 'approved';
create index tasks_submitted_at_index on tasks (workspace_id, submitted_at, id)
  where status = 'submitted';
create index tasks_submitted_assignee_id_index on tasks (workspace_id, assignee_id)
  where status = 'submitted';
create index tasks_approved_reviewed_at_index on tasks (workspace_id, reviewed_at)
  where status = 'approved' and reviewed_at is not null;
create index tasks_unnotified_answers_index on tasks (workspace_id, unnotified_answerer_id)
  where unnotified_answerer_id is not null;
create index tasks_open_fault_key_index on tasks (workspace_id, fault_key)
  where fault_key is not null and status <> 'approved';
create index tasks_overdue_candidate_index on tasks (due_at)
  where status in ('open', 'in_progress');
create index tasks_sop_id_index on tasks (workspace_id, sop_id, status) where sop_id is not null;
create index tasks_parent_task_id_index on tasks (workspace_id, parent_task_id)
  where parent_task_id is not null;
create index tasks_series_id_due_at_index on tasks (workspace_id, series_id, due_at)
  where series_id is not null;
create unique index tasks_series_period_index on tasks (workspace_id, series_id, period_start)
  where series_id is not null;
create unique index tasks_kpi_period_index
  on tasks (workspace_id, kpi_id, period_start, assignee_id) where kpi_id is not null;

create type checklist_item_kind as enum ('tick', 'number', 'photo', 'pass_fail', 'text', 'choice');
create type check_result as enum ('pass', 'fail', 'not_checked');

create table checklist_items (
  workspace_id uuid not null,
  task_id uuid not null,
  id uuid not null default gen_random_uuid(),
  "order" integer not null,
  label text not null,
  kind checklist_item_kind not null,
  required boolean not null,
  min numeric,
  max numeric,
  expected_min numeric,
  expected_max numeric,
  unit text,
  options text[] not null default '{}',
  -- Marks the item of a KPI task whose number_value becomes the KPI value.
  is_kpi_source boolean not null default false,
  checked boolean not null default false,
  number_value numeric,
  text_value text,
  result check_result,
  note text,
  photo_key uuid,
  photo_source photo_source,
  primary key (workspace_id, task_id, id),
  foreign key (workspace_id, task_id) references tasks on delete cascade,
  foreign key (workspace_id, photo_key) references media initially deferred
) with (fillfactor = 90);

create index checklist_items_photo_key_index on checklist_items (workspace_id, photo_key)
  where photo_key is not null;

create table task_attachments (
  workspace_id uuid not null,
  task_id uuid not null,
  id uuid not null,
  -- The SOP step of a capture; null for a photo of the submission.
  step_id uuid,
  media_key uuid not null,
  created_by uuid not null,
  created_at timestamptz(3) not null,
  primary key (workspace_id, task_id, id),
  unique (workspace_id, media_key, task_id),
  foreign key (workspace_id, task_id) references tasks on delete cascade,
  foreign key (workspace_id, media_key) references media initially deferred,
  foreign key (workspace_id, created_by) references members on delete cascade
);

create type task_event_type as enum (
  'created', 'edited', 'started', 'item_answered', 'attachment_added', 'attachment_removed',
  'submitted', 'not_done', 'approved', 'returned', 'overdue', 'delegated', 'follower_added',
  'follower_removed', 'commented', 'query_raised', 'query_resolved', 'kpi_value_corrected',
  'fault_reported'
);

create table task_events (
  workspace_id uuid not null,
  task_id uuid not null,
  -- The task's version after this event.
  version integer not null,
  type task_event_type not null,
  -- Null for a job.
  actor_id uuid,
  session_id uuid,
  -- The checklist item, attachment, comment, query or follower that the event concerns.
  subject_id uuid,
  subject_label text,
  note text,
  changes jsonb not null default '[]',
  performed_at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  primary key (workspace_id, task_id, version),
  foreign key (workspace_id, task_id) references tasks on delete cascade,
  foreign key (workspace_id, actor_id) references members on delete cascade
);

-- Kept without expiry: a phone retries an unacknowledged write after any length of time offline.
create table idempotency_keys (
  workspace_id uuid not null,
  member_id uuid not null,
  key text not null,
  primary key (workspace_id, member_id, key),
  foreign key (workspace_id, member_id) references members on delete cascade
);
