/** `PushAdapter` on expo-notifications, with native APNs and FCM tokens. */
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DevicePushToken, PushAdapter, PushTap } from '../push';
import { createExpoPermission } from './expoPermission';

/** Must equal `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'tasks';

/** Android 13 shows the permission prompt only after a channel exists. Idempotent. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Tasks',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getDeviceToken(): Promise<DevicePushToken | null> {
  if (isRunningInExpoGo()) return null;
  await createAndroidChannel();
  try {
    const token = await Notifications.getDevicePushTokenAsync();
    return { platform: token.type === 'ios' ? 'ios' : 'android', token: String(token.data) };
  } catch {
    // The build has no FCM configuration, or the device cannot reach APNs or FCM.
    return null;
  }
}

function subscribeToTaps(onTap: (tap: PushTap) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The module keeps the last response, which the next subscriber would open again.
    Notifications.clearLastNotificationResponse();
    const taskId = notification.request.content.data?.taskId;
    onTap({ taskId: typeof taskId === 'string' ? taskId : null });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoPush(): PushAdapter {
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    ...createExpoPermission(Notifications.getPermissionsAsync, async () => {
      await createAndroidChannel();
      return Notifications.requestPermissionsAsync();
    }),
    getDeviceToken,
    subscribeToTaps,
  };
}
