/** The Notifications tab: unread counts, a filter by type, and the list. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { NotificationType } from '../../api';
import AppText from '../../components/common/AppText';
import Chip from '../../components/common/Chip';
import ChipBar from '../../components/common/ChipBar';
import OfflineBanner from '../../components/common/OfflineBanner';
import PressableScale from '../../components/common/PressableScale';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatStrip from '../../components/common/StatStrip';
import NotificationList from '../../components/notifications/NotificationList';
import { NOTIFICATION_TYPES } from '../../components/notifications/notificationTypes';
import PushPermissionBanner from '../../components/notifications/PushPermissionBanner';
import { useTheme } from '../../context/WorkspaceThemeContext';
import { useNotifications, useReadActions, useUnreadCounts } from '../../hooks/useNotifications';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/tokens';
import { formatBadgeCount } from '../../utils/formatters';

const FILTER_TYPES = [undefined, ...(Object.keys(NOTIFICATION_TYPES) as NotificationType[])];

function MarkAllReadButton(): ReactElement | null {
  const { header } = useTheme();
  const { markAllRead } = useReadActions();
  const newestNotification = useNotifications(undefined).data?.[0];
  if (!newestNotification) return null;

  return (
    <PressableScale
      accessibilityLabel="Mark all read"
      onPress={() => markAllRead(newestNotification)}
      style={styles.markAllButton}
    >
      <AppText weight="600" color={header.foreground} maxFontSizeMultiplier={1.2}>
        Mark all read
      </AppText>
    </PressableScale>
  );
}

export default function NotificationsScreen(): ReactElement {
  const { isLoaded, total, mention = 0, query = 0, approval = 0 } = useUnreadCounts();
  const [selectedType, setSelectedType] = useState<NotificationType>();
  const formatStat = (count: number): string => (isLoaded ? formatBadgeCount(count) : '–');
  const stats = [
    { label: 'Unread', value: formatStat(total) },
    { label: 'Mentions', value: formatStat(mention) },
    { label: 'Queries', value: formatStat(query) },
    { label: 'Approvals', value: formatStat(approval) },
  ];
  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title="Notifications"
        actions={total > 0 && <MarkAllReadButton />}
      >
        <StatStrip stats={stats} />
      </ScreenHeader>
      <OfflineBanner />
      <PushPermissionBanner />
      <ChipBar>
        {FILTER_TYPES.map((type) => (
          <Chip
            key={type ?? 'all'}
            label={type ? NOTIFICATION_TYPES[type].label : 'All'}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </ChipBar>
      <NotificationList key={selectedType} type={selectedType} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  markAllButton: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
