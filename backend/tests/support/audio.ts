/** Generates and uploads audio for tests. */
import { uploadTestFile } from './media.js';
import type { TestMember } from './workspaces.js';

const SAMPLE_RATE = 8000;
const HEADER_BYTE_COUNT = 44;

/** Silence, as 8-bit mono PCM. */
export function createTestWav(durationSeconds: number) {
  const samples = Buffer.alloc(Math.round(durationSeconds * SAMPLE_RATE), 128);
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/** Returns the media key of a 2-second clip. */
export async function uploadTestAudio(member: TestMember): Promise<string> {
  return (await uploadTestFile(member, createTestWav(2)).expect(201)).body.mediaKey;
}
