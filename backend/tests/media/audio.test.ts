/** Audio upload and download. The files in fixtures/ are a tone or silence, encoded by ffmpeg. */
import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createTestWav } from '../support/audio.js';
import { uploadTestFile } from '../support/media.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { employee } = await createTestWorkspace(server);

function readFixture(fileName: string) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

const M4A = readFixture('aac-2s-m4a-brand.m4a');
const MP42 = readFixture('aac-2s-mp42-brand.m4a');

describe('POST /media with audio', () => {
  it.each([
    ['AAC with the M4A brand', 'audio/x-m4a', M4A],
    ['AAC with the mp42 brand', 'audio/mp4', MP42],
    ['WAV', 'audio/wav', createTestWav(2)],
  ])('detects %s by content and serves it as %s', async (_name, contentType, content) => {
    const { body } = await uploadTestFile(employee, content).expect(201);

    expect(body.type).toBe('audio');
    expect(body.durationMs / 1000).toBeCloseTo(2, 1);
    const response = await employee.api.get(`/media/${body.mediaKey}`).responseType('blob');
    expect(response.type).toBe(contentType);
    expect(response.body).toEqual(content);
  });

  it.each([
    ['120 s of AAC with its encoder padding', readFixture('aac-120s.m4a')],
    ['121 s of WAV', createTestWav(121)],
  ])('accepts %s', async (_name, content) => {
    const { body } = await uploadTestFile(employee, content).expect(201);

    expect(body.durationMs).toBeGreaterThan(120_000);
  });

  it.each([
    ['AUDIO_TOO_LONG', '125 s of AAC', readFixture('aac-125s.m4a')],
    ['AUDIO_TOO_LONG', '121.1 s of WAV', createTestWav(121.1)],
    ['UNSUPPORTED_MEDIA', 'a video with an audio track', readFixture('video-with-audio.mp4')],
    ['UNSUPPORTED_MEDIA', 'an m4a file truncated before its index', M4A.subarray(0, 2500)],
    ['UNSUPPORTED_MEDIA', 'an m4a file truncated after its index', MP42.subarray(0, 2500)],
    ['UNSUPPORTED_MEDIA', 'a WAV file without samples', createTestWav(0)],
  ])('returns 422 %s for %s', async (expectedCode, _name, content) => {
    const { body } = await uploadTestFile(employee, content).expect(422);

    expect(body.error.code).toBe(expectedCode);
  });

  it('ignores the declared content type and file name', async () => {
    const { body } = await employee.api
      .post('/media')
      .attach('file', Buffer.from('not audio'), { filename: 'note.m4a', contentType: 'audio/mp4' })
      .expect(422);

    expect(body.error.code).toBe('UNSUPPORTED_MEDIA');
  });
});

describe('GET /media/:key with Range', () => {
  async function requestRange(range: string) {
    const { body } = await uploadTestFile(employee, M4A).expect(201);
    return employee.api.get(`/media/${body.mediaKey}`).set('Range', range).responseType('blob');
  }

  it.each([
    ['bytes=0-1', 0, 2],
    ['bytes=1000-', 1000, M4A.length],
    ['bytes=-500', M4A.length - 500, M4A.length],
  ])('returns 206 for %s', async (range, start, end) => {
    const response = await requestRange(range);

    expect(response.status).toBe(206);
    expect(response.headers['content-range']).toBe(`bytes ${start}-${end - 1}/${M4A.length}`);
    expect(response.body).toEqual(M4A.subarray(start, end));
  });

  it('returns 416 with the file size when the range starts after the end', async () => {
    const response = await requestRange(`bytes=${M4A.length}-`);

    expect(response.status).toBe(416);
    expect(response.headers['content-range']).toBe(`bytes */${M4A.length}`);
  });
});

describe('Cache-Control', () => {
  it('is no-store for a JSON response', async () => {
    const response = await employee.api.get('/me').expect(200);

    expect(response.get('Cache-Control')).toBe('no-store');
  });

  it('lets the client cache a media file', async () => {
    const { body } = await uploadTestFile(employee, M4A).expect(201);

    const response = await employee.api.get(`/media/${body.mediaKey}`).expect(200);

    expect(response.get('Cache-Control')).toBe('private, max-age=31536000, immutable');
  });
});
