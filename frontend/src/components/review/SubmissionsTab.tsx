/** The Submissions tab of Review: direct reports by default, or everyone the member may review. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { ReviewScope } from '../../api';
import { useReviewTasks } from '../../hooks/useReview';
import Chip from '../common/Chip';
import ChipBar from '../common/ChipBar';
import EmptyState from '../common/EmptyState';
import QueryBoundary from '../common/QueryBoundary';
import SubmissionList from './SubmissionList';

export default function SubmissionsTab(): ReactElement {
  const [scope, setScope] = useState<ReviewScope>('direct');
  const tasksQuery = useReviewTasks(scope);
  const isDirect = scope === 'direct';

  const emptyState = (
    <EmptyState
      icon="checkmark-done-circle-outline"
      title="Nothing to review"
      hint={
        isDirect
          ? 'Your direct reports have nothing waiting.'
          : 'Submitted tasks appear here, oldest first.'
      }
      action={isDirect ? { label: 'Show everyone', onPress: () => setScope('all') } : undefined}
    />
  );

  return (
    <>
      <ChipBar>
        <Chip label="Direct reports" isSelected={isDirect} onPress={() => setScope('direct')} />
        <Chip label="Everyone" isSelected={!isDirect} onPress={() => setScope('all')} />
      </ChipBar>
      <QueryBoundary query={tasksQuery}>
        {(tasks) => (
          <SubmissionList
            key={scope}
            fetchedTasks={tasks}
            query={tasksQuery}
            emptyState={emptyState}
          />
        )}
      </QueryBoundary>
    </>
  );
}
