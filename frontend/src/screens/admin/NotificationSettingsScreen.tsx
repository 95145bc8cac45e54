/** Turns each type of notification on or off for the whole workspace. */
import type { ReactElement } from 'react';

import NotifyPrefRow, { type NotifyPrefRowProps } from '../../components/admin/NotifyPrefRow';
import AppText from '../../components/common/AppText';
import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import SettingsGroup from '../../components/common/SettingsGroup';

const NOTIFY_PREF_ROWS: NotifyPrefRowProps[] = [
  {
    type: 'newTask',
    title: 'New tasks',
    subtitle: 'A task is assigned or delegated',
    icon: 'add-circle-outline',
  },
  {
    type: 'update',
    title: 'Updates',
    subtitle: 'Status, checklist and comments',
    icon: 'sync-outline',
  },
  {
    type: 'query',
    title: 'Queries',
    subtitle: 'A query is raised or resolved',
    icon: 'help-circle-outline',
  },
  { type: 'mention', title: 'Mentions', subtitle: 'Someone is named with @', icon: 'at-outline' },
  {
    type: 'approval',
    title: 'Approvals',
    subtitle: 'Submitted, approved or returned',
    icon: 'checkmark-done-outline',
  },
];

export default function NotificationSettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Notification settings" />
      <OfflineBanner message="Changing these needs a connection." />
      <ScrollContent>
        <SettingsGroup>
          {NOTIFY_PREF_ROWS.map((row) => (
            <NotifyPrefRow key={row.type} {...row} />
          ))}
        </SettingsGroup>
        <AppText variant="bodySmall" tone="secondary">
          These apply to everyone in the workspace. A type that is off sends no push and does not
          appear in Notifications.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
