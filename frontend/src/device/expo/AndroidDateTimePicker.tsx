/** Android's date and time dialogs. It has no combined one, so `datetime` shows one after the other. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../dateTimePicker';

type DialogOptions = Parameters<typeof DateTimePickerAndroid.open>[0];

function showDialog(options: DialogOptions): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

async function pickDateTime({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): Promise<Date | null> {
  if (mode === 'time') return showDialog({ mode, value });
  const date = await showDialog({ mode: 'date', value, minimumDate, maximumDate });
  return date && mode === 'datetime' ? showDialog({ mode: 'time', value: date }) : date;
}

export default function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const openPicker = useEffectEvent(() => pickDateTime(props));
  const handleResult = useEffectEvent((date: Date | null) =>
    date ? props.onConfirm(date) : props.onCancel(),
  );

  useEffect(() => {
    void openPicker().then((date) => handleResult(date));
  }, []);

  return null;
}
