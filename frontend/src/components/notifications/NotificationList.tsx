/** The notifications of one type, or all. A tap marks one as read and opens its task or SOP. */

import type { ReactElement } from 'react';

import type { Notification, NotificationType } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useNotifications, useReadActions } from '../../hooks/useNotifications';
import { useSynchronize } from '../../hooks/useSynchronize';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import QueryBoundary from '../common/QueryBoundary';
import NotificationRow from './NotificationRow';
import { NOTIFICATION_TYPES } from './notificationTypes';

interface NotificationListProps {
  type: NotificationType | undefined;
}

export default function NotificationList({ type }: NotificationListProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const notificationsQuery = useNotifications(type);
  const { markRead } = useReadActions();
  const synchronize = useSynchronize();

  function openNotification(notification: Notification): void {
    const { read, taskId, sopId } = notification;
    if (!read) markRead(notification);
    if (taskId) navigation.navigate('TaskDetail', { taskId });
    else if (sopId) navigation.navigate('SopViewer', { sopId });
  }

  const emptyState = type ? (
    <EmptyState
      icon={NOTIFICATION_TYPES[type].icon}
      title={`Nothing under ${NOTIFICATION_TYPES[type].label}`}
      hint="Choose All to see your other notifications."
    />
  ) : (
    <EmptyState
      icon="notifications-outline"
      title="No notifications yet"
      hint="New tasks, mentions, queries and approvals appear here."
    />
  );
  return (
    <QueryBoundary query={notificationsQuery}>
      {(notifications) => (
        <List
          data={notifications}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <NotificationRow notification={item} now={now} onPress={() => openNotification(item)} />
          )}
          paging={notificationsQuery}
          onRefresh={synchronize}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryBoundary>
  );
}
