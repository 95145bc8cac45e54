/** The icon before a checklist item: its kind while unanswered, then a tick or a warning. */

import type { ReactElement } from 'react';

import type { ChecklistItem } from '../../api';
import { getAnswerTone } from '../../utils/checklistAnswers';
import { isItemFilled } from '../../utils/checklistRules';
import { CHECKLIST_ITEM_KINDS } from '../checklists/checklistItemKinds';
import Icon from '../common/Icon';

interface ItemStateIconProps {
  item: ChecklistItem;
  size: number;
}

export default function ItemStateIcon({ item, size }: ItemStateIconProps): ReactElement {
  const tone = getAnswerTone(item);
  if (tone)
    return <Icon name={tone === 'error' ? 'flag' : 'help-circle'} tone={tone} size={size} />;
  if (isItemFilled(item)) return <Icon name="checkbox" tone="success" size={size} />;
  return (
    <Icon
      name={item.kind === 'tick' ? 'square-outline' : CHECKLIST_ITEM_KINDS[item.kind].icon}
      size={size}
    />
  );
}
