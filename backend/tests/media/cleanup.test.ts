/** The job that deletes unreferenced media rows and orphaned files. */
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';

import { deleteUnreferencedMedia } from '../../src/services/media/deleteUnreferencedMedia.js';
import { lockMediaKey } from '../../src/services/media/lockMediaKey.js';
import { createTestSop, saveTestSop } from '../support/content.js';
import { waitForBlockedStatement } from '../support/locks.js';
import { createTestImage, uploadTestFile, uploadTestPhoto } from '../support/media.js';
import { answerTestItem, createTestTask } from '../support/tasks.js';
import { START_TIME, startTestServer } from '../support/testServer.js';
import { createTestWorkspace, type TestMember } from '../support/workspaces.js';

const server = await startTestServer();
const { config, mediaStore } = server.dependencies;
const PHOTO_CHECKLIST = { checklistItems: [{ label: 'Forks', kind: 'photo' }] };
let admin: TestMember;

beforeEach(async () => {
  ({ admin } = await createTestWorkspace(server));
});

async function listPaths(key = '') {
  const paths = await readdir(config.MEDIA_DIRECTORY, { recursive: true });
  return paths
    .filter((relativePath) => relativePath.includes(key))
    .map((relativePath) => path.join(config.MEDIA_DIRECTORY, relativePath));
}

/** The file system does not follow the test clock, so every file is first dated `START_TIME`. */
async function runCleanupAfterDays(dayCount: number) {
  const startTime = new Date(START_TIME);
  for (const filePath of await listPaths()) await utimes(filePath, startTime, startTime);
  server.clock.advanceTime(dayCount * millisecondsInDay);
  await deleteUnreferencedMedia(server.dependencies);
}

async function writeFileWithoutRow(workspaceId: string, suffix = '') {
  const key = randomUUID();
  const filePath = mediaStore.getPath({ workspaceId, key, variant: 'original' }) + suffix;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, 'content');
  return key;
}

describe('an unreferenced upload', () => {
  it.each([
    [29, 200, 2],
    [31, 404, 0],
  ])('after %i days answers %i and has %i files', async (dayCount, expectedStatus, fileCount) => {
    const key = await uploadTestPhoto(admin);

    await runCleanupAfterDays(dayCount);

    await admin.api.get(`/media/${key}`).expect(expectedStatus);
    expect(await listPaths(key)).toHaveLength(fileCount);
  });

  it.each([
    ['before', 29],
    ['after', 31],
  ])('is usable when the app repeats it %s its deletion', async (_order, dayCount) => {
    const mediaKey = await uploadTestPhoto(admin);
    const task = await createTestTask(admin, PHOTO_CHECKLIST);
    await runCleanupAfterDays(dayCount);

    const content = await createTestImage().jpeg().toBuffer();
    await uploadTestFile(admin, content, { mediaKey }).expect(201);
    await runCleanupAfterDays(2);

    await answerTestItem(admin, task, { photoKey: mediaKey }).expect(200);
    await admin.api.get(`/media/${mediaKey}`).expect(200);
  });
});

describe('keeps', () => {
  it('a checklist photo, and the one that it replaced', async () => {
    const task = await createTestTask(admin, PHOTO_CHECKLIST);
    const keys = [await uploadTestPhoto(admin), await uploadTestPhoto(admin)];
    for (const photoKey of keys) await answerTestItem(admin, task, { photoKey }).expect(200);

    await runCleanupAfterDays(31);

    for (const key of keys) await admin.api.get(`/media/${key}`).expect(200);
  });

  it('the photo of an earlier SOP version', async () => {
    const mediaKey = await uploadTestPhoto(admin);
    const sop = await createTestSop(admin, { steps: [{ text: 'Tyres', mediaKey }] });
    await saveTestSop(admin, sop, { steps: [{ text: 'Lights' }] }).expect(200);

    await runCleanupAfterDays(31);

    await admin.api.get(`/media/${mediaKey}`).expect(200);
  });

  it('a photo that a new table refers to, even with a cascading foreign key', async () => {
    const key = await uploadTestPhoto(admin);
    await sql`
      create table logos (
        workspace_id uuid, logo_key uuid,
        foreign key (workspace_id, logo_key) references media on delete cascade
      )`.execute(server.db);
    await sql`insert into logos values (${admin.workspaceId}, ${key})`.execute(server.db);

    await runCleanupAfterDays(31);

    await admin.api.get(`/media/${key}`).expect(200);
  });

  it('the files of a workspace that this database does not know', async () => {
    const key = await writeFileWithoutRow(randomUUID());

    await runCleanupAfterDays(31);

    expect(await listPaths(key)).toHaveLength(1);
  });

  it('the file of an upload that commits during the cleanup', async () => {
    const key = await writeFileWithoutRow(admin.workspaceId);
    const upload = await server.db.startTransaction().execute();
    await lockMediaKey(upload, key);
    await sql`
      insert into media (workspace_id, key, type, content_type, byte_count, created_by, created_at)
      values (${admin.workspaceId}, ${key}, 'audio', 'audio/mp4', 7, ${admin.id}, now())`.execute(
      upload,
    );

    const cleanup = runCleanupAfterDays(31);
    await waitForBlockedStatement(server.db);
    await upload.commit().execute();
    await cleanup;

    expect(await listPaths(key)).toHaveLength(1);
  });
});

it.each([
  ['a complete file', ''],
  ['a temporary file', '.1234.tmp'],
])('deletes %s that a crash left without a row', async (_kind, suffix) => {
  const key = await writeFileWithoutRow(admin.workspaceId, suffix);

  await runCleanupAfterDays(29);
  expect(await listPaths(key)).toHaveLength(1);

  await runCleanupAfterDays(2);
  expect(await listPaths(key)).toEqual([]);
});

it('deletes the files that remain of a deleted workspace', async () => {
  const id = randomUUID();
  await writeFileWithoutRow(id);
  await server.db.insertInto('deletedWorkspaces').values({ id }).execute();

  await runCleanupAfterDays(0);

  expect(await listPaths(id)).toEqual([]);
});

it('finds a foreign key to media on every column that is named like a media key', async () => {
  const { rows } = await sql`
    select relname, attname from pg_attribute join pg_class on pg_class.oid = attrelid
    where relkind = 'r' and attname ~ '(media|photo|image|audio|logo|avatar|file)_keys?$'
      and not exists (
        select from pg_constraint
        where conrelid = attrelid and attnum = any(conkey) and confrelid = 'media'::regclass
      )`.execute(server.db);

  expect(rows).toEqual([]);
});
