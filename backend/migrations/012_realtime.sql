-- Messages between server processes that exceed the payload limit of NOTIFY.
-- The Socket.IO Postgres adapter reads, writes and expires the rows.

create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea not null
);
