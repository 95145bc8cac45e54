/** Generates and uploads photos for tests. */
import sharp from 'sharp';

import type { TestMember } from './workspaces.js';

export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function uploadTestFile(
  member: TestMember,
  content: Buffer,
  fields: Record<string, string> = {},
) {
  return member.api.post('/media').field(fields).attach('file', content, 'upload');
}

/** Returns the media key. */
export async function uploadTestPhoto(member: TestMember): Promise<string> {
  const content = await createTestImage().jpeg().toBuffer();
  return (await uploadTestFile(member, content, { source: 'camera' }).expect(201)).body.mediaKey;
}
