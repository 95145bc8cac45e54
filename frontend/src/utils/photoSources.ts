/** The words that members see for where a photo came from. */

import type { PhotoSource } from '../api';

export const PHOTO_SOURCE_LABELS: Record<PhotoSource, { short: string; long: string }> = {
  camera: { short: 'Camera', long: 'Taken with the camera' },
  library: { short: 'Library', long: 'Chosen from the library' },
};
