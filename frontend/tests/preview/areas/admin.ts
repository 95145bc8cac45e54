/** The Admin home, members, invites and workspace settings. */
import type { Preview } from '../Preview';

const SETTINGS_ROWS = {
  invites: 'Invites',
  'workspace-details': 'Workspace details',
  'notification-settings': 'Notification settings',
};

export default async function captureAdmin(preview: Preview) {
  await preview.openApp('admin');
  await preview.pressButton('Open menu');
  await preview.pressButton('Admin area');
  await preview.saveScreenshots('home');
  for (const [name, title] of Object.entries(SETTINGS_ROWS)) {
    await preview.pressButton(title);
    await preview.saveScreenshots(name);
    await preview.pressButton('Back');
  }

  await preview.pressButton('Members');
  await preview.saveScreenshots('members');
  await preview.pressButton('New invite');
  await preview.saveScreenshots('new-invite');
  await preview.pressButton('Back');
  await preview.pressButton(/^Marcus Okafor/);
  await preview.saveScreenshots('member');
  await preview.pressButton('Remove from workspace');
  await preview.saveScreenshots('remove-member');
  await preview.pressButton('Close');
  await preview.pressButton('Back');
  await preview.pressButton('Back');

  await preview.pressButton('Accent colour');
  await preview.pressControl('radio', 'Yellow');
  await preview.saveScreenshots('accent-colour');
}
