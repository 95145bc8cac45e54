/** The status of a task as a badge. */

import type { ReactElement } from 'react';

import type { TaskSummary } from '../../api';
import Badge from '../common/Badge';
import { getStatusAppearance } from './taskStatuses';

interface TaskStatusBadgeProps {
  task: Pick<TaskSummary, 'status' | 'isNotDone'>;
}

export default function TaskStatusBadge({ task }: TaskStatusBadgeProps): ReactElement {
  const { label, tone } = getStatusAppearance(task);
  return <Badge label={label} tone={tone} />;
}
