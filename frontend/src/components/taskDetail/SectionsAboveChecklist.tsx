/** What a member needs to know before doing a task. A section with nothing to show renders null. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import TaskAssetLink from '../assets/TaskAssetLink';
import Column from '../common/Column';
import FaultReportsSection from '../faults/FaultReportsSection';
import TaskFaultWarnings from '../faults/TaskFaultWarnings';
import TaskSopLink from '../sops/TaskSopLink';
import ReviewNotice from './ReviewNotice';
import TaskFieldsCard from './TaskFieldsCard';

interface SectionsAboveChecklistProps {
  task: Task;
}

export default function SectionsAboveChecklist({
  task,
}: SectionsAboveChecklistProps): ReactElement {
  return (
    <Column>
      <TaskFaultWarnings task={task} />
      <ReviewNotice task={task} />
      <TaskFieldsCard task={task} />
      <TaskAssetLink assetId={task.assetId} />
      <TaskSopLink task={task} />
      <FaultReportsSection task={task} />
    </Column>
  );
}
