/** Uploads to a full or read-only media directory. Permission bits would not stop root. */
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import fs, { readdir } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { createTestImage, uploadTestFile } from '../support/media.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const writeFile = vi.spyOn(fs, 'writeFile');
syncBuiltinESMExports();

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const photo = await createTestImage().jpeg().toBuffer();

describe.each(['ENOSPC', 'EROFS'])('an upload that fails with %s', (code) => {
  async function sendFailingUpload() {
    const { employee } = await createTestWorkspace(server);
    writeFile.mockImplementationOnce((filePath) => {
      if (code === 'ENOSPC') writeFileSync(filePath as string, photo.subarray(0, 100));
      return Promise.reject(Object.assign(new Error(code), { code }));
    });
    const mediaKey = randomUUID();
    return { employee, mediaKey, response: await uploadTestFile(employee, photo, { mediaKey }) };
  }

  it('answers a retryable 503 that names the cause', async () => {
    const { response } = await sendFailingUpload();

    expect([response.status, response.get('Retry-After')]).toEqual([503, '60']);
    expect(response.body.error).toEqual({
      code: 'MEDIA_STORE_UNAVAILABLE',
      message: expect.stringContaining('MEDIA_DIRECTORY is full or not writable'),
    });
  });

  it('leaves no file and no row', async () => {
    const { employee, mediaKey } = await sendFailingUpload();

    const directory = path.join(server.dependencies.config.MEDIA_DIRECTORY, employee.workspaceId);
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
    await employee.api.get(`/media/${mediaKey}`).expect(404);
  });

  it('succeeds when it is retried', async () => {
    const { employee, mediaKey } = await sendFailingUpload();

    await uploadTestFile(employee, photo, { mediaKey }).expect(201);

    await employee.api.get(`/media/${mediaKey}`).expect(200);
  });
});
