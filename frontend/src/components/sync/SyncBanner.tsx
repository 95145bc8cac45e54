/** The offline banner of task screens. It leads to the Sync screen when work is unsent. */
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useConnection';
import { useUnsyncedTaskCount } from '../../hooks/useOutbox';
import { formatCount } from '../../utils/formatters';
import Banner from '../common/Banner';

interface SyncBannerProps {
  /** Limits the banner to one task. */
  taskId?: string;
}

export default function SyncBanner({ taskId }: SyncBannerProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const failedTaskCount = useUnsyncedTaskCount('failed', taskId);
  const hasPendingTasks = useUnsyncedTaskCount('pending', taskId) > 0;
  const subject = taskId ? 'this task' : formatCount(failedTaskCount, 'task');
  const onPress = (): void => navigation.navigate('Sync');

  return (
    <>
      {failedTaskCount > 0 && (
        <Banner
          variant="bar"
          tone="error"
          message={`Your changes to ${subject} could not be synced.`}
          action={{ label: 'See why', onPress }}
        />
      )}
      {!isOnline && (
        <Banner
          variant="bar"
          tone="warning"
          icon="cloud-offline-outline"
          message="You are offline. Your work is saved on this phone and will be sent later."
          action={hasPendingTasks ? { label: 'View', onPress } : undefined}
        />
      )}
    </>
  );
}
