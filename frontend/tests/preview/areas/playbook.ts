/** The playbook's list, reader, editor and outline. */
import type { Preview } from '../Preview';

export default async function capturePlaybook(preview: Preview) {
  await preview.openApp('admin');
  await preview.page.getByLabel(/^Playbook/).click();
  await preview.saveScreenshots('list');
  await preview.pressButton('Arrange playbook');
  await preview.saveScreenshots('outline');
  await preview.pressButton('Back');
  await preview.pressButton('New page');
  await preview.saveScreenshots('new-page');
  await preview.pressButton('Back');
  await preview.pressButton(/^Your first week/);
  await preview.saveScreenshots('reader');
  await preview.pressButton('Edit page');
  await preview.saveScreenshots('editor');
  await preview.pressButton('Link');
  await preview.saveScreenshots('link-sheet');
}
