/** Edits the tasks that a series has not created yet. */

import type { ReactElement } from 'react';

import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import SeriesForm from '../../components/series/SeriesForm';
import { useEditedSeries } from '../../hooks/useSeries';
import type { ScreenProps } from '../../navigation/types';

export default function SeriesEditorScreen({ route }: ScreenProps<'SeriesEditor'>): ReactElement {
  const seriesQuery = useEditedSeries(route.params.seriesId);
  return (
    <Screen>
      <ScreenHeader title="Edit future tasks" />
      <QueryBoundary query={seriesQuery} skeleton={<Skeleton shape="field" />}>
        {(series) => <SeriesForm series={series} />}
      </QueryBoundary>
    </Screen>
  );
}
