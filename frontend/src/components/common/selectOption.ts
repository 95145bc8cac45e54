/** One choice of a chip group, picker sheet or select field. */

import type { IconName } from './Icon';

export interface SelectOption<Value = string> {
  value: Value;
  label: string;
  /** A second line in a picker sheet, also matched by its search. */
  description?: string | null;
  icon?: IconName;
}

/** The first option of an optional field. */
export const NONE_OPTION: SelectOption<null> = { value: null, label: 'None' };
