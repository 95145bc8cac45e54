/** A photo as the gallery and the viewer receive it. */

import type { PhotoSource } from '../../api';

/** Uploaded or queued under `mediaKey`, or picked and still at its local `uri`. */
export type GalleryPhoto = ({ mediaKey: string } | { uri: string }) & {
  source?: PhotoSource | null;
};

export function getPhotoKey(photo: GalleryPhoto): string {
  return 'mediaKey' in photo ? photo.mediaKey : photo.uri;
}
