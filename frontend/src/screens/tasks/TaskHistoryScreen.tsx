/** Every change to a task, newest first. */

import type { ReactElement } from 'react';

import EmptyState from '../../components/common/EmptyState';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import TaskEventRow from '../../components/history/TaskEventRow';
import { useHistoryFormatters } from '../../components/history/useHistoryFormatters';
import { useTask, useTaskEvents } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';

export default function TaskHistoryScreen({ route }: ScreenProps<'TaskHistory'>): ReactElement {
  const { data: task } = useTask(route.params.taskId);
  const eventsQuery = useTaskEvents(route.params.taskId);
  const formatters = useHistoryFormatters();

  return (
    <Screen>
      <ScreenHeader title="History" subtitle={task?.title} />
      <OfflineBanner message="You are offline. Changes appear here once they are synced." />
      <QueryBoundary query={eventsQuery} notFoundTitle="This task is no longer available">
        {(events) => (
          <List
            data={events}
            keyExtractor={(event) => String(event.version)}
            paging={eventsQuery}
            onRefresh={eventsQuery.refetch}
            renderItem={({ item: event, index }) => (
              <TaskEventRow
                event={event}
                item={task?.checklistItems.find(({ id }) => id === event.subjectId)}
                formatters={formatters}
                isLast={index === events.length - 1}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="time-outline"
                title="No history yet"
                hint="Changes appear here once they are synced."
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
