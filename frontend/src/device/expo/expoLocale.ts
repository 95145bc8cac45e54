/** Reads the regional settings with expo-localization. */
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../locale';

export function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    timeZone: calendar.timeZone ?? 'UTC',
    decimalSeparator: locale.decimalSeparator ?? '.',
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
