/** The props of the inputs that answer a checklist item. */

import type { ChecklistItem } from '../../api';
import type { ChecklistAnswers } from '../../sync/ChecklistAnswers';

export interface ItemInputProps {
  item: ChecklistItem;
  answers: ChecklistAnswers;
}
