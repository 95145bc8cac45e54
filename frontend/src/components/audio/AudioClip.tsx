/** The player of a voice note: play or pause, progress and time. */

import type { ReactElement, ReactNode } from 'react';

import type { AudioSource } from '../../device/audio';
import { useAudioPlayback } from '../../hooks/useAudioPlayback';
import { formatAudioTime } from '../../utils/audioTime';
import Column from '../common/Column';
import ErrorText from '../common/ErrorText';
import IconButton from '../common/IconButton';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

export interface AudioClipProps {
  source: AudioSource;
  durationMs: number | null;
  title: string;
  /** What the clip belongs to, as part of the accessibility labels. */
  subject: string;
  trailing?: ReactNode;
}

export default function AudioClip({
  source,
  durationMs,
  title,
  subject,
  trailing,
}: AudioClipProps): ReactElement {
  const { status, togglePlayback } = useAudioPlayback(source);
  const isPlaying = status.state === 'playing';
  const totalMs = status.durationMs || (durationMs ?? 0);
  const timeLabel = `${formatAudioTime(status.positionMs)} / ${formatAudioTime(totalMs)}`;

  return (
    <Row>
      <IconButton
        variant="solid"
        icon={isPlaying ? 'pause' : 'play'}
        label={`${isPlaying ? 'Pause' : 'Play'} ${title.toLowerCase()}: ${subject}`}
        onPress={togglePlayback}
      />
      <Column flex={1} gap="xs">
        <ProgressBar
          label={title}
          valueLabel={status.state === 'loading' ? 'Loading…' : timeLabel}
          fraction={totalMs > 0 ? status.positionMs / totalMs : 0}
        />
        {status.state === 'failed' && (
          <ErrorText message="Could not play. Check your signal and try again." />
        )}
      </Column>
      {trailing}
    </Row>
  );
}
