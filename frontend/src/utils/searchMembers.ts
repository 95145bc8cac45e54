/** Filters members by name, app role, job role, phone number or email address. */
import type { Member } from '../api';
import { APP_ROLE_LABELS } from './appRoles';
import { indexById } from './indexById';
import { filterBySearchText } from './search';

type SearchedMember = Pick<Member, 'displayName' | 'appRole' | 'jobRoleId' | 'phone' | 'email'>;

const PHONE_NUMBER_PATTERN = /^[\d\s()+.-]+$/;

/** E.164 has no punctuation, and neither the trunk prefix 0 nor the international prefix 00. */
function normalizePhoneSearchText(searchText: string): string {
  if (!PHONE_NUMBER_PATTERN.test(searchText)) return searchText;
  return searchText.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
}

export function searchMembers<Item extends SearchedMember>(
  members: readonly Item[],
  jobRoles: readonly { id: string; name: string }[],
  searchText: string,
): readonly Item[] {
  const jobRolesById = indexById(jobRoles);
  return filterBySearchText(members, normalizePhoneSearchText(searchText), (member) => {
    const { displayName, appRole, jobRoleId, phone, email } = member;
    const jobRoleName = jobRoleId && jobRolesById.get(jobRoleId)?.name;
    return [displayName, APP_ROLE_LABELS[appRole], jobRoleName, phone, email].join(' ');
  });
}
