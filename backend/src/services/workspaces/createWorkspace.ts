/** Creates a workspace whose first Admin is the signed-in account. */
import { normalizePhone } from '../../policies/phoneNumbers.js';
import type { CreateWorkspaceInput, Workspace } from '../../schemas/workspaces.js';
import type { AccountContext } from '../context.js';
import { addMember } from '../members/addMember.js';
import { runTransaction } from '../transaction.js';

export function createWorkspace(
  context: AccountContext,
  input: CreateWorkspaceInput,
): Promise<Workspace> {
  const { name, contactEmail, timeZone, displayName } = input;
  const contactPhone = normalizePhone('contactPhone', input.contactPhone, input.region);
  return runTransaction(context, async (transaction) => {
    const workspace = await transaction.db
      .insertInto('workspaces')
      .values({ name, contactEmail, contactPhone, timeZone, createdAt: context.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await addMember(transaction, {
      workspaceId: workspace.id,
      displayName,
      appRole: 'admin',
      jobRoleId: null,
      managerId: null,
    });
    return workspace;
  });
}
