/** The steps from an empty workspace to its first approved task. Hidden once none is required. */
import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SetupProgress } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetupProgress } from '../../hooks/useSetup';
import type { MenuRouteName, RootStackParamList } from '../../navigation/types';
import { isConnectionError } from '../../services/ApiError';
import ErrorBanner from '../common/ErrorBanner';
import type { IconName } from '../common/Icon';
import ProgressBar from '../common/ProgressBar';
import Section from '../common/Section';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';

interface SetupStep {
  field: keyof SetupProgress;
  title: string;
  hint: string;
  isOptional?: true;
  icon: IconName;
  route: MenuRouteName;
  params?: RootStackParamList['TaskEditor'];
}

const SETUP_STEPS: SetupStep[] = [
  {
    field: 'hasJobRole',
    title: 'Set up job roles',
    hint: 'Start from a ready-made pack',
    icon: 'albums-outline',
    route: 'StarterPacks',
  },
  {
    field: 'hasAsset',
    title: 'Add your assets',
    hint: 'Optional: vehicles, machines or places',
    isOptional: true,
    icon: 'cube-outline',
    route: 'Assets',
  },
  {
    field: 'hasInvite',
    title: 'Invite your team',
    hint: 'One by one, or from a staff list',
    icon: 'person-add-outline',
    route: 'Invites',
  },
  {
    field: 'hasSeries',
    title: 'Schedule a check',
    hint: 'Create a task that repeats',
    icon: 'repeat',
    route: 'TaskEditor',
    params: { recurrence: 'daily' },
  },
  {
    field: 'hasApprovedTask',
    title: 'Approve the first task',
    hint: 'Submitted work waits in Review',
    icon: 'ribbon-outline',
    route: 'Review',
  },
];

export default function GettingStarted(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: progress, error, refetch } = useSetupProgress();
  if (!progress) {
    return isConnectionError(error) ? null : (
      <ErrorBanner
        title="Could not load Getting started"
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }
  if (SETUP_STEPS.every(({ field, isOptional }) => progress[field] || isOptional)) return null;

  const doneCount = SETUP_STEPS.filter(({ field }) => progress[field]).length;
  const progressText = `${doneCount} of ${SETUP_STEPS.length} done`;
  return (
    <Section title="Getting started" detail={progressText}>
      <ProgressBar
        isLabelHidden
        label="Set-up progress"
        valueLabel={progressText}
        tone="success"
        fraction={doneCount / SETUP_STEPS.length}
      />
      <SettingsGroup>
        {SETUP_STEPS.map(({ field, title, hint, icon, route, params }) => (
          <SettingsRow
            key={field}
            title={title}
            {...(progress[field]
              ? {
                  icon: 'checkmark',
                  tone: 'success',
                  value: 'Done',
                  accessibilityLabel: `${title}, done`,
                }
              : { icon, subtitle: hint })}
            onPress={() => navigation.dispatch(CommonActions.navigate(route, params))}
          />
        ))}
      </SettingsGroup>
    </Section>
  );
}
