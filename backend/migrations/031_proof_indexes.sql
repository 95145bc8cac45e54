-- The proof report of a series reads only the occurrences that are due in its date range.

create index tasks_series_id_due_at_index on tasks (workspace_id, series_id, due_at)
  where series_id is not null;
