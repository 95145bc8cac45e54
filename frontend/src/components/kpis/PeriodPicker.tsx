/** Chooses the date whose periods are shown. Without a date, each KPI shows its latest value. */

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { KpiSummary } from '../../api';
import { formatDay, formatIsoDate } from '../../utils/formatters';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';
import PickerSheet from '../common/PickerSheet';
import Row from '../common/Row';
import type { SelectOption } from '../common/selectOption';
import ThemedDateTimePicker from '../common/ThemedDateTimePicker';

interface PeriodPickerProps {
  date: string | undefined;
  onChange: (date: string | undefined) => void;
  /** The date in the workspace's time zone. Defaults to the phone's. */
  today?: string;
  /** The arrows step by the shortest period among these. */
  kpis?: KpiSummary[];
}

const DAY_STEP = { period: 'daily', name: 'day', add: addDays };
const STEPS = [
  DAY_STEP,
  { period: 'weekly', name: 'week', add: addWeeks },
  { period: 'monthly', name: 'month', add: addMonths },
];

function createOptions(today: Date): SelectOption[] {
  return [
    { value: 'latest', label: 'Latest', description: 'The most recent value of each KPI' },
    { value: formatIsoDate(today), label: 'Today' },
    { value: formatIsoDate(addDays(today, -1)), label: 'Yesterday' },
    { value: formatIsoDate(addWeeks(today, -1)), label: 'A week ago' },
    { value: formatIsoDate(addMonths(today, -1)), label: 'A month ago' },
    { value: 'other', label: 'Another date' },
  ];
}

export default function PeriodPicker({
  date,
  onChange,
  today = formatIsoDate(new Date()),
  kpis = [],
}: PeriodPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const step = STEPS.find(({ period }) => kpis.some((kpi) => kpi.period === period)) ?? DAY_STEP;
  const selectedDate = parseISO(date ?? today);
  const maximumDate = parseISO(today);

  function selectDate(newDate: Date): void {
    setIsCalendarOpen(false);
    onChange(formatIsoDate(min([newDate, maximumDate])));
  }

  function handleOptionSelect(value: string): void {
    if (value === 'other') setIsCalendarOpen(true);
    else onChange(value === 'latest' ? undefined : value);
  }

  return (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        label={`Previous ${step.name}`}
        onPress={() => selectDate(step.add(selectedDate, -1))}
      />
      <Chip
        icon="calendar-outline"
        label={date ? formatDay(date) : 'Latest'}
        accessibilityLabel={`Period: ${date ? formatDay(date) : 'Latest'}`}
        isSelected={date !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${step.name}`}
        isDisabled={date === undefined || date >= today}
        onPress={() => selectDate(step.add(selectedDate, 1))}
      />
      <PickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Period"
        options={createOptions(maximumDate)}
        selectedValues={[date ?? 'latest']}
        onSelect={handleOptionSelect}
      />
      {isCalendarOpen && (
        <ThemedDateTimePicker
          title="Period"
          mode="date"
          value={selectedDate}
          maximumDate={maximumDate}
          onConfirm={selectDate}
          onCancel={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}
