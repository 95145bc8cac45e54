/** Photos from the camera or the system photo picker, compressed for upload. */
import type { LocalFile } from './files';

export const MAX_PHOTO_EDGE_PIXELS = 1600;

export type PhotoSource = 'camera' | 'library';

/** A JPEG in the cache directory, at most `MAX_PHOTO_EDGE_PIXELS` on its longer edge. */
export interface PickedPhoto extends LocalFile {
  source: PhotoSource;
  width: number;
  height: number;
  sizeBytes: number;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotosAdapter {
  /** The camera gives one photo, the library up to `maxCount` (default 1). */
  pickPhotos: (source: PhotoSource, maxCount?: number) => Promise<PhotoPickResult>;
  /** Returns, once, the photo that the camera took after Android had destroyed the app's activity. */
  recoverCameraPhoto: () => Promise<PickedPhoto | null>;
}
