/** `localStorage` keys through which the screenshot run configures the preview. */

export const API_URL_STORAGE_KEY = 'preview.apiUrl';

/** While this key is set, the camera and the microphone count as denied. */
export const PERMISSIONS_DENIED_STORAGE_KEY = 'preview.permissionsDenied';
