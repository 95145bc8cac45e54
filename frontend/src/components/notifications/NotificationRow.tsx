/** One notification. An unread one is tinted, bold and marked with a dot. */

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Notification } from '../../api';
import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../styles/tokens';
import { formatTimeAgo } from '../../utils/formatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import { NOTIFICATION_TYPES } from './notificationTypes';

interface NotificationRowProps {
  notification: Notification;
  now: Date;
  onPress: () => void;
}

export default function NotificationRow({
  notification,
  now,
  onPress,
}: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { type, title, body, read, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_TYPES[type];
  const timeText = formatTimeAgo(createdAt, now);
  return (
    <Card
      accessibilityLabel={`${read ? '' : 'Unread, '}${title}, ${body}, ${timeText}`}
      onPress={onPress}
      style={!read && styles.unreadCard}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column flex={1} gap="xs">
          <AppText variant="title" weight={read ? '500' : '700'} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="bodySmall" tone={read ? 'secondary' : 'primary'} numberOfLines={3}>
            {body}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {timeText}
          </AppText>
        </Column>
        {!read && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  unreadCard: { backgroundColor: tones.accent.tint },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: tones.accent.text,
  },
}));
