/** Reading, running, editing and acknowledging SOPs. */
import type { Preview } from '../Preview';

const SOP_TITLE = /Inspect a forklift before use/;

async function openLibrary(preview: Preview) {
  await preview.pressButton('Open menu');
  await preview.pressButton('SOPs');
}

async function captureReading(preview: Preview) {
  await preview.openApp('employee');
  await openLibrary(preview);
  await preview.saveScreenshots('library');
  await preview.pressButton(SOP_TITLE);
  await preview.saveScreenshots('viewer-changes');
  await preview.pressButton('Run step by step');
  await preview.saveScreenshots('run-without-task');
  await preview.pressButton('Add a photo or voice note');
  await preview.saveScreenshots('run-task-picker');
}

async function captureRun(preview: Preview) {
  await preview.openApp('employee');
  await preview.pressButton(/Forklift 2 pre-shift check/);
  await preview.saveScreenshots('task-link');
  await preview.pressButton('Run SOP');
  await preview.pressButton('Record voice note');
  await preview.saveScreenshots('run-recording');
  await preview.pressButton('Stop recording');
  await preview.pickFile('Take photo: Step 1');
  await preview.saveScreenshots('run-captures');
  await preview.pressButton('Next step');
  await preview.pressButton('Next step');
  await preview.saveScreenshots('run-photo-step');
  await preview.pressButton('Back');
  await preview.scrollToText(/^Put on your vest/);
  await preview.saveScreenshots('task-captures');
}

async function captureEditing(preview: Preview) {
  await preview.openApp('manager');
  await openLibrary(preview);
  await preview.pressButton('New SOP');
  await preview.saveScreenshots('new');
  await preview.pressButton('Back');
  await preview.pressButton(SOP_TITLE);
  await preview.saveScreenshots('viewer');
  await preview.pressButton(/^Who has read it/);
  await preview.saveScreenshots('acknowledgements');
  await preview.pressButton('Back');
  await preview.pressButton('More SOP actions');
  await preview.pressButton('Versions');
  await preview.saveScreenshots('versions');
  await preview.pressButton('Back');
  await preview.pressButton('Edit SOP');
  await preview.saveScreenshots('editor');
  await preview.pressButton(/^Edit step 1/);
  await preview.saveScreenshots('step-sheet');
}

export default async function captureSops(preview: Preview) {
  await captureReading(preview);
  await captureRun(preview);
  await captureEditing(preview);
}
