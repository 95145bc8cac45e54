/** The field of a number item, with its expected range. */

import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import DecimalField from '../common/DecimalField';
import type { ItemInputProps } from './itemInputProps';

export default function NumberInput({ item, answers }: ItemInputProps): ReactElement {
  const { formatRange } = useFormatters();
  const expectedRange = formatRange(item.expectedMin, item.expectedMax, item.unit);

  return (
    <DecimalField
      isLabelHidden
      label={item.label}
      placeholder="Enter a number"
      hint={expectedRange ? `Expected ${expectedRange}` : undefined}
      value={item.numberValue}
      min={item.min}
      max={item.max}
      unit={item.unit}
      onDraftChange={({ value, isValid }) =>
        answers.updateDraft(item.id, { numberValue: isValid ? value : NaN })
      }
      onCommit={() => void answers.saveDraft(item.id)}
    />
  );
}
