/** The open invites as CSV rows, under headers that the invite import reads. */
import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { APP_ROLE_LABELS } from '../../policies/members.js';
import type { MemberContext } from '../context.js';
import { getWorkspace } from '../workspaces/workspaces.js';

const HEADER = ['Name', 'Code', 'App role', 'Job role', 'Manager', 'Expires'];

export async function getInviteCsvRows({
  db,
  caller,
  clock,
}: MemberContext): Promise<(string | null)[][]> {
  const { timeZone } = await getWorkspace(db, caller.workspaceId);
  const invites = await db
    .selectFrom('invites')
    .leftJoin('jobRoles', (join) =>
      join
        .onRef('jobRoles.workspaceId', '=', 'invites.workspaceId')
        .onRef('jobRoles.id', '=', 'invites.jobRoleId'),
    )
    .leftJoin('members', (join) =>
      join
        .onRef('members.workspaceId', '=', 'invites.workspaceId')
        .onRef('members.id', '=', 'invites.managerId'),
    )
    .leftJoin('invites as managerInvites', 'managerInvites.code', 'invites.managerInviteCode')
    .select(['invites.displayName', 'invites.code', 'invites.appRole', 'invites.expiresAt'])
    .select('managerInvites.displayName as invitedManagerName')
    .select(['jobRoles.name as jobRoleName', 'members.displayName as managerName'])
    .where('invites.workspaceId', '=', caller.workspaceId)
    .where('invites.usedBy', 'is', null)
    .where('invites.expiresAt', '>', clock.now())
    .orderBy('invites.displayName')
    .orderBy('invites.code')
    .execute();
  // An import gives all of its invites one expiry, so each distinct time is formatted once.
  const expiryTexts = new Map(
    [...new Set(invites.map(({ expiresAt }) => expiresAt.getTime()))].map((time) => [
      time,
      format(time, 'yyyy-MM-dd HH:mm', { in: tz(timeZone) }),
    ]),
  );
  const rows = invites.map((invite) => [
    invite.displayName,
    // The hyphen keeps a spreadsheet from reading a code such as 34679E34 as a number.
    `${invite.code.slice(0, 4)}-${invite.code.slice(4)}`,
    APP_ROLE_LABELS[invite.appRole],
    invite.jobRoleName,
    invite.managerName ?? invite.invitedManagerName,
    expiryTexts.get(invite.expiresAt.getTime()) ?? null,
  ]);
  return [HEADER, ...rows];
}
