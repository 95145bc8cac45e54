/** The home tab: the member's tasks for today and this week, recurring and delegated. */

import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';

import ScanButton from '../../components/assets/ScanButton';
import FloatingButton from '../../components/common/FloatingButton';
import IconButton from '../../components/common/IconButton';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatStrip from '../../components/common/StatStrip';
import TopTabs from '../../components/common/TopTabs';
import ReviewBanner from '../../components/review/ReviewBanner';
import IdleSeriesList from '../../components/series/IdleSeriesList';
import SyncBanner from '../../components/sync/SyncBanner';
import NoMatchingTasks from '../../components/tasks/NoMatchingTasks';
import TaskFilterBar from '../../components/tasks/TaskFilterBar';
import TasksEmptyState from '../../components/tasks/TasksEmptyState';
import TaskTabList from '../../components/tasks/TaskTabList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAssetLookup } from '../../hooks/useAssets';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentMember } from '../../hooks/useSession';
import { useWorkingSet } from '../../hooks/useTaskLists';
import { countTasks, deriveTaskLists, filterTasks, groupTasksByDay } from '../../utils/taskLists';
import type { TaskFilters, TaskTab } from '../../utils/taskLists';

const TASK_TABS: { value: TaskTab; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'This week' },
  { value: 'recurring', label: 'Recurring' },
  { value: 'delegated', label: 'Delegated by me' },
];

const NO_FILTERS: TaskFilters = { status: null, assetId: null };

export default function TasksScreen(): ReactElement {
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  const now = useCurrentTime();
  const findAsset = useAssetLookup();
  const workingSetQuery = useWorkingSet();
  const [tab, setTab] = useState<TaskTab>('today');
  const [filters, setFilters] = useState(NO_FILTERS);

  const workingSet = workingSetQuery.data;
  const lists = useMemo(
    () => deriveTaskLists(workingSet ?? [], member.id, now, findAsset),
    [workingSet, member.id, now, findAsset],
  );
  const visibleTasks = filterTasks(lists[tab], filters);
  const counts = workingSet && countTasks(lists[tab]);
  // The Recurring tab also lists series, so its footer decides whether the empty state shows.
  const isRecurringTabEmpty = tab === 'recurring' && lists.recurring.length === 0;
  const emptyState =
    lists[tab].length > 0 ? (
      <NoMatchingTasks onClearFilters={() => setFilters(NO_FILTERS)} />
    ) : (
      <TasksEmptyState variant={workingSet?.length ? tab : 'all'} />
    );

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title="Tasks"
        subtitle={format(now, 'EEEE d MMMM')}
        actions={
          <>
            <IconButton
              variant="header"
              icon="search"
              label="Search"
              onPress={() => navigation.navigate('Search')}
            />
            <ScanButton />
          </>
        }
      >
        <StatStrip
          stats={[
            { label: 'To do', value: counts?.toDoCount ?? '–' },
            { label: 'Overdue', value: counts?.overdueCount ?? '–' },
            { label: 'Finished', value: counts?.finishedCount ?? '–' },
          ]}
        />
      </ScreenHeader>
      <SyncBanner />
      {member.appRole !== 'employee' && <ReviewBanner />}
      <TopTabs tabs={TASK_TABS} value={tab} onChange={setTab} />
      <QueryBoundary query={workingSetQuery}>
        {() => (
          <TaskTabList
            key={tab}
            rows={tab === 'week' ? groupTasksByDay(visibleTasks, now) : visibleTasks}
            now={now}
            filterBar={
              lists[tab].length > 0 ? (
                <TaskFilterBar tasks={lists[tab]} filters={filters} onChange={setFilters} />
              ) : null
            }
            emptyState={isRecurringTabEmpty ? null : emptyState}
            footer={
              tab === 'recurring' ? (
                <IdleSeriesList emptyState={isRecurringTabEmpty ? emptyState : null} />
              ) : null
            }
          />
        )}
      </QueryBoundary>
      <FloatingButton label="New task" onPress={() => navigation.navigate('TaskEditor')} />
    </Screen>
  );
}
