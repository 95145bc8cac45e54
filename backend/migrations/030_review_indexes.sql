-- A Manager's review queue reads only the submissions of their own reports.

create index members_manager_id_index on members (workspace_id, manager_id);
create index tasks_submitted_assignee_id_index on tasks (workspace_id, assignee_id)
  where status = 'submitted';
