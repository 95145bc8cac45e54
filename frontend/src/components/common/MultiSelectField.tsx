/** A field for choosing several options in a picker sheet. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import { toggleItem } from '../../utils/arrays';
import PickerSheet from './PickerSheet';
import type { QueryState } from './QueryBoundary';
import { getUnloadedLabel } from './selectOption';
import type { SelectOption } from './selectOption';
import SelectTrigger from './SelectTrigger';
import type { SelectAppearance } from './SelectTrigger';

interface MultiSelectFieldProps<Value> extends SelectAppearance {
  options: readonly SelectOption<Value>[];
  optionsQuery?: QueryState;
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  emptyText?: string;
}

const MAX_LISTED_LABELS = 3;

function summarizeLabels(labels: string[]): string | undefined {
  if (labels.length === 0) return undefined;
  const listedText = labels.slice(0, MAX_LISTED_LABELS).join(', ');
  const remainingCount = labels.length - MAX_LISTED_LABELS;
  return remainingCount > 0 ? `${listedText} and ${remainingCount} more` : listedText;
}

export default function MultiSelectField<Value extends string | number>({
  options,
  optionsQuery,
  value,
  onChange,
  emptyText,
  ...appearance
}: MultiSelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = new Set(value);
  const selectedLabels = options
    .filter((option) => selectedValues.has(option.value))
    .map((option) => option.label);

  return (
    <>
      <SelectTrigger
        {...appearance}
        valueText={
          summarizeLabels(selectedLabels) ??
          (value.length > 0 ? getUnloadedLabel(optionsQuery) : undefined)
        }
        isOpen={isOpen}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isMultiple
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={appearance.label}
        options={options}
        optionsQuery={optionsQuery}
        selectedValues={value}
        onSelect={(pressedValue) => onChange(toggleItem(value, pressedValue))}
        onSelectAll={(matchingValues) => onChange([...new Set([...value, ...matchingValues])])}
        onClear={() => onChange([])}
        emptyText={emptyText}
      />
    </>
  );
}
