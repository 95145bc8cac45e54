/** The progress of a queued upload, or the reason and the retry chip of a refused one. */

import type { ReactElement } from 'react';

import { useUploadState } from '../../hooks/useOutbox';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import ErrorText from '../common/ErrorText';
import ProgressBar from '../common/ProgressBar';

interface UploadStatusProps {
  mediaKey: string;
  /** Names the file for screen readers. */
  label: string;
}

function describeUploadProgress(progress: number): string {
  return progress === 0 ? 'Waiting to send' : `Sending ${Math.round(progress * 100)}%`;
}

export default function UploadStatus({ mediaKey, label }: UploadStatusProps): ReactElement | null {
  const upload = useUploadState(mediaKey);
  if (upload.status === 'synced') return null;
  if (upload.status === 'pending') {
    return (
      <>
        <ProgressBar isLabelHidden label={`Upload of ${label}`} fraction={upload.progress} />
        <AppText variant="caption" tone="secondary">
          {describeUploadProgress(upload.progress)}
        </AppText>
      </>
    );
  }
  return (
    <>
      <ErrorText message={upload.message} subject={label} />
      <Chip
        icon="refresh"
        label="Retry"
        accessibilityLabel={`Retry upload of ${label}`}
        onPress={upload.retry}
      />
    </>
  );
}
