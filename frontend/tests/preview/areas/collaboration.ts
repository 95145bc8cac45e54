/** Notifications, comments, queries, delegation, faults and time away. */
import type { Preview } from '../Preview';

async function captureDiscussion(preview: Preview) {
  await preview.openApp('employee');
  await preview.page.getByLabel(/^Notifications/).click();
  await preview.saveScreenshots('notifications');
  await preview.page.getByText('Mentions', { exact: true }).last().click();
  await preview.pressButton(/mentioned you/);
  await preview.pressButton(/^Reply to/);
  await preview.fillField('Comment', 'Thanks @');
  await preview.saveScreenshots('mention-picker');
  await preview.pressButton(/^Mention Marcus/);
  await preview.pressButton('Post');
  await preview.page.getByRole('button', { name: 'Write a comment' }).scrollIntoViewIfNeeded();
  await preview.saveScreenshots('comments');
  await preview.pressButton('Raise query');
  await preview.fillField('Question', 'Is this scratch already logged?');
  await preview.pickFile('Take photo: Query');
  await preview.saveScreenshots('query-sheet');
  await preview.pressButton('Close');
  await preview.saveScreenshots('queries');
  await preview.pressButton('Delegate');
  await preview.saveScreenshots('delegate-sheet');
  await preview.pressButton('Delegate to');
  await preview.saveScreenshots('delegate-members');
}

async function captureAllTasks(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('Open menu');
  await preview.pressButton('All tasks');
  await preview.saveScreenshots('all-tasks');
}

async function captureFaults(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('Open menu');
  await preview.pressButton('Assets');
  await preview.pressButton(/^Van 3/);
  await preview.saveScreenshots('asset-fault');
  await preview.pressButton(/^View follow-up/);
  await preview.saveScreenshots('follow-up');
}

async function captureAbsences(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('Open menu');
  await preview.pressButton('Time away');
  await preview.saveScreenshots('time-away');
  await preview.pressButton('Add time away');
  await preview.saveScreenshots('time-away-editor');
}

export default async function captureCollaboration(preview: Preview) {
  await captureDiscussion(preview);
  await captureAllTasks(preview);
  await captureFaults(preview);
  await captureAbsences(preview);
}
