/** A bar below the header that appears while there is no connection. */

import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useConnection';
import Banner from './Banner';

interface OfflineBannerProps {
  message?: string;
}

export default function OfflineBanner({
  message = 'You are offline. Only saved items are shown.',
}: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Banner variant="bar" tone="warning" icon="cloud-offline-outline" message={message} />;
}
