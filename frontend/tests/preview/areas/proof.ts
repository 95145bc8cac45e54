/** A month of van checks with a failure, a missed day and a day not done, on screen and as PDFs. */
import { openAsBlob } from 'node:fs';

import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';

import type { Task } from '../../../src/api';
import type { ApiSession } from '../../support/server/apiSession';
import { SAMPLE_PHOTO_PATH, type Preview } from '../Preview';

/** Not the demo's first employee, whose lists the other areas show. */
const DRIVER_PHONE = '+12025550106';
const ASSET_NAME = 'Chilled van';
const DAY_COUNT = 31;
const DAY_INDEXES = { failed: 0, missed: 1, notDone: 2, late: 3, deleted: 4 };
const FIRST_DUE_AT = addDays(new Date().setHours(7, 0, 0, 0), -DAY_COUNT);

const CHECKLIST_ITEMS = [
  { label: 'Brakes', kind: 'pass_fail', required: true },
  { label: 'Fridge', kind: 'number', required: true, unit: '°C', expectedMin: 0, expectedMax: 5 },
  { label: 'Load area', kind: 'photo' },
];

async function uploadPhoto({ api }: ApiSession, source: string): Promise<string> {
  const form = new FormData();
  form.set('source', source);
  form.set('file', await openAsBlob(SAMPLE_PHOTO_PATH));
  return (await api.post('/media', form)).data.mediaKey;
}

async function createAnswers(driver: ApiSession, dayIndex: number) {
  if (dayIndex !== DAY_INDEXES.failed)
    return [{ result: 'pass' }, { numberValue: 2 + (dayIndex % 3) }];
  return [
    { result: 'fail', note: 'The pedal is soft.', photoKey: await uploadPhoto(driver, 'camera') },
    {
      numberValue: 9,
      note: 'Moved the load to Van 2.',
      photoKey: await uploadPhoto(driver, 'camera'),
    },
    { photoKey: await uploadPhoto(driver, 'library') },
  ];
}

async function submitCheck(driver: ApiSession, task: Task, dayIndex: number) {
  const { api } = driver;
  const performedAt = addMinutes(task.dueAt, dayIndex === DAY_INDEXES.late ? 95 : -20);
  if (dayIndex === DAY_INDEXES.notDone) {
    await api.post(`/tasks/${task.id}/not-done`, { reason: 'In the garage', performedAt });
    return;
  }
  for (const [index, answer] of (await createAnswers(driver, dayIndex)).entries()) {
    const itemId = task.checklistItems[index]!.id;
    await api.patch(`/tasks/${task.id}/checklist-items/${itemId}`, { ...answer, performedAt });
  }
  await api.post(`/tasks/${task.id}/submit`, { performedAt });
}

/** Today's check, the last one, stays open. */
async function createChecks(preview: Preview, driver: ApiSession) {
  const { data: me } = await driver.api.get('/me');
  const { api } = await preview.server.getSession('admin');
  const { data: asset } = await api.post('/assets', { name: ASSET_NAME, type: 'vehicle' });
  const { data: sops } = await api.get('/sops');
  for (let dayIndex = 0; dayIndex <= DAY_COUNT; dayIndex += 1) {
    const dueAt = addDays(FIRST_DUE_AT, dayIndex);
    const { data: task } = await api.post<Task>('/tasks', {
      title: 'Morning van check',
      assigneeId: me.member.id,
      assetId: asset.id,
      sopId: sops.items[0].id,
      dueAt,
      performedAt: addDays(dueAt, -1),
      checklistItems: CHECKLIST_ITEMS,
    });
    if (dayIndex === DAY_INDEXES.missed || dayIndex === DAY_COUNT) continue;
    if (dayIndex === DAY_INDEXES.deleted) {
      await api.delete(`/tasks/${task.id}`);
      continue;
    }
    await submitCheck(driver, task, dayIndex);
    if (dayIndex === DAY_INDEXES.late)
      await api.patch(`/tasks/${task.id}`, { dueAt: addMinutes(dueAt, 120) });
    await api.post(`/tasks/${task.id}/approve`, {});
  }
}

async function captureExports(preview: Preview) {
  await preview.openApp('manager');
  await preview.pressButton('Open menu');
  await preview.pressButton('Assets');
  await preview.pressButton(new RegExp(`^${ASSET_NAME}`));
  await preview.saveScreenshots('asset-faults');
  await preview.pressButton(/^Morning van check/);
  await preview.saveScreenshots('take-task');
  await preview.pressButton('Back');
  await preview.pressButton('Proof of checks');
  await preview.pressButton('From');
  await preview.fillField('From', format(FIRST_DUE_AT, 'yyyy-MM-dd'));
  await preview.pressButton('Done');
  await preview.saveScreenshots('report');
  await preview.savePdf('Export PDF', 'report');
  await preview.page.getByText('Not done', { exact: true }).last().click();
  await preview.saveScreenshots('not-done');
  await preview.pressButton('Back');
  await preview.page
    .getByText(/flagged/)
    .last()
    .click();
  await preview.saveScreenshots('approved-failure');
  await preview.pressButton('More actions');
  await preview.savePdf('Export proof (PDF)', 'task');
}

async function captureFailedCheck(preview: Preview, driver: ApiSession) {
  await preview.openApp(driver);
  await preview.pressButton(/Morning van check/);
  await preview.saveScreenshots('fault-warnings');
  await preview.pressControl('radio', 'Fail: Brakes');
  await preview.scrollToText('Checklist');
  await preview.saveScreenshots('failed-check');
}

export default async function captureProof(preview: Preview) {
  const driver = await preview.server.createSession(DRIVER_PHONE);
  await createChecks(preview, driver);
  await captureExports(preview);
  await captureFailedCheck(preview, driver);
}
