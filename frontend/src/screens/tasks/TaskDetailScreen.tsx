/** One task: its sections around the checklist, and the actions that its status allows. */

import type { ReactElement } from 'react';

import EmptyState from '../../components/common/EmptyState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import SectionsAboveChecklist from '../../components/taskDetail/SectionsAboveChecklist';
import SectionsBelowChecklist from '../../components/taskDetail/SectionsBelowChecklist';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';

export default function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const taskQuery = useTask(route.params.taskId);
  return (
    <Screen>
      <ScreenHeader title={taskQuery.data?.title ?? 'Task'} />
      <QueryBoundary query={taskQuery}>
        {(task) =>
          task ? (
            <ScrollContent>
              <SectionsAboveChecklist task={task} />
              <SectionsBelowChecklist task={task} />
            </ScrollContent>
          ) : (
            <EmptyState
              icon="trash-outline"
              title="This task was deleted"
              hint="Or it is now private, and you no longer have access to it."
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
