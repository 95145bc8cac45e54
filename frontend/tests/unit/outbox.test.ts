/** The outbox on disk. The fixture is what version 1 of the format stored: never edit it. */
import { create as createAxios } from 'axios';

import { sendTaskWrite } from '../../src/services/taskWriteService';
import { getMemberDirectories } from '../../src/sync/directories';
import { findNextOperation } from '../../src/sync/outbox/holdRules';
import { Outbox } from '../../src/sync/outbox/Outbox';
import { overlayComments, overlayTask } from '../../src/sync/overlay/taskOverlay';
import { createFakeFiles, type FakeFiles } from '../support/device/fakeFiles';
import storedFiles from '../support/fixtures/outboxVersion1.json';

const AUTHOR = { id: 'member-1', appRole: 'admin' } as const;
const PHOTO_FILE_NAME = 'members/member-1/uploads/photo-1.jpg';
const ANSWER_FILE_NAME = 'members/member-1/outbox/operation-10.json';

async function createStoredFiles() {
  const files = createFakeFiles();
  for (const [name, content] of Object.entries(storedFiles)) {
    await files.writeText(name, JSON.stringify(content));
  }
  await files.writeText(PHOTO_FILE_NAME, 'photo');
  return files;
}

async function openOutbox(files?: FakeFiles) {
  const outbox = new Outbox(files ?? (await createStoredFiles()), getMemberDirectories(AUTHOR.id));
  await outbox.loadOperations();
  return outbox;
}

describe('an outbox of format version 1', () => {
  it('opens with its work, photo and refusal', async () => {
    const outbox = await openOutbox();
    const operations = outbox.getTaskOperations('task-1');

    expect(overlayTask(null, operations, AUTHOR)).toMatchObject({
      title: 'Forklift check',
      description: 'Bay 2',
      status: 'approved',
      assigneeId: 'member-1',
      followerIds: ['member-2', 'member-1'],
      submittedNote: 'All done',
      checklistItems: [{ label: 'Tyre pressure', numberValue: 42 }],
      attachments: [{ mediaKey: 'photo-1' }],
      queries: [{ text: 'Which gauge?', answer: 'The red one' }],
    });
    expect(overlayComments([], operations, AUTHOR)).toMatchObject([{ body: 'Left fork is worn' }]);
    expect(outbox.findUploadFile('photo-1')).toMatchObject({ mimeType: 'image/jpeg' });
    expect(outbox.getTaskOperations('task-2')).toMatchObject([{ failure: { code: 'FORBIDDEN' } }]);
  });

  it('sends each operation with what was entered', async () => {
    const requests: string[] = [];
    const api = createAxios({
      adapter: (config) => {
        const { performedAt, checklistItems, ...body } = JSON.parse(config.data ?? '{}');
        requests.push(
          [config.method, config.url, ...Object.values(body).flat()].filter(Boolean).join(' '),
        );
        return Promise.resolve({ config, status: 204, statusText: '', headers: {}, data: '' });
      },
    });

    for (const operation of [...(await openOutbox()).getSnapshot().values()].flat()) {
      await sendTaskWrite(api, operation);
    }

    expect(requests).toEqual([
      'post /tasks Forklift check 2027-01-08T17:00:00.000Z asset-1 sop-1 task-1',
      'patch /tasks/task-1 Bay 2 this',
      'post /tasks/task-1/delegate member-2 Off shift member-1',
      'post /tasks/task-1/take member-2',
      'delete /tasks/task-1/followers/member-1',
      'put /tasks/task-1/followers/member-1',
      'post /tasks/task-1/not-done In the garage',
      'post /tasks/task-1/return It is back 2027-01-08T06:05:00.000Z',
      'post /tasks/task-1/start 1',
      'patch /tasks/task-1/checklist-items/item-1 42',
      'post /tasks/task-1/attachments attachment-1 photo-1',
      'delete /tasks/task-1/attachments/attachment-2',
      'post /tasks/task-1/comments comment-1 Left fork is worn',
      'post /tasks/task-1/queries query-1 Which gauge?',
      'post /tasks/task-1/queries/query-1/resolve The red one',
      'post /tasks/task-1/submit All done',
      'post /tasks/task-1/approve Fine',
      'delete /tasks/task-2?scope=future',
    ]);
  });
});

it('deletes an upload that no operation uses', async () => {
  const files = await createStoredFiles();
  await files.writeText('members/member-1/uploads/photo-2.jpg', 'photo');

  await openOutbox(files);

  expect(files.listDescendants('members/member-1/uploads')).toEqual([PHOTO_FILE_NAME]);
});

it.each(['{"formatVersion":2}', '{"formatVer'])(
  'opens and deletes nothing when one file holds %s',
  async (content) => {
    const files = await createStoredFiles();
    await files.writeText('members/member-1/outbox/operation-19.json', content);
    await files.writeText('members/member-1/uploads/photo-2.jpg', 'photo');
    const fileNames = files.listDescendants('members');

    const outbox = await openOutbox(files);

    expect(outbox.getTaskOperations('task-1')).toHaveLength(17);
    expect(files.listDescendants('members')).toEqual(fileNames);
  },
);

it('completes the replacement of a refused value that a crash interrupted', async () => {
  const files = await createStoredFiles();
  const answer = storedFiles[ANSWER_FILE_NAME];
  const failure = { code: 'NUMBER_OUT_OF_RANGE' };
  await files.writeText(ANSWER_FILE_NAME, JSON.stringify({ ...answer, failure }));
  await files.writeText(
    'members/member-1/outbox/correction.json',
    JSON.stringify({ ...answer, id: 'correction' }),
  );

  const operations = (await openOutbox(files)).getTaskOperations('task-1');

  expect(operations[9]).toMatchObject({ id: 'correction', failure: null });
  expect(files.hasFile(ANSWER_FILE_NAME)).toBe(false);
});

describe('the overlay', () => {
  it('adds nothing twice to a task that already has the result', async () => {
    const operations = (await openOutbox()).getTaskOperations('task-1');
    const task = overlayTask(null, operations, AUTHOR);
    const comments = overlayComments([], operations, AUTHOR);

    expect(overlayTask(task, operations, AUTHOR)).toEqual(task);
    expect(overlayComments(comments, operations, AUTHOR)).toEqual(comments);
  });

  it('shows held values and leaves out held transitions', async () => {
    const outbox = await openOutbox();
    await outbox.setFailure(outbox.getTaskOperations('task-1')[9]!, { code: 'FORBIDDEN' });
    const operations = outbox.getTaskOperations('task-1');

    expect(findNextOperation(operations.slice(9))).toBeUndefined();
    expect(overlayTask(null, operations, AUTHOR)).toMatchObject({
      status: 'in_progress',
      checklistItems: [{ numberValue: 42 }],
      attachments: [{ mediaKey: 'photo-1' }],
    });
  });
});
