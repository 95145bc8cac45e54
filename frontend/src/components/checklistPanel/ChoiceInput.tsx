/** The options of a choice item: chips when they are few and short, else a picker. */

import type { ReactElement } from 'react';

import { useDevice } from '../../context/DeviceContext';
import ChipGroup from '../common/ChipGroup';
import SelectField from '../common/SelectField';
import type { ItemInputProps } from './itemInputProps';

const MAX_CHIP_COUNT = 6;
const MAX_CHIP_LABEL_LENGTH = 24;

export default function ChoiceInput({ item, answers }: ItemInputProps): ReactElement {
  const { haptics } = useDevice();
  const options = item.options.map((option) => ({ value: option, label: option }));
  const fitsChips =
    options.length <= MAX_CHIP_COUNT &&
    options.every(({ label }) => label.length <= MAX_CHIP_LABEL_LENGTH);

  function saveChoice(textValue: string | null): void {
    haptics.trigger('selection');
    void answers.saveAnswer(item.id, { textValue });
  }

  return fitsChips ? (
    <ChipGroup
      subject={item.label}
      options={options}
      value={item.textValue}
      onChange={(option) => saveChoice(option === item.textValue ? null : option)}
    />
  ) : (
    <SelectField
      label="Answer"
      accessibilityLabel={`Answer: ${item.label}`}
      options={[{ value: null, label: 'No answer' }, ...options]}
      value={item.textValue}
      onChange={saveChoice}
    />
  );
}
