/** The Search screen in each of its states. */
import type { Preview } from '../Preview';

const FIELD_LABEL = 'Search your workspace';

export default async function captureSearch(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('Search');
  await preview.saveScreenshots('start');
  await preview.fillField(FIELD_LABEL, 'van');
  await preview.saveScreenshots('results');
  await preview.fillField(FIELD_LABEL, 'brake');
  await preview.saveScreenshots('excerpts');
  await preview.fillField(FIELD_LABEL, 'th');
  await preview.pressControl('tab', 'Comments');
  await preview.saveScreenshots('comments');
  await preview.fillField(FIELD_LABEL, 'zeppelin');
  await preview.saveScreenshots('no-results');
  await preview.pressButton('Search everything');
  await preview.setOnline(false);
  await preview.fillField(FIELD_LABEL, 'van');
  await preview.saveScreenshots('offline');
}
