-- Deleted workspaces whose media directory may still exist. The cleanup job removes no directory
-- without a row here, so a server that is pointed at the wrong database deletes no files.

create table deleted_workspaces (
  id uuid primary key
);
