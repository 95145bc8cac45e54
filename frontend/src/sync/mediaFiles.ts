/** File names of photos and recordings in the documents directory. */

export const MEDIA_TYPES = ['image', 'audio'] as const;

export interface MediaReference {
  mediaKey: string;
  type: (typeof MEDIA_TYPES)[number];
}

// The iOS audio player selects its decoder by file extension. Images are decoded by content.
const FILE_EXTENSIONS: Record<MediaReference['type'], string> = { image: 'jpg', audio: 'm4a' };

export function getMediaFileName(directoryName: string, media: MediaReference): string {
  return `${directoryName}/${media.mediaKey}.${FILE_EXTENSIONS[media.type]}`;
}
