/** Changes the given details and settings of the caller's workspace. */
import { toJsonb } from '../../db/expressions.js';
import { normalizePhone } from '../../policies/phoneNumbers.js';
import type { UpdateWorkspaceInput, Workspace } from '../../schemas/workspaces.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspace } from './workspaces.js';

export function updateWorkspace(
  context: MemberContext,
  { region, contactPhone, notifyPrefs, ...values }: UpdateWorkspaceInput,
): Promise<Workspace> {
  return runTransaction(context, async ({ db, caller }) => {
    const workspace = await lockWorkspace(db, caller.workspaceId);
    return db
      .updateTable('workspaces')
      .set({
        ...values,
        contactPhone: contactPhone && normalizePhone('contactPhone', contactPhone, region),
        notifyPrefs: toJsonb({ ...workspace.notifyPrefs, ...notifyPrefs }),
      })
      .where('id', '=', workspace.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
