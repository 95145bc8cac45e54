/** The phone's regional settings, and the formatters that depend on them. */

import { useMemo } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { DeviceLocale } from '../device/locale';
import {
  formatClockTime,
  formatDay,
  type DateInput,
  type NumberFormatter,
} from '../utils/formatters';

interface Formatters {
  /** "17:00" */
  formatTime: (input: DateInput) => string;
  /** "Today, 17:00" */
  formatDateTime: (input: DateInput) => string;
  /** "1,250.5 kg" */
  formatNumber: NumberFormatter;
  /** "0 to 5 °C", "up to 5 °C", "0 °C or more", or null without a bound. */
  formatRange: (min: number | null, max: number | null, unit?: string | null) => string | null;
}

export function useLocale(): DeviceLocale {
  const { getLocale } = useDevice();
  return useMemo(() => getLocale(), [getLocale]);
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Cached, because Hermes builds a platform formatter on every call of `toLocaleString`. */
function getNumberFormat(languageTag: string): Intl.NumberFormat {
  const numberFormat =
    numberFormats.get(languageTag) ??
    new Intl.NumberFormat(languageTag, { maximumFractionDigits: 6 });
  numberFormats.set(languageTag, numberFormat);
  return numberFormat;
}

function createFormatters({ languageTag, uses24HourClock }: DeviceLocale): Formatters {
  const formatNumber: NumberFormatter = (value, unit) => {
    const text = getNumberFormat(languageTag).format(value);
    if (unit === '%') return `${text}%`;
    return unit ? `${text} ${unit}` : text;
  };

  return {
    formatTime: (input) => formatClockTime(input, uses24HourClock),
    formatDateTime: (input) => `${formatDay(input)}, ${formatClockTime(input, uses24HourClock)}`,
    formatNumber,
    formatRange: (min, max, unit) => {
      if (min === null) return max === null ? null : `up to ${formatNumber(max, unit)}`;
      if (max === null) return `${formatNumber(min, unit)} or more`;
      return `${formatNumber(min)} to ${formatNumber(max, unit)}`;
    },
  };
}

export function useFormatters(): Formatters {
  const locale = useLocale();
  return useMemo(() => createFormatters(locale), [locale]);
}
