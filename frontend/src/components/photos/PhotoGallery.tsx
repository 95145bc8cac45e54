/** One or more thumbnails, each of which opens the full-screen viewer. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import { useDevice } from '../../context/DeviceContext';
import Row from '../common/Row';
import { getPhotoKey } from './galleryPhoto';
import type { GalleryPhoto } from './galleryPhoto';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';

interface PhotoGalleryProps<Photo> {
  photos: readonly Photo[];
  /** What the photos show: the viewer's title, and part of each accessibility label. */
  subject: string;
  /** Called once the member has confirmed. */
  onRemove?: (photo: Photo) => void;
}

export default function PhotoGallery<Photo extends GalleryPhoto>({
  photos,
  subject,
  onRemove,
}: PhotoGalleryProps<Photo>): ReactElement | null {
  const { dialogs } = useDevice();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  async function confirmRemoval(photo: Photo): Promise<void> {
    const dialog = { title: 'Remove this photo?', confirmLabel: 'Remove', isDestructive: true };
    if (await dialogs.confirm(dialog)) onRemove?.(photo);
  }

  return (
    <Row wrap align="flex-start">
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={getPhotoKey(photo)}
          photo={photo}
          label={photos.length > 1 ? `photo ${index + 1}: ${subject}` : `photo: ${subject}`}
          onPress={() => setViewedIndex(index)}
          onRemove={onRemove && (() => void confirmRemoval(photo))}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          title={subject}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}
