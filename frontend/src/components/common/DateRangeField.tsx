/** A range of up to a year that ends no later than today: a preset, or two dates. */

import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { listRangePresets, moveRangeEnd } from '../../utils/dateRanges';
import type { DateRange } from '../../utils/dateRanges';
import Chip from './Chip';
import Column from './Column';
import DateTimeField from './DateTimeField';
import Row from './Row';

interface DateRangeFieldProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

const RANGE_ENDS = [
  { end: 'from', label: 'From' },
  { end: 'to', label: 'To' },
] as const;

export default function DateRangeField({ value, onChange }: DateRangeFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Row wrap>
        {listRangePresets().map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isSelected={range.from === value.from && range.to === value.to}
            onPress={() => onChange(range)}
          />
        ))}
      </Row>
      <Row gap="md" align="flex-start">
        {RANGE_ENDS.map(({ end, label }) => (
          <Column key={end} flex={1}>
            <DateTimeField
              mode="date"
              // A date with its year fits half of a small screen only without the icon.
              icon={undefined}
              label={label}
              value={parseISO(value[end])}
              maximumDate={new Date()}
              onChange={(date) => onChange(moveRangeEnd(value, end, date))}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
