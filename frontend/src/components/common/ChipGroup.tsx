/** A single choice among a few options, all visible as chips. */

import type { ReactElement } from 'react';

import Chip from './Chip';
import FieldFrame from './FieldFrame';
import type { FieldMessages } from './FieldFrame';
import Row from './Row';
import type { SelectOption } from './selectOption';

interface ChipGroupProps<Value> extends FieldMessages {
  label?: string;
  /** What the choice is about, as part of each accessibility label. For groups that repeat. */
  subject?: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export default function ChipGroup<Value extends string | number>({
  subject,
  options,
  value,
  onChange,
  isDisabled,
  ...frameProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Row wrap rowGap="none" accessibilityRole="radiogroup">
        {options.map((option) => (
          <Chip
            key={option.value}
            accessibilityRole="radio"
            label={option.label}
            accessibilityLabel={subject ? `${option.label}: ${subject}` : option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
