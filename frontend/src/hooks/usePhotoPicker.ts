/** Picks photos from the camera or the library, and explains every way in which that can fail. */

import { useCallback } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { DeviceAdapters } from '../device/DeviceAdapters';
import type { PhotoSource, PickedPhoto } from '../device/photos';
import { showToast } from '../utils/toast';

/** Never rejects. Resolves to an empty list when nothing usable was picked. */
type PickPhotos = (source: PhotoSource, maxCount?: number) => Promise<PickedPhoto[]>;

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const DENIED_TITLES: Record<PhotoSource, string> = {
  camera: 'Camera access is off',
  library: 'Photo access is off',
};

async function offerSystemSettings(device: DeviceAdapters, source: PhotoSource): Promise<void> {
  const isConfirmed = await device.dialogs.confirm({
    title: DENIED_TITLES[source],
    message: 'Allow it for Stepwell in your phone’s settings to add a photo.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await device.openSystemSettings();
}

function dropOversizedPhotos(photos: PickedPhoto[]): PickedPhoto[] {
  const acceptedPhotos = photos.filter((photo) => photo.sizeBytes <= MAX_PHOTO_BYTES);
  if (acceptedPhotos.length < photos.length) {
    showToast('error', 'Photo too large', 'A photo over 10 MB was left out.');
  }
  return acceptedPhotos;
}

export function usePhotoPicker(): PickPhotos {
  const device = useDevice();
  return useCallback(
    async (source, maxCount = 1) => {
      try {
        const result = await device.photos.pickPhotos(source, maxCount);
        // Some Android pickers ignore the selection limit.
        if (result.status === 'picked')
          return dropOversizedPhotos(result.photos.slice(0, maxCount));
        if (result.status === 'denied') await offerSystemSettings(device, source);
      } catch (error) {
        device.crashReporter.reportError(error);
        showToast('error', 'Could not add the photo', 'Try again, or choose another one.');
      }
      return [];
    },
    [device],
  );
}
