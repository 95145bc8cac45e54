/** Reads a session with its active membership. Nothing is cached, so a removal takes effect at once. */
import DataLoader from 'dataloader';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import { compileOnce, type Bind } from '../../db/compiledQueries.js';
import type { Database } from '../../db/database.js';
import { isAnyId } from '../../db/expressions.js';
import type { Caller } from '../../policies/members.js';

interface SessionRow {
  accountId: string;
  isMemberRemoved: boolean;
  lastUsedAt: Date;
  caller: Caller | null;
}

const selectSessions = compileOnce((db, bind: Bind<{ sessionIds: readonly string[] }>) => {
  const ids = bind(({ sessionIds }) => sessionIds);
  return db
    .selectFrom('sessions')
    .select((eb) => [
      'id',
      'accountId',
      'isMemberRemoved',
      'lastUsedAt',
      eb
        .selectFrom('members')
        .select((member) =>
          jsonBuildObject({
            id: member.ref('members.id'),
            workspaceId: member.ref('workspaceId'),
            displayName: member.ref('displayName'),
            appRole: member.ref('appRole'),
            managerId: member.ref('managerId'),
            jobRoleId: member.ref('jobRoleId'),
          }).as('member'),
        )
        .whereRef('authUid', '=', 'sessions.accountId')
        .where((member) => member.ref('active'))
        .as('caller'),
    ])
    .where(isAnyId('id', ids));
});

const loaders = new WeakMap<Database, DataLoader<string, SessionRow | undefined>>();

/** The requests that arrive in one turn of the event loop share a query. */
export function findSession(db: Database, sessionId: string): Promise<SessionRow | undefined> {
  let loader = loaders.get(db);
  if (!loader) {
    loader = new DataLoader(
      async (sessionIds) => {
        const rows = await selectSessions(db, { sessionIds });
        return sessionIds.map((id) => rows.find((row) => row.id === id));
      },
      { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
    );
    loaders.set(db, loader);
  }
  return loader.load(sessionId);
}
