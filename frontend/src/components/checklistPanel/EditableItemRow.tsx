/** One checklist item with its input. It is highlighted while it blocks Submit. */

import { memo, useEffect } from 'react';
import type { ComponentType, ReactElement } from 'react';

import type { ChecklistItemKind } from '../../api';
import { useAnswerDraft } from '../../hooks/useChecklistAnswers';
import { applyDraft, isDraftBlockingSubmit } from '../../sync/ChecklistAnswers';
import { isItemFlagged, isNoteRequired } from '../../utils/checklistRules';
import Card from '../common/Card';
import ChoiceInput from './ChoiceInput';
import ExceptionFields from './ExceptionFields';
import ItemHeading from './ItemHeading';
import type { ItemInputProps } from './itemInputProps';
import NumberInput from './NumberInput';
import PassFailInput from './PassFailInput';
import PhotoInput from './PhotoInput';
import TextAnswerInput from './TextAnswerInput';
import TickInput from './TickInput';

const INPUTS: Record<Exclude<ChecklistItemKind, 'tick'>, ComponentType<ItemInputProps>> = {
  number: NumberInput,
  photo: PhotoInput,
  pass_fail: PassFailInput,
  text: TextAnswerInput,
  choice: ChoiceInput,
};

function EditableItemRow({ item: savedItem, answers }: ItemInputProps): ReactElement {
  const draft = useAnswerDraft(answers, savedItem.id);
  useEffect(() => () => void answers.closeDraft(savedItem.id), [answers, savedItem.id]);

  const item = applyDraft(savedItem, draft);
  if (item.kind === 'tick') return <TickInput item={item} answers={answers} />;

  const Input = INPUTS[item.kind];
  const blockingTone = isDraftBlockingSubmit(savedItem, draft) ? 'warning' : undefined;
  // A reading is flagged once it is saved, because "1" may be the start of an expected "15".
  const isFlagUnsaved = isItemFlagged(item) && !isItemFlagged(savedItem);
  const hasExceptionFields =
    item.kind !== 'photo' &&
    (isNoteRequired(savedItem) || Boolean(savedItem.note) || savedItem.photoKey !== null);

  return (
    <Card tone={isItemFlagged(savedItem) ? 'error' : blockingTone}>
      <ItemHeading item={isFlagUnsaved ? savedItem : item} />
      <Input item={item} answers={answers} />
      {hasExceptionFields && <ExceptionFields item={item} answers={answers} />}
    </Card>
  );
}

export default memo(EditableItemRow);
