/** Photos and documents from the browser's file chooser. */
import type { DocumentsAdapter } from '../../src/device/documents';
import {
  MAX_PHOTO_EDGE_PIXELS,
  type PhotosAdapter,
  type PhotoSource,
  type PickedPhoto,
} from '../../src/device/photos';
import { getPermission } from './browserPermission';

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function compressPhoto(file: File, source: PhotoSource): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return {
    uri: URL.createObjectURL(blob),
    mimeType: blob.type,
    source,
    width,
    height,
    sizeBytes: blob.size,
  };
}

export const browserPhotos: PhotosAdapter = {
  recoverCameraPhoto: () => Promise.resolve(null),
  pickPhotos: async (source, maxCount = 1) => {
    if (source === 'camera' && (await getPermission()) === 'denied') return { status: 'denied' };
    const files = await chooseFiles('image/*', maxCount);
    if (files.length === 0) return { status: 'cancelled' };
    return {
      status: 'picked',
      photos: await Promise.all(files.map((file) => compressPhoto(file, source))),
    };
  },
};

export const browserDocuments: DocumentsAdapter = {
  pickCsvFile: async () => {
    const [file] = await chooseFiles('.csv', 1);
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      mimeType: 'text/csv',
      fileName: file.name,
      sizeBytes: file.size,
    };
  },
};
