/** Picker options for the records that a task refers to. */

import type { Member } from '../../api';
import { APP_ROLE_LABELS } from '../../utils/appRoles';
import type { SelectOption } from '../common/selectOption';

export function createMemberOption({
  id,
  displayName,
  appRole,
}: Pick<Member, 'id' | 'displayName' | 'appRole'>): SelectOption {
  return { value: id, label: displayName, description: APP_ROLE_LABELS[appRole] };
}
