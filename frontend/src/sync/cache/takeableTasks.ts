/** Colleagues' upcoming tasks on assets, kept on the phone so that one can be taken offline. */
import { addDays } from 'date-fns/addDays';
import { startOfToday } from 'date-fns/startOfToday';

import type { TaskSummary } from '../../api';
import type { ApiClient } from '../../services/apiClient';
import { MAX_PAGE_SIZE } from '../../services/pagination';
import { listTasks } from '../../services/taskService';
import type { QueryDefinition } from './queryClient';

const PREFETCH_DAY_COUNT = 7;

export function createTakeableTasksQuery(api: ApiClient): QueryDefinition<TaskSummary[]> {
  return {
    queryKey: ['takeableTasks'],
    queryFn: async () => {
      const { items } = await listTasks(api, {
        status: 'takeable',
        dueFrom: startOfToday().toISOString(),
        dueBefore: addDays(startOfToday(), PREFETCH_DAY_COUNT).toISOString(),
        limit: MAX_PAGE_SIZE,
      });
      return items;
    },
  };
}
