/** Removes another member from the caller's workspace. */
import { isAnyOf } from '../../db/expressions.js';
import { createFieldError } from '../../errors.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspaceAsAdmin } from '../workspaces/workspaces.js';
import { assertActiveMembers, getActiveMember, requireOtherAdmin } from './activeMembers.js';
import { deactivateMember } from './deactivateMember.js';

export function removeMember(
  context: MemberContext,
  memberId: string,
  successorId = context.caller.id,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockWorkspaceAsAdmin(transaction);
    const member = await getActiveMember(transaction, memberId);
    await requireOtherAdmin(transaction, memberId);
    if (memberId === context.caller.id || memberId === successorId) {
      const message = `id ${memberId} must differ from the caller's id and from successorId`;
      throw createFieldError('VALIDATION_FAILED', 'id', message);
    }
    await assertActiveMembers(transaction, 'successorId', [successorId]);

    const successor = await getActiveMember(transaction, successorId);
    const sessionIds = await deactivateMember(transaction, member, successor);
    await transaction.db
      .updateTable('sessions')
      .set({ isMemberRemoved: true })
      .where(isAnyOf('id', sessionIds))
      .execute();
    await transaction.db.deleteFrom('pushTokens').where(isAnyOf('sessionId', sessionIds)).execute();
  });
}
