/** The rule of a recurring task in words. For those who may edit the series, it opens pause and stop. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Task } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSeries } from '../../hooks/useSeries';
import { describePause, describeRecurrence } from '../../utils/recurrence';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import SeriesSheet from './SeriesSheet';

interface SeriesSectionProps {
  task: Task;
  seriesId: string;
}

export default function SeriesSection({ task, seriesId }: SeriesSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: series } = useSeries(seriesId);
  const [isOpen, setIsOpen] = useState(false);
  if (task.recurrence === 'none' || series?.stoppedAt) return null;

  const { recurrence, recurrenceRule } = task;
  const editHint = series?.canEdit ? 'Pause or stop repeating' : null;
  return (
    <Section title="Repeats">
      <ListCard
        icon="repeat"
        tone="violet"
        title={describeRecurrence(recurrence, recurrenceRule)}
        subtitle={series?.pause ? describePause(series.pause) : editHint}
        onPress={series?.canEdit ? () => setIsOpen(true) : undefined}
      />
      {series?.canEdit && (
        <SeriesSheet
          series={series}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          // The pause may have removed this task.
          onPaused={navigation.goBack}
        />
      )}
    </Section>
  );
}
