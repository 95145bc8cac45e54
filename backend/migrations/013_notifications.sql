-- Notifications, which are also the queue of pushes, and the device tokens of sessions.

create type notification_type as enum
  ('new_task', 'update', 'query', 'mention', 'approval', 'fault', 'sop');

create table notifications (
  workspace_id uuid not null,
  member_id uuid not null,
  id uuid not null default gen_random_uuid(),
  -- The list order. A collapsed notification takes a new number.
  sequence_number bigserial,
  type notification_type not null,
  -- Null unless a task event caused the notification.
  event_type task_event_type,
  -- No foreign keys: a notification outlives its task or SOP.
  task_id uuid,
  sop_id uuid,
  title text not null,
  -- When set, this member's current name precedes `body`.
  actor_id uuid,
  body text not null,
  read boolean not null default false,
  -- The time of the next push attempt; null when no push is pending.
  push_due_at timestamptz(3),
  push_attempt_count integer not null default 0,
  created_at timestamptz(3) not null,
  primary key (workspace_id, member_id, id),
  foreign key (workspace_id, member_id) references members on delete cascade
);

create index notifications_member_id_index on notifications (member_id, sequence_number);
create index notifications_type_index on notifications (member_id, type, sequence_number);
create index notifications_unread_index on notifications (workspace_id, member_id, type)
  where not read;
create unique index notifications_unread_update_index on notifications (member_id, task_id)
  where type = 'update' and not read;
-- The notifications that quote a mention or a cover reason, which a change of name rewrites.
create index notifications_excerpt_index on notifications (task_id)
  where event_type in ('commented', 'delegated');
create index notifications_push_due_at_index on notifications (push_due_at)
  where push_due_at is not null;

create type push_platform as enum ('ios', 'android');

create table push_tokens (
  token text primary key,
  platform push_platform not null,
  session_id uuid not null unique references sessions on delete cascade
);
