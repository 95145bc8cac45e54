/** Pauses a series between two dates, resumes it or stops it. */

import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { SeriesPauseInput, TaskSeriesSummary } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useChangeSeries } from '../../hooks/useSeries';
import type { SeriesChange } from '../../hooks/useSeries';
import { formatIsoDate } from '../../utils/formatters';
import { describeRecurrence } from '../../utils/recurrence';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import Sheet from '../common/Sheet';
import PauseFields from './PauseFields';

interface SeriesSheetProps {
  series: TaskSeriesSummary;
  isOpen: boolean;
  onClose: () => void;
  onPaused?: () => void;
  onEditPress?: () => void;
}

const SUCCESS_TOASTS: Record<SeriesChange['type'], { title: string; message?: string }> = {
  pause: { title: 'Paused', message: 'You can resume it on the Recurring tab.' },
  resume: { title: 'Resumed' },
  stop: { title: 'Stopped repeating' },
};

function createDefaultPause(): SeriesPauseInput {
  const now = new Date();
  return { from: formatIsoDate(addDays(now, 1)), until: formatIsoDate(addDays(now, 7)) };
}

export default function SeriesSheet({
  series,
  isOpen,
  onClose,
  onPaused,
  onEditPress,
}: SeriesSheetProps): ReactElement {
  const { dialogs } = useDevice();
  const [editedPause, setEditedPause] = useState<SeriesPauseInput | null>(null);
  const pause = editedPause ?? series.pause ?? createDefaultPause();
  const { mutate, error, isPending, variables } = useChangeSeries(series.id, ({ type }) => {
    showToast('success', SUCCESS_TOASTS[type].title, SUCCESS_TOASTS[type].message);
    onClose();
    if (type === 'pause') onPaused?.();
  });
  const pendingType = isPending ? variables.type : null;

  async function confirmStop(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Stop repeating?',
      message: 'No more tasks are created. The ones that already exist stay.',
      confirmLabel: 'Stop repeating',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ type: 'stop' });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={series.title}
      subtitle={describeRecurrence(series.recurrence, series.recurrenceRule)}
    >
      <PauseFields value={pause} onChange={setEditedPause} />
      <AppText variant="bodySmall" tone="secondary">
        Nothing is due on paused days, and it repeats again afterwards. Started tasks stay.
      </AppText>
      <ErrorBanner error={error} />
      <Button
        icon="pause"
        label={series.pause ? 'Change dates' : 'Pause'}
        isBusy={pendingType === 'pause'}
        onPress={() => mutate({ type: 'pause', pause })}
      />
      {series.pause && (
        <Button
          variant="secondary"
          icon="play"
          label="Resume now"
          isBusy={pendingType === 'resume'}
          onPress={() => mutate({ type: 'resume' })}
        />
      )}
      {onEditPress && (
        <Button
          variant="outline"
          icon="create-outline"
          label="Edit future tasks"
          onPress={onEditPress}
        />
      )}
      <Button
        variant="danger"
        label="Stop repeating"
        isBusy={pendingType === 'stop'}
        onPress={() => void confirmStop()}
      />
    </Sheet>
  );
}
