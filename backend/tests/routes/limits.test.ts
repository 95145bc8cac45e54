import { crc32 } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { createTestWav } from '../support/audio.js';
import { createTestImage, uploadTestPhoto } from '../support/media.js';
import { createFixture } from '../support/routes/fixture.js';
import { getOperation } from '../support/routes/operations.js';
import {
  createRouteClient,
  startRouteServer,
  type CallResult,
} from '../support/routes/routeClient.js';
import { createTestMember } from '../support/workspaces.js';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const { server, credentials } = await startRouteServer();
const fixture = await createFixture(server, { credentials, label: 'Own' });
const members = await Promise.all(
  Array.from({ length: 201 }, () => createTestMember(server, fixture.workspaceId)),
);
const photoKeys = await Promise.all(
  Array.from({ length: 11 }, () => uploadTestPhoto(fixture.admin)),
);
const jpeg = await createTestImage().jpeg().toBuffer();
const { callOperation } = await createRouteClient(server, fixture);

function sendValue(operationId: string, fieldPath: string, value: unknown) {
  return callOperation(getOperation(operationId), { [fieldPath]: value });
}

function uploadFile(content: Buffer) {
  return sendValue('uploadMedia', 'body.file', new Blob([new Uint8Array(content)]));
}

function expectStored({ status, text, changedRows }: CallResult, expectedTexts: string[]) {
  expect(status, text.slice(0, 200)).toBeLessThan(300);
  const storedText = changedRows.filter((row) => !row.startsWith('+ task_events')).join();
  expect(expectedTexts.filter((expectedText) => !storedText.includes(expectedText))).toEqual([]);
}

function expectRefused(
  { status, text, changedRows }: CallResult,
  expectedStatus: number,
  limit: number,
) {
  expect(status).toBe(expectedStatus);
  expect(text).toMatch(new RegExp(`\\b${limit}\\b`));
  expect(changedRows).toEqual([]);
}

describe('text', () => {
  // An emoji is one character of 2 UTF-16 code units and 4 bytes.
  it.each([
    ['createTask', 'body.title', 120],
    ['createAsset', 'body.name', 120],
    ['createTask', 'body.checklistItems.0.label', 120],
    ['createTask', 'body.description', 10_000],
    ['createComment', 'body.body', 10_000],
    ['submitTask', 'body.note', 10_000],
    ['raiseTaskQuery', 'body.text', 10_000],
    ['createSop', 'body.steps.0.text', 10_000],
  ])('limits %s %s to %i characters', async (operationId, fieldPath, limit) => {
    const text = '🚚'.repeat(limit);
    expectStored(await sendValue(operationId, fieldPath, text), [text]);
    expectRefused(await sendValue(operationId, fieldPath, `${text}a`), 422, limit);
  });

  it.each([
    ['createTask', 'body.title', 3],
    ['createAsset', 'body.name', 1],
  ])(
    'requires %s %s to have %i characters after trimming',
    async (operationId, fieldPath, limit) => {
      const text = 'ü'.repeat(limit);
      expectStored(await sendValue(operationId, fieldPath, text), [text]);
      expectRefused(await sendValue(operationId, fieldPath, ` ${text.slice(1)} `), 422, limit);
    },
  );

  it('limits a playbook page to 500 KB', async () => {
    const limit = 500 * KILOBYTE;
    const html = 'ü'.repeat(limit / 2);
    expectStored(await sendValue('createPlaybookPage', 'body.bodyHtml', html), [html]);
    expectRefused(await sendValue('createPlaybookPage', 'body.bodyHtml', `${html}a`), 422, limit);
  });

  it('limits a JSON body to 2 MB', async () => {
    const limit = 2 * MEGABYTE;
    const json = '{"displayName":"Padded"}'.padStart(limit);
    expectStored(await sendValue('updateMe', 'body', new Blob([json])), ['Padded']);
    expectRefused(await sendValue('updateMe', 'body', new Blob([json, ' '])), 413, limit);
  });
});

describe('instants', () => {
  it('limits the year in UTC to 2000..2199', async () => {
    const sendDueAt = (dueAt: string) => sendValue('createTask', 'body.dueAt', dueAt);
    expect(await sendDueAt('2000-01-01T00:00:00Z')).toMatchObject({ status: 201 });
    expectRefused(await sendDueAt('2000-01-01T00:00:00+01:00'), 422, 2000);
    expectRefused(await sendDueAt('2199-12-31T23:30:00-01:00'), 422, 2199);
  });
});

describe('lists', () => {
  const labels = Array.from({ length: 501 }, (_, index) => `Entry ${index}.`);

  it.each<[string, string, number, string[], (text: string) => unknown]>([
    ['createTask', 'body.checklistItems', 500, labels, (label) => ({ label, kind: 'tick' })],
    ['createChecklistTemplate', 'body.items', 500, labels, (label) => ({ label, kind: 'tick' })],
    ['createSop', 'body.steps', 200, labels, (text) => ({ text })],
    ['createTask', 'body.followerIds', 200, members.map(({ id }) => id), (id) => id],
    ['submitTask', 'body.photoKeys', 10, photoKeys, (key) => key],
  ])('limits %s %s to %i items', async (operationId, fieldPath, limit, texts, createItem) => {
    const sendItems = (count: number) =>
      sendValue(operationId, fieldPath, texts.slice(0, count).map(createItem));
    expectStored(await sendItems(limit), texts.slice(0, limit));
    expectRefused(await sendItems(limit + 1), 422, limit);
  });

  it.each([
    [undefined, 50],
    [200, 200],
  ])('answers limit %s with %i items', async (limit, expectedCount) => {
    const { text } = await sendValue('listMembers', 'query.limit', limit);
    expect(JSON.parse(text).items).toHaveLength(expectedCount);
  });

  it('refuses a page of 201 items', async () => {
    expectRefused(await sendValue('listMembers', 'query.limit', 201), 422, 200);
  });
});

describe('media', () => {
  it.each([
    ['a photo', jpeg],
    ['audio', createTestWav(2)],
  ])('limits %s to 10 MB', async (_kind, content) => {
    const limit = 10 * MEGABYTE;
    expect(await uploadFile(Buffer.concat([content], limit))).toMatchObject({ status: 201 });
    expectRefused(await uploadFile(Buffer.concat([content], limit + 1)), 413, limit);
  });

  it('limits audio to 120 s with 1 s of tolerance', async () => {
    expectStored(await uploadFile(createTestWav(121)), ['121000']);
    expectRefused(await uploadFile(createTestWav(121.01)), 422, 120);
  });

  it('accepts a photo of 50 megapixels', async () => {
    const content = await createTestImage(10_000, 5000).jpeg({ optimiseCoding: false }).toBuffer();
    expect(await uploadFile(content)).toMatchObject({ status: 201 });
  });

  it.each([
    [10_000, 5001],
    [100_000, 100_000],
  ])('refuses a small PNG file that declares %i x %i pixels', async (width, height) => {
    const png = await createTestImage().png().toBuffer();
    // The IHDR chunk spans bytes 12..28, and its checksum follows it.
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expectRefused(await uploadFile(png), 422, 50_000_000);
  });

  it.each(['jpeg', 'png', 'webp'] as const)('refuses a truncated %s file', async (format) => {
    const content = await createTestImage(400, 300).toFormat(format).toBuffer();
    for (const fraction of [0.01, 0.1, 0.5, 0.9]) {
      const result = await uploadFile(content.subarray(0, content.length * fraction));
      expect(result).toMatchObject({ errorCode: 'UNSUPPORTED_MEDIA', changedRows: [] });
    }
  });
});

describe('CSV import', () => {
  const previewCsv = (text: string) => sendValue('previewImport', 'body.file', new Blob([text]));

  function createCsv(rowCount: number) {
    const rows = Array.from({ length: rowCount }, (_, index) => `Van ${index},vehicle,`);
    return ['Name,Type,Remarks', ...rows].join('\n');
  }

  it('limits a file to 5 MB', async () => {
    const limit = 5 * MEGABYTE;
    const { text } = await previewCsv(createCsv(1).padEnd(limit, 'a'));
    expect(JSON.parse(text)).toMatchObject({ newRowCount: 1, errorCount: 0 });
    expectRefused(await previewCsv(createCsv(1).padEnd(limit + 1, 'a')), 413, limit);
  });

  it('limits a file to 10,000 rows', async () => {
    const { text } = await previewCsv(createCsv(10_000));
    expect(JSON.parse(text)).toMatchObject({ newRowCount: 10_000, errorCount: 0 });
    expectRefused(await previewCsv(createCsv(10_001)), 422, 10_000);
  });
});
