/** The paused series on the Recurring tab. During its pause a series may have no task to list. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { TaskSeries } from '../../api';
import { useAssetLookup } from '../../hooks/useAssets';
import { useMemberLookup } from '../../hooks/useMembers';
import { usePausedSeries } from '../../hooks/useSeries';
import { describePause } from '../../utils/recurrence';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import SeriesSheet from './SeriesSheet';

function PausedSeriesCard({ series }: { series: TaskSeries }): ReactElement {
  const { getMemberName } = useMemberLookup();
  const findAsset = useAssetLookup();
  const [isOpen, setIsOpen] = useState(false);
  const details = [
    series.pause && describePause(series.pause),
    findAsset(series.assetId)?.name ?? getMemberName(series.assigneeId),
  ];

  return (
    <>
      <ListCard
        icon="pause"
        tone="neutral"
        title={series.title}
        subtitle={details.join(' · ')}
        onPress={series.canEdit ? () => setIsOpen(true) : undefined}
      />
      <SeriesSheet series={series} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export default function PausedSeriesList(): ReactElement | null {
  const { data: pausedSeries } = usePausedSeries();
  if (!pausedSeries?.length) return null;
  return (
    <Section title="Paused">
      {pausedSeries.map((series) => (
        <PausedSeriesCard key={series.id} series={series} />
      ))}
    </Section>
  );
}
