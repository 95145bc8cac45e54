/** The series on the Recurring tab that are paused or have no current task. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { TaskSeriesSummary } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAssetLookup } from '../../hooks/useAssets';
import { useMemberLookup } from '../../hooks/useMembers';
import { useIdleSeries } from '../../hooks/useSeries';
import { formatDay, lowercaseRelativeDay } from '../../utils/formatters';
import { describePause } from '../../utils/recurrence';
import ListCard from '../common/ListCard';
import LoadErrorBanner from '../common/LoadErrorBanner';
import Section from '../common/Section';
import SeriesSheet from './SeriesSheet';

interface IdleSeriesListProps {
  /** Shown when there is no such series. */
  emptyState: ReactElement | null;
}

function IdleSeriesCard({ series }: { series: TaskSeriesSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { getMemberName } = useMemberLookup();
  const findAsset = useAssetLookup();
  const [isOpen, setIsOpen] = useState(false);
  const { pause, nextDueAt } = series;
  const details = [
    pause ? describePause(pause) : `Next due ${lowercaseRelativeDay(formatDay(nextDueAt))}`,
    findAsset(series.assetId)?.name ?? getMemberName(series.assigneeId),
  ];

  function handleEditPress(): void {
    setIsOpen(false);
    navigation.navigate('SeriesEditor', { seriesId: series.id });
  }

  return (
    <>
      <ListCard
        icon={pause ? 'pause' : 'repeat'}
        tone="neutral"
        title={series.title}
        subtitle={details.join(' · ')}
        onPress={series.canEdit ? () => setIsOpen(true) : undefined}
      />
      <SeriesSheet
        series={series}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onEditPress={handleEditPress}
      />
    </>
  );
}

export default function IdleSeriesList({ emptyState }: IdleSeriesListProps): ReactElement | null {
  const idleSeriesQuery = useIdleSeries();
  const idleSeries = idleSeriesQuery.data;
  if (idleSeriesQuery.isLoadingError)
    return <LoadErrorBanner query={idleSeriesQuery} subject="paused tasks" />;
  if (!idleSeries?.length) return emptyState;
  return (
    <Section title="Paused or skipped">
      {idleSeries.map((series) => (
        <IdleSeriesCard key={series.id} series={series} />
      ))}
    </Section>
  );
}
