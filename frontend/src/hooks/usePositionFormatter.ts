/** Describes the job role and manager of a member or an invite. */
import type { Member } from '../api';
import { indexById } from '../utils/indexById';
import { useJobRoles } from './useJobRoles';
import { useMemberLookup } from './useMembers';

type Position = Pick<Member, 'jobRoleId' | 'managerId'>;

export function usePositionFormatter(): (position: Position) => string {
  const { data: jobRoles } = useJobRoles();
  const { getMemberName } = useMemberLookup();

  return ({ jobRoleId, managerId }) => {
    const jobRoleText = jobRoleId
      ? jobRoles && indexById(jobRoles).get(jobRoleId)?.name
      : 'No job role';
    const managerText = managerId && `Reports to ${getMemberName(managerId)}`;
    return [jobRoleText, managerText].filter(Boolean).join('\n');
  };
}
