/** Decides which time zone names a workspace may use. */

/** Offsets and abbreviations are refused, because PostgreSQL and Intl read them differently. */
export function isTimeZoneName(timeZone: string): boolean {
  if (!/^(UTC|GMT|\w+\/.+)$/.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
