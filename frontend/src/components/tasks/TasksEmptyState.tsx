/** Explains an empty tab of the Tasks screen. Managers and Admins are offered a new task. */

import type { ComponentProps, ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentMember } from '../../hooks/useSession';
import { useSetupProgress } from '../../hooks/useSetup';
import type { TaskTab } from '../../utils/taskLists';
import EmptyState from '../common/EmptyState';

interface TasksEmptyStateProps {
  /** `all` when the member has no task in any tab. */
  variant: TaskTab | 'all';
}

const EMPTY_STATES: Record<TaskTab | 'all', ComponentProps<typeof EmptyState>> = {
  all: {
    icon: 'checkbox-outline',
    title: 'No tasks yet',
    hint: 'Tasks that you create or are given appear here.',
  },
  today: {
    icon: 'sunny-outline',
    title: 'Nothing due today',
    hint: 'See This week for what comes next.',
  },
  week: {
    icon: 'calendar-outline',
    title: 'Nothing due this week',
    hint: 'New tasks for you appear here.',
  },
  recurring: {
    icon: 'repeat',
    title: 'No recurring tasks',
    hint: 'Daily, weekly and monthly tasks appear here, with your KPI reports.',
  },
  delegated: {
    icon: 'people-outline',
    title: 'Nothing delegated',
    hint: 'Tasks that you hand over or create for someone else appear here.',
  },
};

export default function TasksEmptyState({ variant }: TasksEmptyStateProps): ReactElement {
  const navigation = useAppNavigation();
  const { appRole } = useCurrentMember();
  const { data: progress } = useSetupProgress();
  const isSettingUp = appRole === 'admin' && progress?.hasApprovedTask === false;
  const setupAction = {
    label: 'Set up your workspace',
    onPress: (): void => navigation.navigate('Admin'),
  };
  const createAction = {
    label: 'Create task',
    onPress: (): void => navigation.navigate('TaskEditor'),
  };
  if (isSettingUp) {
    return (
      <EmptyState {...EMPTY_STATES[variant]} action={setupAction} secondaryAction={createAction} />
    );
  }
  return (
    <EmptyState
      {...EMPTY_STATES[variant]}
      action={appRole === 'employee' ? undefined : createAction}
    />
  );
}
