/** Reads notifications through the API, and opens their tab in the app. */
import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Notification, NotificationType } from '../../src/api';
import type { TestMember } from './workspace';

export async function fetchNotifications(member: TestMember, type?: NotificationType) {
  const response = await member.api.get<{ items: Notification[] }>('/notifications', {
    params: { type },
  });
  return response.data.items;
}

export async function openNotificationsTab() {
  await fireEventAsync.press(await screen.findByLabelText(/^Notifications/));
}
