-- Reusable checklists. A task holds a copy of the items and no reference to the template.

create table checklist_templates (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  items jsonb not null,
  primary key (workspace_id, id)
);

create index checklist_templates_name_index on checklist_templates (workspace_id, name, id);
