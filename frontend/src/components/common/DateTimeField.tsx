/** A field for a date, a time or both, chosen in the system picker. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { DateTimePickerProps } from '../../device/dateTimePicker';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDay } from '../../utils/formatters';
import SelectTrigger from './SelectTrigger';
import type { SelectAppearance } from './SelectTrigger';
import ThemedDateTimePicker from './ThemedDateTimePicker';

interface DateTimeFieldProps
  extends SelectAppearance, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  value: Date | null;
  onChange: (value: Date) => void;
}

export default function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...appearance
}: DateTimeFieldProps): ReactElement {
  const { formatTime, formatDateTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = { date: formatDay, time: formatTime, datetime: formatDateTime }[mode];

  return (
    <>
      <SelectTrigger
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        {...appearance}
        valueText={value ? formatValue(value) : undefined}
        isOpen={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <ThemedDateTimePicker
          title={appearance.label}
          mode={mode}
          value={value ?? minimumDate ?? new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(selectedDate) => {
            setIsOpen(false);
            onChange(selectedDate);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
