/** The photo or voice clip with which an SOP step was written, if it has one. */

import type { ReactElement } from 'react';

import type { SopStep } from '../../api';
import StoredAudioClip from '../audio/StoredAudioClip';
import StepPhoto from './StepPhoto';

interface StepMediaProps {
  step: SopStep;
}

export default function StepMedia({ step }: StepMediaProps): ReactElement | null {
  const { mediaKey, mediaType, mediaDurationMs, order } = step;
  if (!mediaKey) return null;
  return mediaType === 'audio' ? (
    <StoredAudioClip
      mediaKey={mediaKey}
      durationMs={mediaDurationMs}
      title="Voice clip"
      subject={`step ${order + 1}`}
    />
  ) : (
    <StepPhoto photo={{ mediaKey }} stepNumber={order + 1} />
  );
}
