-- One-time codes, email links and the limits on both.

-- One row per phone number or email address, whether or not it has an account.
create table sign_in_limits (
  identifier text primary key,
  -- When each code or link of the last hour was sent.
  send_times timestamptz[] not null default '{}',
  -- Wrong codes or passwords since the last success or cooldown.
  failure_count integer not null default 0,
  cooldown_until timestamptz,
  updated_at timestamptz not null
);

create table phone_codes (
  phone text primary key,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table email_links (
  token_hash text primary key,
  email text not null,
  -- The account that asked to add this address. Null for a sign-in link.
  account_id uuid references accounts on delete cascade,
  expires_at timestamptz not null
);

-- Requests per client address. rate-limiter-flexible defines the columns and their order.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  -- Unix time in milliseconds.
  expire bigint
);
