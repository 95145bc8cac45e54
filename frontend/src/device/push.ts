/** Push notifications: permission, the device token and taps. */
import type { PermissionAdapter } from './permissions';

/** An APNs token on iOS, an FCM token on Android. */
export interface DevicePushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushTap {
  taskId: string | null;
}

export interface PushAdapter extends PermissionAdapter {
  /** Resolves to null when this build cannot receive pushes, as in Expo Go. */
  getDeviceToken: () => Promise<DevicePushToken | null>;
  /** Also delivers, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (onTap: (tap: PushTap) => void) => () => void;
}
