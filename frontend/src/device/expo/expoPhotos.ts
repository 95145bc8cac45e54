/** `PhotosAdapter` on expo-image-picker and expo-image-manipulator. */
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import {
  MAX_PHOTO_EDGE_PIXELS,
  type PhotosAdapter,
  type PhotoSource,
  type PickedPhoto,
} from '../photos';

const JPEG_QUALITY = 0.8;

/** Measures the decoded, upright image: the picker may report 0 or the size before rotation. */
async function renderResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PHOTO_EDGE_PIXELS) return original;
    original.release();
    const size =
      width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

/** Always encodes a JPEG, because the server cannot decode HEIC. */
async function compressPhoto(sourceUri: string, source: PhotoSource): Promise<PickedPhoto> {
  const image = await renderResizedImage(sourceUri);
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, mimeType: 'image/jpeg', source, width, height, sizeBytes: new File(uri).size };
  } finally {
    image.release();
  }
}

/** The system photo picker needs no permission. */
function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

/** Up to Android 9 the camera also asks for storage access, and rejects when that is refused. */
function ignorePermissionError(error: unknown): null {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  if (code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
  return null;
}

export const expoPhotos: PhotosAdapter = {
  pickPhotos: async (source, maxCount = 1) => {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    // Discards an unrecovered result, which could otherwise pass for the result of this launch.
    await ImagePicker.getPendingResultAsync();
    const result = await launchPicker(source, maxCount).catch(ignorePermissionError);
    if (result === null) return { status: 'denied' };
    if (result.canceled) return { status: 'cancelled' };

    // Sequential, because a decoded 12-megapixel photo takes 48 MB.
    const photos: PickedPhoto[] = [];
    for (const { uri } of result.assets.slice(0, maxCount)) {
      photos.push(await compressPhoto(uri, source));
    }
    return { status: 'picked', photos };
  },
  recoverCameraPhoto: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? compressPhoto(asset.uri, 'camera') : null;
  },
};
