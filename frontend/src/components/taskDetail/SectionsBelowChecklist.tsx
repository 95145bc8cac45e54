/** A task's results and discussion. A section with nothing to show renders null. */

import type { ReactElement } from 'react';

import type { Task } from '../../api';
import CollaborationActions from '../collaboration/CollaborationActions';
import FollowersSection from '../collaboration/FollowersSection';
import QueriesSection from '../collaboration/QueriesSection';
import CommentsSection from '../comments/CommentsSection';
import Column from '../common/Column';
import KpiValueSection from '../kpis/KpiValueSection';
import SeriesSection from '../series/SeriesSection';
import TaskCapturesSection from '../sops/TaskCapturesSection';
import SubmissionSection from './SubmissionSection';

interface SectionsBelowChecklistProps {
  task: Task;
}

export default function SectionsBelowChecklist({
  task,
}: SectionsBelowChecklistProps): ReactElement {
  return (
    <Column>
      <TaskCapturesSection task={task} />
      <SubmissionSection task={task} />
      {task.kpiId && task.status === 'approved' && <KpiValueSection task={task} />}
      {task.seriesId && <SeriesSection task={task} seriesId={task.seriesId} />}
      <CollaborationActions task={task} />
      <QueriesSection task={task} />
      <FollowersSection task={task} />
      <CommentsSection task={task} />
    </Column>
  );
}
