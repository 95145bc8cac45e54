/** The countries of the phone number's picker, with their calling codes. */
import { getCountryDataList } from 'countries-list';

import type { SelectOption } from '../common/selectOption';

export const DEFAULT_REGION = 'US';

/** The data appends an area code where countries share +1, +47 or +599, and lists old codes first. */
function formatCallingCode(prefixes: number[]): string {
  return `+${String(prefixes.at(-1)).replace(/^(1|47|599)\d+$/, '$1')}`;
}

export const COUNTRY_OPTIONS: SelectOption[] = getCountryDataList()
  .map(({ iso2, name, phone }) => ({ value: iso2, label: `${name} (${formatCallingCode(phone)})` }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));
