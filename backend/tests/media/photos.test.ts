import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { MAX_MEDIA_BYTES } from '../../src/schemas/media.js';
import { createTestImage, uploadTestFile, uploadTestPhoto } from '../support/media.js';
import { startTestServer } from '../support/testServer.js';
import { createTestWorkspace } from '../support/workspaces.js';

const server = await startTestServer();
const { employee, colleague } = await createTestWorkspace(server);

async function readStoredMetadata(mediaKey: string, variant = 'original') {
  const response = await colleague.api
    .get(`/media/${mediaKey}`)
    .query({ variant })
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

async function uploadImage(
  image: ReturnType<typeof createTestImage>,
  fields: Record<string, string> = {},
) {
  return (await uploadTestFile(employee, await image.toBuffer(), fields).expect(201)).body.mediaKey;
}

describe('POST /media', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'stores a small %s without enlarging it',
    async (format) => {
      const mediaKey = await uploadImage(createTestImage(64, 48).toFormat(format));
      expect(await readStoredMetadata(mediaKey)).toMatchObject({ width: 64, height: 48 });
    },
  );

  it.each([
    ['original', 1600],
    ['thumbnail', 400],
  ])('limits the longest edge of the %s to %i px', async (variant, expectedHeight) => {
    const mediaKey = await uploadImage(createTestImage(1000, 2000).jpeg());
    expect((await readStoredMetadata(mediaKey, variant)).height).toBe(expectedHeight);
  });

  it('applies the EXIF orientation', async () => {
    const mediaKey = await uploadImage(
      createTestImage(64, 48).withMetadata({ orientation: 6 }).jpeg(),
    );
    expect(await readStoredMetadata(mediaKey)).toMatchObject({ width: 48, height: 64 });
  });

  it('removes EXIF data', async () => {
    const mediaKey = await uploadImage(
      createTestImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .jpeg(),
    );
    expect((await readStoredMetadata(mediaKey)).exif).toBeUndefined();
  });

  it('keeps the first content when a mediaKey is repeated', async () => {
    const mediaKey = randomUUID();
    await uploadImage(createTestImage(64, 48).jpeg(), { mediaKey });
    await uploadImage(createTestImage(10, 10).jpeg(), { mediaKey });
    expect((await readStoredMetadata(mediaKey)).width).toBe(64);
  });

  it.each([
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['an empty file', Buffer.alloc(0)],
  ])('returns 422 for %s', async (_case, content) => {
    const response = await uploadTestFile(employee, content).expect(422);
    expect(response.body.error.code).toBe('UNSUPPORTED_MEDIA');
  });

  it('returns 422 for a truncated JPEG', async () => {
    const content = await createTestImage(800, 600).jpeg().toBuffer();
    expect((await uploadTestFile(employee, content.subarray(0, content.length / 2))).status).toBe(
      422,
    );
  });

  it('returns 413 when the file exceeds 10 MB', async () => {
    expect((await uploadTestFile(employee, Buffer.alloc(MAX_MEDIA_BYTES + 1))).status).toBe(413);
  });
});

describe('GET /media/:key', () => {
  it('returns 404 to a member of another workspace', async () => {
    const other = await createTestWorkspace(server);
    expect((await other.admin.api.get(`/media/${await uploadTestPhoto(employee)}`)).status).toBe(
      404,
    );
  });
});
