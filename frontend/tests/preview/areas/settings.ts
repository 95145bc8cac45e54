/** The menu and Settings. */
import type { Preview } from '../Preview';

export default async function captureSettings(preview: Preview) {
  await preview.openApp('admin');
  await preview.pressButton('Open menu');
  await preview.saveScreenshots('menu');
  await preview.pressButton('Settings');
  await preview.saveScreenshots('settings');
}
