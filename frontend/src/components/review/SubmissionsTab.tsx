/** The Submissions tab of Review: direct reports by default, or everyone the member may review. */

import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { ReviewScope, ReviewTask } from '../../api';
import { useMembers } from '../../hooks/useMembers';
import { useCurrentMember } from '../../hooks/useSession';
import Chip from '../common/Chip';
import ChipBar from '../common/ChipBar';
import EmptyState from '../common/EmptyState';
import QueryBoundary from '../common/QueryBoundary';
import SubmissionList from './SubmissionList';

interface SubmissionsTabProps {
  tasks: ReviewTask[];
  query: UseInfiniteQueryResult;
  scope: ReviewScope;
  onScopeChange: (scope: ReviewScope) => void;
}

export default function SubmissionsTab({
  tasks,
  query,
  scope,
  onScopeChange,
}: SubmissionsTabProps): ReactElement {
  const isDirect = scope === 'direct';
  const isManager = useCurrentMember().appRole === 'manager';
  const hasNoTeam = useMembers().data?.every((member) => !member.isInMyTeam);

  const emptyState =
    isManager && hasNoTeam ? (
      <EmptyState
        icon="people-outline"
        title="Nobody reports to you yet"
        hint="Ask an Admin to add your team. Their submitted tasks will appear here."
      />
    ) : (
      <EmptyState
        icon="checkmark-done-circle-outline"
        title="Nothing to review"
        hint={
          isDirect
            ? 'Your direct reports have nothing waiting.'
            : 'Submitted tasks appear here, oldest first.'
        }
        action={
          isDirect ? { label: 'Show everyone', onPress: () => onScopeChange('all') } : undefined
        }
      />
    );

  return (
    <>
      <ChipBar>
        <Chip
          label="Direct reports"
          isSelected={isDirect}
          onPress={() => onScopeChange('direct')}
        />
        <Chip label="Everyone" isSelected={!isDirect} onPress={() => onScopeChange('all')} />
      </ChipBar>
      <QueryBoundary query={query}>
        {() => <SubmissionList key={scope} tasks={tasks} query={query} emptyState={emptyState} />}
      </QueryBoundary>
    </>
  );
}
