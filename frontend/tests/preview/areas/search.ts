/** The Search screen in each of its states. */
import type { Preview } from '../Preview';

const DEBOUNCE_DELAY_MS = 250;

async function enterSearchText(preview: Preview, text: string) {
  await preview.fillField('Search your workspace', text);
  await preview.page.waitForTimeout(DEBOUNCE_DELAY_MS);
}

export default async function captureSearch(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('Search');
  await preview.saveScreenshots('start');
  await enterSearchText(preview, 'van');
  await preview.saveScreenshots('results');
  await enterSearchText(preview, 'brake');
  await preview.saveScreenshots('excerpts');
  await enterSearchText(preview, 'th');
  await preview.pressControl('tab', 'Comments');
  await preview.saveScreenshots('comments');
  await enterSearchText(preview, 'zeppelin');
  await preview.saveScreenshots('no-results');
  await preview.pressButton('Search everything');
  await preview.setOnline(false);
  await enterSearchText(preview, 'van');
  await preview.saveScreenshots('offline');
}
