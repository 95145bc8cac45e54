/** Reads and locks a workspace row. */
import type { Database } from '../../db/database.js';
import { createNotFoundError } from '../../errors.js';
import type { Workspace } from '../../schemas/workspaces.js';

export function getWorkspace(db: Database, workspaceId: string): Promise<Workspace> {
  return db
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('workspace', workspaceId));
}

/** Serializes changes of membership and settings. It does not block writes to other tables. */
export function lockWorkspace(db: Database, workspaceId: string): Promise<Workspace> {
  return db
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', workspaceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('workspace', workspaceId));
}
