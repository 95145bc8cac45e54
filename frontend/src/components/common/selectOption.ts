/** One choice of a chip group, picker sheet or select field. */

import type { IconName } from './Icon';

export interface SelectOption<Value = string> {
  value: Value;
  label: string;
  /** A second line in a picker sheet, also matched by its search. */
  description?: string | null;
  icon?: IconName;
}
