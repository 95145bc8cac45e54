/** A field for choosing one option in a picker sheet. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import PickerSheet from './PickerSheet';
import type { QueryState } from './QueryBoundary';
import { getUnloadedLabel } from './selectOption';
import type { SelectOption } from './selectOption';
import SelectTrigger from './SelectTrigger';
import type { SelectAppearance } from './SelectTrigger';

interface SelectFieldProps<Value> extends SelectAppearance {
  /** For an optional field, include an option whose value is null. */
  options: readonly SelectOption<Value>[];
  optionsQuery?: QueryState;
  value: Value | null;
  onChange: (value: Value) => void;
  emptyText?: string;
}

export default function SelectField<Value extends string | number | null>({
  options,
  optionsQuery,
  value,
  onChange,
  emptyText,
  ...appearance
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <SelectTrigger
        {...appearance}
        valueText={selectedLabel ?? (value ? getUnloadedLabel(optionsQuery) : undefined)}
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={appearance.label}
        options={options}
        optionsQuery={optionsQuery}
        selectedValues={[value]}
        onSelect={onChange}
        emptyText={emptyText}
      />
    </>
  );
}
