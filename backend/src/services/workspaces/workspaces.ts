/** Reads and locks a workspace row. */
import type { Database } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Workspace } from '../../schemas/workspaces.js';
import type { MemberContext } from '../context.js';
import { findActiveMember } from '../members/activeMembers.js';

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

/** The caller may have been demoted or removed while the request waited for the lock. */
export async function lockWorkspaceAsAdmin(transaction: MemberContext): Promise<void> {
  const { db, caller } = transaction;
  await lockWorkspace(db, caller.workspaceId);
  const member = await findActiveMember(transaction, caller.id);
  if (member?.appRole !== 'admin') {
    throw new ApiError('FORBIDDEN', `member ${caller.id} is no longer an Admin`);
  }
}
