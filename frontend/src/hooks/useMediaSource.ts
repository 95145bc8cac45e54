/** Where to load a photo or voice note from. */
import { useMemo, useSyncExternalStore } from 'react';

import type { MediaVariant } from '../services/mediaService';
import type { MediaSource } from '../sync/cache/MediaCache';
import { useMemberRuntime } from './useMemberRuntime';

/** The queued file, else the prefetched file, else the server's URL with its authorization header. */
export function useMediaSource(mediaKey: string, variant: MediaVariant = 'original'): MediaSource {
  const { mediaCache, outbox } = useMemberRuntime();
  const isQueued = useSyncExternalStore(
    outbox.subscribe,
    () => outbox.findUploadOperation(mediaKey) !== undefined,
  );

  return useMemo(() => {
    const queuedFile = isQueued ? outbox.findUploadFile(mediaKey) : null;
    return queuedFile ? { uri: queuedFile.uri } : mediaCache.getSource(mediaKey, variant);
  }, [isQueued, mediaCache, mediaKey, outbox, variant]);
}
