/** Reads and creates account rows. */
import type { Selectable } from 'kysely';

import type { Accounts } from '../../db/tables.generated.js';
import type { AccountContext, Dependencies } from '../context.js';

type IdentifierColumn = 'phone' | 'email' | 'googleSubject';

export function getAccount({ db, session }: AccountContext): Promise<Selectable<Accounts>> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', session.accountId)
    .executeTakeFirstOrThrow();
}

export function findAccount(
  { db }: Dependencies,
  column: IdentifierColumn,
  identifier: string,
): Promise<Selectable<Accounts> | undefined> {
  return db.selectFrom('accounts').selectAll().where(column, '=', identifier).executeTakeFirst();
}

/** Returns the id of the account that has the verified `identifier`, which is created if missing. */
export async function upsertAccount(
  { db, clock }: Dependencies,
  column: IdentifierColumn,
  identifier: string,
): Promise<string> {
  const account = await db
    .insertInto('accounts')
    .values({ [column]: identifier, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column(column).doUpdateSet({ [column]: identifier }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return account.id;
}
