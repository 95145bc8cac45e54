/** Explains why a dashboard or the team grid is empty, and offers what the member's role can do. */

import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentMember } from '../../hooks/useSession';
import EmptyState from '../common/EmptyState';

interface NoKpisStateProps {
  variant: 'own' | 'others';
}

export default function NoKpisState({ variant }: NoKpisStateProps): ReactElement {
  const navigation = useAppNavigation();
  const { appRole } = useCurrentMember();

  if (variant === 'own' && appRole !== 'employee') {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="No KPIs of your own"
        hint="KPIs come with a job role. You can still follow your team's."
        action={{
          label: 'See team performance',
          onPress: () => navigation.navigate('TeamPerformance'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="No KPIs yet"
      hint={
        appRole === 'admin'
          ? 'Add a KPI to a job role, and everyone with that role starts reporting it.'
          : 'KPIs come with a job role. They appear here once an Admin sets them up.'
      }
      action={
        appRole === 'admin'
          ? { label: 'Set up KPIs', onPress: () => navigation.navigate('KpiList') }
          : undefined
      }
    />
  );
}
