/** Changes a member's name, app role, job role or manager. */
import { createFieldError } from '../../errors.js';
import type { Member, UpdateMemberInput } from '../../schemas/members.js';
import type { MemberContext } from '../context.js';
import { revokeMemberInvites } from '../invites/memberInvites.js';
import { lockJobRole } from '../jobRoles/lockJobRole.js';
import { reconcileMemberKpiTasks } from '../kpis/reconcileMemberKpiTasks.js';
import { runTransaction } from '../transaction.js';
import { lockWorkspaceAsAdmin } from '../workspaces/workspaces.js';
import { getActiveMember, requireOtherAdmin } from './activeMembers.js';
import { getMember } from './directory.js';
import { updateKpiTaskCreators } from './handOverTasks.js';
import {
  getChainThroughManager,
  moveDirectReports,
  rewriteManagerChains,
} from './managerChains.js';
import { renameMember } from './renameMember.js';

async function assertCanReportTo(
  { db, caller }: MemberContext,
  memberId: string,
  managerId: string,
): Promise<void> {
  const chainIds = await getChainThroughManager(db, caller.workspaceId, managerId);
  if (chainIds.includes(memberId)) {
    throw createFieldError(
      'MANAGER_CYCLE',
      'managerId',
      `managerId ${managerId} would make member ${memberId} their own manager`,
    );
  }
}

export function updateMember(
  context: MemberContext,
  memberId: string,
  input: UpdateMemberInput,
): Promise<Member> {
  return runTransaction(context, async (transaction) => {
    await lockWorkspaceAsAdmin(transaction);
    const member = await getActiveMember(transaction, memberId);
    const { appRole, jobRoleId, managerId } = { ...member, ...input };
    if (appRole !== 'admin') await requireOtherAdmin(transaction, memberId);
    if (input.jobRoleId) await lockJobRole(transaction, input.jobRoleId);
    if (input.managerId) await assertCanReportTo(transaction, memberId, input.managerId);

    await transaction.db
      .updateTable('members')
      .set({ appRole, jobRoleId, managerId })
      .where('workspaceId', '=', member.workspaceId)
      .where('id', '=', memberId)
      .execute();
    // An employee cannot review work, so a demoted member's reports move up one level.
    if (appRole === 'employee') await moveDirectReports(transaction, memberId, managerId);
    await rewriteManagerChains(transaction);
    if (appRole !== 'admin') await revokeMemberInvites(transaction, memberId, 'admin');
    if (appRole !== member.appRole || managerId !== member.managerId) {
      await updateKpiTaskCreators(transaction, member);
    }
    if (jobRoleId !== member.jobRoleId) await reconcileMemberKpiTasks(transaction, member);
    if (input.displayName) await renameMember(transaction, member, input.displayName);
    return getMember(transaction, memberId);
  });
}
