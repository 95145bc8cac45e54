-- Followers, delegations, queries and comments of a task.

create table task_followers (
  workspace_id uuid not null,
  task_id uuid not null,
  -- A copy that the foreign key keeps current, so that one index lists a member's followed tasks.
  task_due_at timestamptz(3) not null,
  member_id uuid not null,
  primary key (workspace_id, task_id, member_id),
  foreign key (workspace_id, task_due_at, task_id) references tasks (workspace_id, due_at, id)
    on update cascade on delete cascade,
  foreign key (workspace_id, member_id) references members on delete cascade
);

create index task_followers_member_id_index on task_followers (member_id, task_due_at, task_id);

create table delegations (
  workspace_id uuid not null,
  task_id uuid not null,
  id uuid not null default gen_random_uuid(),
  from_id uuid not null,
  to_id uuid not null,
  delegated_by uuid not null,
  -- Null when the new assignee took the task.
  reason text,
  -- Null when a member delegated the task. No foreign key: it outlives a cancelled absence.
  absence_id uuid,
  created_at timestamptz(3) not null,
  primary key (workspace_id, task_id, id),
  foreign key (workspace_id, task_id) references tasks on delete cascade,
  foreign key (workspace_id, from_id) references members on delete cascade,
  foreign key (workspace_id, to_id) references members on delete cascade,
  foreign key (workspace_id, delegated_by) references members on delete cascade
);

create index delegations_delegated_by_index on delegations (delegated_by, created_at);

create type task_query_status as enum ('open', 'resolved');

create table task_queries (
  workspace_id uuid not null,
  task_id uuid not null,
  id uuid not null,
  raised_by uuid not null,
  text text not null,
  photo_key uuid,
  status task_query_status not null default 'open',
  answer text,
  resolved_by uuid,
  resolved_at timestamptz(3),
  created_at timestamptz(3) not null,
  primary key (workspace_id, task_id, id),
  foreign key (workspace_id, task_id) references tasks on delete cascade,
  foreign key (workspace_id, raised_by) references members on delete cascade,
  foreign key (workspace_id, resolved_by) references members on delete cascade,
  foreign key (workspace_id, photo_key) references media initially deferred
);

create index task_queries_open_index on task_queries (workspace_id, created_at, id)
  where status = 'open';
create index task_queries_photo_key_index on task_queries (workspace_id, photo_key)
  where photo_key is not null;

create table comments (
  workspace_id uuid not null,
  task_id uuid not null,
  id uuid not null,
  -- The task's version after this comment. Orders comments by arrival.
  task_version integer not null,
  parent_id uuid,
  author_id uuid not null,
  body text not null,
  mention_ids uuid[] not null default '{}',
  created_at timestamptz(3) not null,
  primary key (workspace_id, task_id, id),
  unique (workspace_id, task_id, task_version),
  foreign key (workspace_id, task_id) references tasks on delete cascade,
  foreign key (workspace_id, task_id, parent_id) references comments on delete cascade,
  foreign key (workspace_id, author_id) references members on delete cascade
);

create index comments_mention_ids_index on comments using gin (mention_ids)
  where mention_ids <> '{}';
