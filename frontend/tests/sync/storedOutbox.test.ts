/** Today's app and server accept the outbox that format version 1 stored. */
import { randomUUID } from 'node:crypto';

import type { TaskChange } from '../../src/sync/outbox/operation';
import { fetchTask } from '../support/assignedTasks';
import { createTestSop } from '../support/content';
import storedFiles from '../support/fixtures/outboxVersion1.json';
import { startHeadlessApp, type HeadlessApp } from '../support/HeadlessApp';
import { createTestWorkspace } from '../support/workspace';

/** A new type of change fails to compile until it is listed here, and then needs a fixture entry. */
const CHANGE_TYPES: Record<TaskChange['type'], true> = {
  create: true,
  edit: true,
  delete: true,
  start: true,
  answerItem: true,
  addAttachment: true,
  removeAttachment: true,
  submit: true,
  reportNotDone: true,
  approve: true,
  return: true,
  delegate: true,
  take: true,
  follow: true,
  unfollow: true,
  comment: true,
  raiseQuery: true,
  resolveQuery: true,
};

const FIXTURE_ID_PATTERN = /\b[a-z]+-\d+\b/g;
const FIXTURE_PERFORMED_AT = '2027-01-08T06:05:00.000Z';

/** Writes the fixture as performed now. Each id becomes its entry in `uuids`, or a new UUID. */
async function writeStoredOutbox({ device }: HeadlessApp, uuids: Record<string, string>) {
  const replaceIds = (text: string) =>
    text.replace(FIXTURE_ID_PATTERN, (id) => (uuids[id] ??= randomUUID()));
  const performedAt = new Date().toISOString();
  for (const [name, content] of Object.entries(storedFiles)) {
    const text = JSON.stringify(content).replaceAll(FIXTURE_PERFORMED_AT, performedAt);
    await device.files.writeText(replaceIds(name), replaceIds(text));
  }
  const photoName = replaceIds('members/member-1/uploads/photo-1.jpg');
  await device.files.copyFile(device.photos.createPhoto().uri, photoName);
}

it('has a stored operation of every type', () => {
  const storedTypes = Object.values(storedFiles).map(({ change }) => change.type);

  expect(new Set(storedTypes)).toEqual(new Set(Object.keys(CHANGE_TYPES)));
});

it('delivers the stored operations, and keeps the one that was refused', async () => {
  const { admin, employee } = await createTestWorkspace();
  const app = await startHeadlessApp(admin);
  const { data: asset } = await admin.api.post('/assets', { name: 'Forklift 1', type: 'vehicle' });
  const sop = await createTestSop(admin);
  const taskId = randomUUID();
  await writeStoredOutbox(app, {
    'member-1': admin.id,
    'member-2': employee.id,
    'asset-1': asset.id,
    'sop-1': sop.id,
    'task-1': taskId,
  });

  await app.restart();
  await app.runtime.synchronize();

  expect(app.listOperations()).toMatchObject([
    { change: { type: 'delete' }, failure: { code: 'FORBIDDEN' } },
  ]);
  expect(await fetchTask(admin, taskId)).toMatchObject({
    description: 'Bay 2',
    status: 'approved',
    assigneeId: admin.id,
    submittedNote: 'All done',
    checklistItems: [{ label: 'Tyre pressure', numberValue: 42 }],
    attachments: [{ type: 'image' }],
    comments: [{ body: 'Left fork is worn' }],
    queries: [{ text: 'Which gauge?', answer: 'The red one' }],
  });
});
