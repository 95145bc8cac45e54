/** The regional settings of this device. */

export interface DeviceLocale {
  /** BCP 47, for example `de-DE`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, for example `DE`. */
  regionCode: string | null;
  /** IANA, for example `Europe/Berlin`. */
  timeZone: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}
