/** Lists the time zones that an Admin can pick. Phones cannot enumerate them. */
import { sql } from 'kysely';

import { isTimeZoneName } from '../../policies/timeZones.js';
import type { Dependencies } from '../context.js';

/** PostgreSQL has the current names (Asia/Kolkata); `Intl.supportedValuesOf` has the old ones. */
export async function listTimeZones({ db }: Dependencies): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names
    where name = 'UTC'
      or name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/'
    order by name`.execute(db);
  return rows.map(({ name }) => name).filter(isTimeZoneName);
}
