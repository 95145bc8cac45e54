/** Offers push notifications. The system prompt appears only after the member asks for them. */

import type { ReactElement } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { usePushPermission } from '../../hooks/usePush';
import Banner from '../common/Banner';

export default function PushPermissionBanner(): ReactElement | null {
  const { openSystemSettings } = useDevice();
  const { status, requestPermission } = usePushPermission();
  if (status === 'undetermined') {
    return (
      <Banner
        variant="bar"
        icon="notifications-outline"
        message="Hear about new tasks and mentions when the app is closed."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (status !== 'denied') return null;
  return (
    <Banner
      variant="bar"
      icon="notifications-off-outline"
      message="Alerts are off on this phone. Everything still appears here."
      action={{ label: 'Open settings', onPress: () => void openSystemSettings() }}
    />
  );
}
