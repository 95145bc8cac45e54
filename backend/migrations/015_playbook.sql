-- Pages of the company playbook. A section is the set of pages that share its name.

create table playbook_pages (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  section text not null,
  title text not null,
  -- Sanitized on write.
  body_html text not null,
  -- Position in the whole playbook. Sections are ordered by their first page.
  "order" integer not null,
  version integer not null default 1,
  -- The client's id of the edit that saved the current version.
  edit_id text,
  updated_at timestamptz not null,
  primary key (workspace_id, id)
);

create index playbook_pages_order_index on playbook_pages (workspace_id, "order", id);
