/** The note and optional photo of a failed check, a skipped check or a flagged reading. */

import type { ReactElement } from 'react';

import type { ChecklistItem } from '../../api';
import { getNoteLabel } from '../../utils/checklistAnswers';
import { isItemFlagged } from '../../utils/checklistRules';
import Banner from '../common/Banner';
import type { ItemInputProps } from './itemInputProps';
import PhotoInput from './PhotoInput';
import TextAnswerInput from './TextAnswerInput';

function getNotePlaceholder({ kind, result }: ChecklistItem): string {
  if (kind === 'number') return 'What did you do about it?';
  return result === 'not_checked' ? 'Why could you not check it?' : 'What is wrong?';
}

export default function ExceptionFields({ item, answers }: ItemInputProps): ReactElement {
  return (
    <>
      {item.kind === 'number' && isItemFlagged(item) && (
        <Banner tone="error" message="This reading is outside the expected range." />
      )}
      <TextAnswerInput
        item={item}
        answers={answers}
        field="note"
        label={getNoteLabel(item)}
        placeholder={getNotePlaceholder(item)}
      />
      <PhotoInput item={item} answers={answers} />
    </>
  );
}
