/** The photos and voice notes that were captured on one step. */

import type { ReactElement } from 'react';

import type { TaskAttachment } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import StoredAudioClip from '../audio/StoredAudioClip';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import PhotoGallery from '../photos/PhotoGallery';
import UploadStatus from '../photos/UploadStatus';

interface CaptureListProps {
  captures: TaskAttachment[];
  /** Names the step, as in "Step 2". */
  subject: string;
  /** Called once the member has confirmed. */
  onRemove?: (capture: TaskAttachment) => void;
}

export default function CaptureList({
  captures,
  subject,
  onRemove,
}: CaptureListProps): ReactElement {
  const { dialogs } = useDevice();
  const photos = captures.filter(({ type }) => type === 'image');
  const voiceNotes = captures.filter(({ type }) => type === 'audio');

  async function confirmRemoval(voiceNote: TaskAttachment): Promise<void> {
    const dialog = {
      title: 'Remove this voice note?',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (await dialogs.confirm(dialog)) onRemove?.(voiceNote);
  }

  return (
    <>
      <PhotoGallery photos={photos} subject={subject} onRemove={onRemove} />
      {voiceNotes.map((voiceNote) => (
        <Column key={voiceNote.id} gap="xs">
          <StoredAudioClip
            mediaKey={voiceNote.mediaKey}
            durationMs={voiceNote.durationMs}
            title="Voice note"
            subject={subject}
            trailing={
              onRemove && (
                <IconButton
                  icon="trash-outline"
                  label={`Remove voice note: ${subject}`}
                  onPress={() => void confirmRemoval(voiceNote)}
                />
              )
            }
          />
          <UploadStatus mediaKey={voiceNote.mediaKey} label={`voice note: ${subject}`} />
        </Column>
      ))}
    </>
  );
}
