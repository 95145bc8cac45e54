/** The player of a voice note that is uploaded, or queued for upload, under a media key. */

import type { ReactElement } from 'react';

import { useMediaSource } from '../../hooks/useMediaSource';
import AudioClip from './AudioClip';
import type { AudioClipProps } from './AudioClip';

interface StoredAudioClipProps extends Omit<AudioClipProps, 'source'> {
  mediaKey: string;
}

export default function StoredAudioClip({
  mediaKey,
  ...clipProps
}: StoredAudioClipProps): ReactElement {
  // The key frees the player when a list recycles the row for another clip.
  return <AudioClip key={mediaKey} source={useMediaSource(mediaKey)} {...clipProps} />;
}
