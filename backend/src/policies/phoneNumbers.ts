/** Converts every spelling of a phone number to one E.164 string, and formats it for display. */
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { createFieldError } from '../errors.js';

export function normalizePhone(field: string, text: string, region?: string): string {
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  // A number copied from a contacts app is wrapped in invisible direction marks.
  const visibleText = text.replace(/\p{Cf}/gu, '').replace(/\s/g, ' ');
  const phoneNumber = parsePhoneNumberFromString(visibleText, defaultCountry);
  // `isValid` would refuse ranges that were allocated after the library's release.
  if (!phoneNumber?.isPossible() || phoneNumber.ext || /\p{Letter}/u.test(text)) {
    throw createFieldError(
      'INVALID_PHONE',
      field,
      `${field} is not a possible phone number in E.164 format or in region ${region ?? '(none)'}`,
    );
  }
  return phoneNumber.number;
}

/** Groups the digits of an E.164 number, as in +1 202 555 0101. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
