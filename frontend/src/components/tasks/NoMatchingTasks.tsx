/** The empty state of a task list whose filters exclude every task. */

import type { ReactElement } from 'react';

import EmptyState from '../common/EmptyState';

interface NoMatchingTasksProps {
  onClearFilters: () => void;
}

export default function NoMatchingTasks({ onClearFilters }: NoMatchingTasksProps): ReactElement {
  return (
    <EmptyState
      icon="funnel-outline"
      title="No matching tasks"
      hint="Try fewer filters."
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  );
}
