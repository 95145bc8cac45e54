/** The name, icon and explanation of each kind of checklist item. */

import type { ChecklistItemKind } from '../../api';
import type { IconName } from '../common/Icon';

interface KindDescription {
  value: ChecklistItemKind;
  label: string;
  icon: IconName;
  hint: string;
}

export const CHECKLIST_ITEM_KINDS: Record<ChecklistItemKind, KindDescription> = {
  tick: { value: 'tick', label: 'Tick', icon: 'checkbox-outline', hint: 'Ticked when it is done.' },
  pass_fail: {
    value: 'pass_fail',
    label: 'Pass or fail',
    icon: 'shield-checkmark-outline',
    hint: 'A fail needs a note, alerts the manager and opens a follow-up task.',
  },
  number: {
    value: 'number',
    label: 'Number',
    icon: 'speedometer-outline',
    hint: 'A reading or a count.',
  },
  photo: { value: 'photo', label: 'Photo', icon: 'camera-outline', hint: 'A photo as proof.' },
  text: { value: 'text', label: 'Text', icon: 'text-outline', hint: 'A written answer.' },
  choice: {
    value: 'choice',
    label: 'Choice',
    icon: 'list-outline',
    hint: 'One answer from your list.',
  },
};
