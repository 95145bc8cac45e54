/** One choice of a chip group, picker sheet or select field. */

import type { IconName } from './Icon';
import type { QueryState } from './QueryBoundary';

export interface SelectOption<Value = string> {
  value: Value;
  label: string;
  /** A second line in a picker sheet, also matched by its search. */
  description?: string | null;
  icon?: IconName;
}

/** The first option of an optional field. */
export const NONE_OPTION: SelectOption<null> = { value: null, label: 'None' };

/** Stands for a selected value until `optionsQuery` has loaded its label. */
export function getUnloadedLabel(optionsQuery: QueryState | undefined): string | undefined {
  return optionsQuery && optionsQuery.data === undefined ? 'Name not loaded yet' : undefined;
}
