/** The countries of the phone number's picker, with their calling codes. */
import { getCountryDataList } from 'countries-list';

import type { SelectOption } from '../common/selectOption';

export const DEFAULT_REGION = 'US';

/** The data appends an area code where countries share +1, +47 or +599, and lists old codes first. */
function formatCallingCode(prefixes: number[]): string {
  return `+${String(prefixes.at(-1)).replace(/^(1|47|599)\d+$/, '$1')}`;
}

/** `firstRegion`, then the other countries by name. */
export function listCountryOptions(firstRegion: string): SelectOption[] {
  const getSortKey = ({ value, label }: SelectOption): string =>
    value === firstRegion ? '' : label;
  return getCountryDataList()
    .map(({ iso2, name, phone }) => ({
      value: iso2,
      label: `${name} (${formatCallingCode(phone)})`,
    }))
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}
