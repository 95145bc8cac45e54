/** The submissions that wait for a decision, and the selection among them. */

import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ReviewTask } from '../../api';
import { toggleItem } from '../../utils/arrays';
import List from '../common/List';
import BulkApprovalBar from './BulkApprovalBar';
import ReviewTaskCard from './ReviewTaskCard';

interface SubmissionListProps {
  tasks: ReviewTask[];
  query: UseInfiniteQueryResult;
  emptyState: ReactElement;
}

/** Includes `submittedAt`, so that a resubmission never inherits the selection. */
function getSubmissionKey({ id, submittedAt }: ReviewTask): string {
  return [id, submittedAt].join();
}

export default function SubmissionList({
  tasks,
  query,
  emptyState,
}: SubmissionListProps): ReactElement {
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const isSelected = (task: ReviewTask): boolean => selectedKeys.includes(getSubmissionKey(task));

  return (
    <>
      <List
        data={tasks}
        keyExtractor={getSubmissionKey}
        paging={query}
        onRefresh={query.refetch}
        renderItem={({ item: task }) => (
          <ReviewTaskCard
            task={task}
            isSelected={isSelected(task)}
            onToggle={() => setSelectedKeys((keys) => toggleItem(keys, getSubmissionKey(task)))}
          />
        )}
        ListEmptyComponent={query.hasNextPage ? null : emptyState}
      />
      <BulkApprovalBar
        tasks={tasks}
        selectedTasks={tasks.filter(isSelected)}
        onSelect={(selectedTasks) => setSelectedKeys(selectedTasks.map(getSubmissionKey))}
      />
    </>
  );
}
