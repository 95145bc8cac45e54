/** Tells a member without a job role whom to ask, or an Admin where to set one up. */

import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembers } from '../../hooks/useMembers';
import { useIsAdmin } from '../../hooks/useSession';
import EmptyState from '../common/EmptyState';

const MAX_ADMIN_NAME_COUNT = 2;

export default function NoRoleState(): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const { data: members = [] } = useMembers();
  const adminNames = members
    .filter((member) => member.appRole === 'admin')
    .slice(0, MAX_ADMIN_NAME_COUNT)
    .map((member) => member.displayName)
    .join(' or ');

  return (
    <EmptyState
      icon="id-card-outline"
      title="You have no job role yet"
      hint={
        isAdmin
          ? 'A job role holds responsibilities, SOPs and skills. Give one to yourself or anyone else under Members.'
          : `Ask ${adminNames || 'an Admin'} to give you one. Your responsibilities, SOPs and skills will show here.`
      }
      action={
        isAdmin
          ? { label: 'Open job roles', onPress: () => navigation.navigate('JobRoles') }
          : undefined
      }
      secondaryAction={
        isAdmin
          ? { label: 'Open members', onPress: () => navigation.navigate('Members') }
          : undefined
      }
    />
  );
}
