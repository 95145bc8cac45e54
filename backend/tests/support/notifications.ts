/** Reads and clears a member's notifications over the API. */
import type { Notification } from '../../src/schemas/notifications.js';
import type { TestMember } from './workspaces.js';

export async function listTestNotifications(
  member: TestMember,
  query: object = {},
): Promise<Notification[]> {
  return (await member.api.get('/notifications').query(query).expect(200)).body.items;
}

/** Newest first. */
export async function listUnreadTypes(member: TestMember) {
  const notifications = await listTestNotifications(member);
  return notifications.filter(({ read }) => !read).map(({ type }) => type);
}

export async function markAllRead(...members: TestMember[]) {
  for (const member of members) await member.api.post('/notifications/read-all').expect(204);
}
