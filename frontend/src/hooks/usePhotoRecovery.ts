/** Recovers a photo that was taken after Android had destroyed the app's activity behind the camera. */

import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { PickedPhoto } from '../device/photos';
import { useMemberRuntime } from './useMemberRuntime';

const CAMERA_FIELD_DRAFT_KEY = 'cameraField';

/**
 * Calls `onRecovered` on mount if the camera was left open for `fieldKey`. Returns the function that
 * records whether the camera is open for this field.
 */
export function usePhotoRecovery(
  fieldKey: string | undefined,
  onRecovered: (photo: PickedPhoto) => void,
): (isCameraOpen: boolean) => void {
  const { crashReporter, photos } = useDevice();
  const { drafts } = useMemberRuntime();

  function setCameraOpen(isCameraOpen: boolean): void {
    const cameraFieldKey = isCameraOpen ? fieldKey : undefined;
    drafts.setDraft(CAMERA_FIELD_DRAFT_KEY, cameraFieldKey ?? '').catch(crashReporter.reportError);
  }

  const recoverPhoto = useEffectEvent(async () => {
    setCameraOpen(false);
    const photo = await photos.recoverCameraPhoto();
    if (photo) onRecovered(photo);
  });

  useEffect(() => {
    if (drafts.getDraft(CAMERA_FIELD_DRAFT_KEY) === fieldKey) {
      recoverPhoto().catch(crashReporter.reportError);
    }
  }, [crashReporter, drafts, fieldKey]);

  return setCameraOpen;
}
