/** Adds, previews and removes the one photo or voice clip of a step in the SOP editor. */

import type { ReactElement } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useMediaSource } from '../../hooks/useMediaSource';
import type { DraftMedia } from '../../utils/sopForm';
import AudioClip from '../audio/AudioClip';
import VoiceRecorder from '../audio/VoiceRecorder';
import Button from '../common/Button';
import Column from '../common/Column';
import AddPhotoButtons from '../photos/AddPhotoButtons';
import StepPhoto from './StepPhoto';

interface DraftMediaFieldProps {
  media: DraftMedia | null;
  stepNumber: number;
  onChange: (media: DraftMedia | null) => void;
}

function MediaPreview({
  media,
  stepNumber,
}: {
  media: DraftMedia;
  stepNumber: number;
}): ReactElement {
  const { mediaKey, type, durationMs, file } = media;
  const storedSource = useMediaSource(mediaKey);
  return type === 'image' ? (
    <StepPhoto photo={file ?? { mediaKey }} stepNumber={stepNumber} />
  ) : (
    <AudioClip
      source={file ? { uri: file.uri } : storedSource}
      durationMs={durationMs}
      title="Voice clip"
      subject={`step ${stepNumber}`}
    />
  );
}

export default function DraftMediaField({
  media,
  stepNumber,
  onChange,
}: DraftMediaFieldProps): ReactElement {
  const { generateUuid } = useDevice();
  return (
    <Column gap="sm">
      {media ? (
        <>
          <MediaPreview media={media} stepNumber={stepNumber} />
          <Button
            variant="outline"
            size="small"
            icon="trash-outline"
            label={media.type === 'image' ? 'Remove photo' : 'Remove voice clip'}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <>
          <AddPhotoButtons
            subject={`step ${stepNumber}`}
            onPick={(file) =>
              onChange({ mediaKey: generateUuid(), type: 'image', durationMs: null, file })
            }
          />
          <VoiceRecorder
            label="Record voice clip"
            onRecorded={(file) =>
              onChange({
                mediaKey: generateUuid(),
                type: 'audio',
                durationMs: file.durationMs,
                file,
              })
            }
          />
        </>
      )}
    </Column>
  );
}
