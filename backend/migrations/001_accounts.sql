-- Accounts and their sessions.

create table accounts (
  id uuid primary key default gen_random_uuid(),
  phone text unique,
  email text unique,
  password_hash text,
  google_subject text unique,
  google_name text,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  -- Set on the sessions that exist when the account's member is removed. They answer 403.
  is_member_removed boolean not null default false,
  last_used_at timestamptz not null
);

create index sessions_account_id_index on sessions (account_id);
