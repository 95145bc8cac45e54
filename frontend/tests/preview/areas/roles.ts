/** My role, the job roles and their editor. */
import type { Preview } from '../Preview';

export default async function captureRoles(preview: Preview) {
  await preview.openApp('employee');
  await preview.page.getByLabel(/^My role/).click();
  await preview.saveScreenshots('my-role');
  await preview.scrollToText('Skills');
  await preview.saveScreenshots('my-role-skills');

  await preview.openApp('admin');
  await preview.page.getByLabel(/^My role/).click();
  await preview.saveScreenshots('no-role');
  await preview.pressButton('Open job roles');
  await preview.saveScreenshots('job-roles');
  await preview.pressButton(/^Delivery driver/);
  await preview.saveScreenshots('editor');
  await preview.scrollToText('Activities');
  await preview.saveScreenshots('editor-activities');
  await preview.scrollToText('Skills');
  await preview.saveScreenshots('editor-skills');
}
