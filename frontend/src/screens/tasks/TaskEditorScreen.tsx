/** Creates a task, or edits the one named by the route. */

import type { ReactElement } from 'react';

import NotFoundState from '../../components/common/NotFoundState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import TaskForm from '../../components/taskEditor/TaskForm';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';

function ExistingTaskForm({ taskId }: { taskId: string }): ReactElement {
  const taskQuery = useTask(taskId);
  return (
    <QueryBoundary query={taskQuery} skeleton={<Skeleton shape="field" />}>
      {(task) =>
        task ? <TaskForm task={task} /> : <NotFoundState title="This task is no longer available" />
      }
    </QueryBoundary>
  );
}

export default function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { taskId, assetId, recurrence } = route.params ?? {};
  return (
    <Screen>
      <ScreenHeader title={taskId ? 'Edit task' : 'New task'} />
      {taskId ? (
        <ExistingTaskForm taskId={taskId} />
      ) : (
        <TaskForm assetId={assetId} recurrence={recurrence} />
      )}
    </Screen>
  );
}
