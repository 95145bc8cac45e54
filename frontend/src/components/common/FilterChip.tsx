/** A chip that opens a picker sheet and shows the chosen option. A null `value` filters nothing. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import Chip from './Chip';
import PickerSheet from './PickerSheet';
import type { QueryState } from './QueryBoundary';
import type { SelectOption } from './selectOption';

interface FilterChipProps<Value> {
  label: string;
  /** The option that clears the filter, such as "Any status". */
  clearLabel: string;
  options: readonly SelectOption<Value>[];
  optionsQuery?: QueryState;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export default function FilterChip<Value extends string>({
  label,
  clearLabel,
  options,
  optionsQuery,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? clearLabel}`}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: null, label: clearLabel }, ...options]}
        optionsQuery={optionsQuery}
        selectedValues={[value]}
        onSelect={onChange}
      />
    </>
  );
}
