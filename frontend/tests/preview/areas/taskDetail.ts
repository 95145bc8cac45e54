/** Doing, submitting, reviewing and proving a task. */
import type { Preview } from '../Preview';

const TASK_TITLE = 'Chilled van handover';

const CHECKLIST_ITEMS = [
  { label: 'Load area is swept and dry', kind: 'tick', required: true },
  {
    label: 'Fridge temperature',
    kind: 'number',
    required: true,
    unit: '°C',
    min: -30,
    max: 40,
    expectedMin: 0,
    expectedMax: 5,
  },
  { label: 'Door seals', kind: 'pass_fail', required: true },
  { label: 'Load area', kind: 'photo', required: true },
  { label: 'Fuel level', kind: 'choice', options: ['Full', 'Half', 'Low'] },
  { label: 'Handed over to', kind: 'text' },
];

async function assignHandover(preview: Preview) {
  const { data: me } = await (await preview.server.getSession('employee')).api.get('/me');
  const { api } = await preview.server.getSession('manager');
  await api.post('/tasks', {
    title: TASK_TITLE,
    description: 'Do this with the next driver, before the keys change hands.',
    assigneeId: me.member.id,
    dueAt: new Date(new Date().setHours(23, 59, 0, 0)).toISOString(),
    recurrence: 'daily',
    checklistItems: CHECKLIST_ITEMS,
  });
}

async function captureWork(preview: Preview) {
  await preview.openApp('employee');
  await preview.pressButton(new RegExp(TASK_TITLE));
  await preview.saveScreenshots('open');
  await preview.pressControl('checkbox', 'Load area is swept and dry');
  await preview.fillField('Fridge temperature', '140');
  await preview.saveScreenshots('out-of-range');
  await preview.fillField('Fridge temperature', '9');
  await preview.fillField('Action taken: Fridge temperature', 'Moved the load to Van 2.');
  await preview.pressControl('radio', 'Pass: Door seals');
  await preview.saveScreenshots('flagged-reading');
  await preview.setOnline(false);
  await preview.pickFile('Take photo: Load area');
  await preview.pressControl('radio', /^Half:/);
  await preview.fillField('Handed over to', 'Lena');
  await preview.saveScreenshots('offline');
  await preview.setOnline(true);
  await preview.pressButton('View photo: Load area');
  await preview.saveScreenshots('photo-viewer');
  await preview.pressButton('Close photo');
}

async function captureSubmission(preview: Preview) {
  await preview.pressButton('More actions');
  await preview.saveScreenshots('menu');
  await preview.pressButton('Mark as not done');
  await preview.saveScreenshots('not-done');
  await preview.pressButton('Close');
  await preview.pressButton('Submit');
  await preview.fillField('Note', 'The fridge needs a service.');
  await preview.pickFile('Choose from library: Submission');
  await preview.saveScreenshots('submit');
  await preview.pressButton('Submit for review');
  await preview.saveScreenshots('submitted');
}

async function captureReview(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('Open menu');
  await preview.pressButton('Review');
  await preview.pressButton('Select all');
  await preview.saveScreenshots('review');
  await preview.pressControl('tab', /Queries/);
  await preview.saveScreenshots('review-queries');
  await preview.pressControl('tab', /Submissions/);
  await preview.pressButton(new RegExp(TASK_TITLE));
  await preview.saveScreenshots('decision');
  await preview.pressButton('Return');
  await preview.saveScreenshots('return');
  await preview.pressButton('Close');
  await preview.pressButton('More actions');
  await preview.pressButton('History');
  await preview.saveScreenshots('history');
  await preview.pressButton('Back');
  await preview.pressButton('More actions');
  await preview.pressButton('Proof for a date range');
  await preview.saveScreenshots('proof');
}

export default async function captureTaskDetail(preview: Preview) {
  await assignHandover(preview);
  await captureWork(preview);
  await captureSubmission(preview);
  await captureReview(preview);
}
