/** The Managers and Admins that a row of an invite import can name. */
import { findAmbiguousNames, getNameKey, indexByName } from '../../policies/names.js';
import type { MemberContext } from '../context.js';

/** A manager who is a new row of the file has neither `memberId` nor `inviteCode`. */
export interface ImportManager {
  name: string;
  memberId?: string;
  inviteCode?: string;
  isAmbiguous?: boolean;
}

/** By name key. A member is also found by the name on their invite, unless another has that name. */
export async function getImportManagers({
  db,
  caller,
  clock,
}: MemberContext): Promise<Map<string, ImportManager>> {
  const members = await db
    .selectFrom('members')
    .select(['id as memberId', 'displayName as name'])
    .where('workspaceId', '=', caller.workspaceId)
    .where('active', '=', true)
    .where('appRole', '<>', 'employee')
    .execute();
  const invites = await db
    .selectFrom('invites')
    .select(['code', 'displayName', 'usedBy'])
    .where('workspaceId', '=', caller.workspaceId)
    .where('appRole', '<>', 'employee')
    .where((eb) => eb('usedBy', 'is not', null).or('expiresAt', '>', clock.now()))
    .execute();

  const membersByName = indexByName(members);
  const memberIds = new Set(members.map(({ memberId }) => memberId));
  const managers: ImportManager[] = [...members];
  for (const { code, displayName: name, usedBy } of invites) {
    if (!name) continue;
    if (!usedBy) managers.push({ name, inviteCode: code });
    else if (memberIds.has(usedBy) && !membersByName.has(getNameKey(name)))
      managers.push({ name, memberId: usedBy });
  }
  const ambiguousNames = findAmbiguousNames(
    managers,
    ({ memberId, inviteCode }) => memberId ?? inviteCode ?? '',
  );
  return indexByName(
    managers.map((manager) => ({
      ...manager,
      isAmbiguous: ambiguousNames.has(getNameKey(manager.name)),
    })),
  );
}
