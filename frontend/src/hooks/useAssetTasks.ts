/** The unfinished tasks of an asset, with or without a connection. */
import { useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { TaskSummary } from '../api';
import { createTakeableTasksQuery } from '../sync/cache/takeableTasks';
import { indexById } from '../utils/indexById';
import { compareDueTimes } from '../utils/taskLists';
import { useApi } from './useApi';
import { useTaskList, useTaskOverlay, useWorkingSet } from './useTaskLists';

interface AssetTasks {
  tasks: TaskSummary[];
  tasksQuery: UseInfiniteQueryResult<TaskSummary[]>;
}

export function useAssetTasks(assetId: string): AssetTasks {
  const tasksQuery = useTaskList({ assetId, status: 'unfinished' });
  const { data: ownTasks = [] } = useWorkingSet();
  const takeableQuery = useQuery({ ...createTakeableTasksQuery(useApi()), staleTime: Infinity });
  const takeableTasks = useTaskOverlay(takeableQuery.data) ?? [];
  if (tasksQuery.isSuccess) return { tasks: tasksQuery.data, tasksQuery };

  // Until the server responds, the prefetched tasks are added to the list of the last visit.
  const cachedTasks = [...(tasksQuery.data ?? []), ...takeableTasks, ...ownTasks];
  const tasks = [...indexById(cachedTasks).values()]
    .filter((task) => task.assetId === assetId && task.status !== 'approved')
    .sort(compareDueTimes);
  return { tasks, tasksQuery };
}
