/** Every task that the member may see, filtered and paged on the server. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { TaskScope } from '../../api';
import EmptyState from '../../components/common/EmptyState';
import List from '../../components/common/List';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import TopTabs from '../../components/common/TopTabs';
import AllTasksFilterBar from '../../components/tasks/AllTasksFilterBar';
import NoMatchingTasks from '../../components/tasks/NoMatchingTasks';
import TaskCard from '../../components/tasks/TaskCard';
import { useServerSearchText } from '../../hooks/useServerSearchText';
import { useCurrentMember } from '../../hooks/useSession';
import { useTaskList } from '../../hooks/useTaskLists';
import type { TaskListFilters } from '../../hooks/useTaskLists';

const SCOPES: Record<TaskScope, { value: TaskScope; label: string; emptyHint: string }> = {
  assigned: { value: 'assigned', label: 'Mine', emptyHint: 'No task is assigned to you.' },
  following: {
    value: 'following',
    label: 'Following',
    emptyHint: 'Open any task and follow it to hear of its changes.',
  },
  team: { value: 'team', label: 'My team', emptyHint: 'Nobody in your team has a task.' },
  everyone: {
    value: 'everyone',
    label: 'Everyone',
    emptyHint: 'Tasks of the whole workspace appear here.',
  },
};

export default function AllTasksScreen(): ReactElement {
  const hasTeam = useCurrentMember().appRole !== 'employee';
  const [scope, setScope] = useState<TaskScope>('everyone');
  const [filters, setFilters] = useState<TaskListFilters>({ order: 'desc' });
  const [searchText, setSearchText] = useState('');
  const text = useServerSearchText(searchText) || undefined;
  const tasksQuery = useTaskList({ ...filters, scope, text });

  function clearFilters(): void {
    setFilters({ order: filters.order });
    setSearchText('');
  }

  const emptyState = [text, filters.status, filters.assigneeId, filters.assetId].some(Boolean) ? (
    <NoMatchingTasks onClearFilters={clearFilters} />
  ) : (
    <EmptyState icon="file-tray-outline" title="No tasks here" hint={SCOPES[scope].emptyHint} />
  );

  return (
    <Screen>
      <ScreenHeader title="All tasks">
        <SearchField label="Search tasks" value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <OfflineBanner />
      <TopTabs
        tabs={Object.values(SCOPES).filter(({ value }) => hasTeam || value !== 'team')}
        value={scope}
        onChange={setScope}
      />
      <AllTasksFilterBar filters={filters} onChange={setFilters} />
      <QueryBoundary query={tasksQuery}>
        {(tasks) => (
          <List
            key={scope}
            data={tasks}
            keyExtractor={(task) => task.id}
            renderItem={({ item }) => <TaskCard task={item} />}
            ListEmptyComponent={emptyState}
            paging={tasksQuery}
            onRefresh={tasksQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
