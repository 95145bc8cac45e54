/** Checks the `jobRoleId` of a request. A foreign key alone would accept a deleted role. */
import { createFieldError } from '../../errors.js';
import type { MemberContext } from '../context.js';

/** The row lock keeps the job role from being deleted before the transaction commits. */
export async function lockJobRole({ db, caller }: MemberContext, jobRoleId: string): Promise<void> {
  await db
    .selectFrom('jobRoles')
    .select('id')
    .where('workspaceId', '=', caller.workspaceId)
    .where('id', '=', jobRoleId)
    .where('deletedAt', 'is', null)
    .forShare()
    .executeTakeFirstOrThrow(() =>
      createFieldError('INVALID_REFERENCE', 'jobRoleId', `jobRoleId ${jobRoleId} was not found`),
    );
}
