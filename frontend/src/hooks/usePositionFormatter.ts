/** Describes the job role and manager of a member or an invite. */
import type { Invite, Member } from '../api';
import { indexById } from '../utils/indexById';
import { getInviteeName } from '../utils/invites';
import { useJobRoles } from './useJobRoles';
import { useMemberLookup } from './useMembers';

type Position = Pick<Member, 'jobRoleId' | 'managerId'>;

export function usePositionFormatter(): (position: Position, managerInvite?: Invite) => string {
  const { data: jobRoles } = useJobRoles();
  const { getMemberName } = useMemberLookup();

  return ({ jobRoleId, managerId }, managerInvite) => {
    const jobRoleText = jobRoleId
      ? jobRoles && indexById(jobRoles).get(jobRoleId)?.name
      : 'No job role';
    const managerName = managerId
      ? getMemberName(managerId)
      : managerInvite && getInviteeName(managerInvite);
    const managerText = managerName && `Reports to ${managerName}`;
    return [jobRoleText, managerText].filter(Boolean).join('\n');
  };
}
