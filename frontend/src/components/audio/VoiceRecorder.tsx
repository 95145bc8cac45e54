/** A record button that becomes a timer with Stop, and explains a denied microphone. */

import type { ReactElement } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { MAX_RECORDING_SECONDS } from '../../device/audio';
import type { RecordedAudio } from '../../device/audio';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { formatAudioTime } from '../../utils/audioTime';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Column from '../common/Column';
import ProgressBar from '../common/ProgressBar';
import Row from '../common/Row';

interface VoiceRecorderProps {
  label: string;
  onRecorded: (audio: RecordedAudio) => void;
}

const MAX_RECORDING_MS = MAX_RECORDING_SECONDS * 1000;

export default function VoiceRecorder({ label, onRecorded }: VoiceRecorderProps): ReactElement {
  const { openSystemSettings } = useDevice();
  const { state, elapsedMs, startRecording } = useVoiceRecorder(onRecorded);

  if (state.status === 'recording') {
    return (
      <Row gap="lg">
        <Column flex={1}>
          <ProgressBar
            tone="error"
            label="Recording"
            valueLabel={`${formatAudioTime(elapsedMs)} / ${formatAudioTime(MAX_RECORDING_MS)}`}
            fraction={elapsedMs / MAX_RECORDING_MS}
          />
        </Column>
        <Button
          variant="danger"
          icon="stop"
          label="Stop"
          accessibilityLabel="Stop recording"
          onPress={state.recording.stop}
        />
      </Row>
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="mic-outline"
        label={label}
        isBusy={state.status === 'starting'}
        onPress={() => void startRecording()}
      />
      {state.status === 'denied' && (
        <Banner
          tone="warning"
          icon="mic-off-outline"
          title="Microphone access is off"
          message="Allow it for Stepwell in your phone’s settings to record."
          action={{
            label: 'Settings',
            accessibilityLabel: 'Open settings',
            onPress: () => void openSystemSettings(),
          }}
        />
      )}
    </>
  );
}
