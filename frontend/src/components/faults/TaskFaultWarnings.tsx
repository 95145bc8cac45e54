/** The open faults that concern a task. A task that can have none sends no request. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import OpenFaults from './OpenFaults';

interface TaskFaultWarningsProps {
  task: Task;
}

export default function TaskFaultWarnings({ task }: TaskFaultWarningsProps): ReactElement | null {
  if (task.assetId === null && task.flaggedItemCount === 0) return null;
  return <OpenFaults assetId={task.assetId} task={task} />;
}
