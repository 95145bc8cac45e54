/** The push permission, the registration of this phone, and taps on a push. */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { PermissionStatus } from '../device/permissions';
import type { PushTap } from '../device/push';
import { setPushToken } from '../services/notificationService';
import { useApi } from './useApi';
import { useAppNavigation } from './useAppNavigation';
import { useMemberRuntime } from './useMemberRuntime';
import { useReadActions } from './useNotifications';

interface PushPermission {
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

const PERMISSION_KEY = ['pushPermission'];
/** In the member's cache, which ends with the session, as the registration does. */
const REGISTERED_TOKEN_KEY = 'registeredPushToken';

export function usePushPermission(): PushPermission {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    meta: { isPersisted: false },
  });
  const request = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (newStatus) => queryClient.setQueryData(PERMISSION_KEY, newStatus),
  });
  return { status, requestPermission: () => request.mutate() };
}

/** A query, so that it repeats on reconnect and foreground, when the token may have changed. */
function usePushRegistration(): void {
  const api = useApi();
  const { push } = useDevice();
  const { storage } = useMemberRuntime();
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async () => {
      const deviceToken = await push.getDeviceToken();
      if (deviceToken && deviceToken.token !== (await storage.getItem(REGISTERED_TOKEN_KEY))) {
        await setPushToken(api, deviceToken);
        await storage.setItem(REGISTERED_TOKEN_KEY, deviceToken.token);
      }
      return deviceToken;
    },
    enabled: usePushPermission().status === 'granted',
    meta: { isPersisted: false },
  });
}

/** Call once, in a component that is mounted for as long as the member is signed in. */
export function usePushNotifications(): void {
  const { push } = useDevice();
  const navigation = useAppNavigation();
  const { markTaskRead } = useReadActions();
  usePushRegistration();

  const handleTap = useEffectEvent(({ taskId }: PushTap) => {
    if (taskId) {
      navigation.navigate('TaskDetail', { taskId });
      markTaskRead(taskId);
    } else {
      navigation.navigate(
        'Main',
        { screen: 'Tabs', params: { screen: 'Notifications' } },
        { pop: true },
      );
    }
  });
  useEffect(() => push.subscribeToTaps((tap) => handleTap(tap)), [push]);
}
