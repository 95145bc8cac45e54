/** The phone's regional settings, and the formatters that depend on them. */

import { useMemo } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { DeviceLocale } from '../device/locale';
import { formatClockTime, formatDay } from '../utils/formatters';
import type { DateInput } from '../utils/formatters';

interface Formatters {
  /** "17:00" */
  formatTime: (input: DateInput) => string;
  /** "Today, 17:00" */
  formatDateTime: (input: DateInput) => string;
  /** "1,250.5 kg" */
  formatNumber: (value: number, unit?: string | null) => string;
}

export function useLocale(): DeviceLocale {
  const { getLocale } = useDevice();
  return useMemo(() => getLocale(), [getLocale]);
}

export function useFormatters(): Formatters {
  const { languageTag, uses24HourClock } = useLocale();
  return useMemo<Formatters>(
    () => ({
      formatTime: (input) => formatClockTime(input, uses24HourClock),
      formatDateTime: (input) => `${formatDay(input)}, ${formatClockTime(input, uses24HourClock)}`,
      formatNumber: (value, unit) => {
        const text = value.toLocaleString(languageTag, { maximumFractionDigits: 6 });
        return unit ? `${text} ${unit}` : text;
      },
    }),
    [languageTag, uses24HourClock],
  );
}
