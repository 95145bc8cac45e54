/** One task: where it is read, done, discussed and reviewed. */

import type { ReactElement } from 'react';

import NotFoundState from '../../components/common/NotFoundState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SyncBanner from '../../components/sync/SyncBanner';
import TaskDetailContent from '../../components/taskDetail/TaskDetailContent';
import TaskMenu from '../../components/taskDetail/TaskMenu';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';

export default function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { taskId } = route.params;
  const taskQuery = useTask(taskId);

  return (
    <Screen>
      <ScreenHeader
        title={taskQuery.data?.title ?? 'Task'}
        actions={taskQuery.data && <TaskMenu task={taskQuery.data} />}
      />
      <SyncBanner taskId={taskId} />
      <QueryBoundary query={taskQuery}>
        {(task) =>
          task ? (
            <TaskDetailContent task={task} onRefresh={taskQuery.refetch} />
          ) : (
            <NotFoundState title="This task is no longer available" />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
