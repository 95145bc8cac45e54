/** The SOP that the assignee follows for a task. */

import type { ReactElement } from 'react';

import { useSops } from '../../hooks/useSops';
import { formatCount } from '../../utils/formatters';
import { NONE_OPTION } from '../common/selectOption';
import { BoundSelectField } from '../forms/boundFields';

export default function TaskSopField(): ReactElement {
  const sopsQuery = useSops();
  const options = (sopsQuery.data ?? []).map(({ id, title, stepCount }) => ({
    value: id,
    label: title,
    description: formatCount(stepCount, 'step'),
  }));

  // The placeholder shows only while the task's SOP is not among the options.
  return (
    <BoundSelectField
      label="SOP"
      icon="footsteps-outline"
      placeholder="Deleted SOP"
      options={[NONE_OPTION, ...options]}
      optionsQuery={sopsQuery}
    />
  );
}
