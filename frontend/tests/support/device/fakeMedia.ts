/** Fake camera, microphone and document picker. They produce real files that the server accepts. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AudioAdapter, RecordedAudio } from '../../../src/device/audio';
import type { DocumentsAdapter, PickedDocument } from '../../../src/device/documents';
import type { PhotosAdapter, PhotoSource } from '../../../src/device/photos';
import { createMock } from './createMock';
import type { FakeFiles } from './fakeFiles';

export const SAMPLE_PHOTO = readFileSync(join(__dirname, '../../../dev/samples/photo.jpg'));
const VOICE_NOTE = readFileSync(join(__dirname, '../../../dev/samples/voice-note.m4a'));
const VOICE_NOTE_DURATION_MS = 2000;

export function createFakePhotos(files: FakeFiles) {
  function createPhoto(source: PhotoSource = 'camera') {
    const uri = files.writeCacheFile(`${randomUUID()}.jpg`, SAMPLE_PHOTO);
    return {
      uri,
      mimeType: 'image/jpeg',
      source,
      width: 640,
      height: 480,
      sizeBytes: SAMPLE_PHOTO.length,
    };
  }

  return {
    createPhoto,
    recoverCameraPhoto: createMock<PhotosAdapter['recoverCameraPhoto']>(() =>
      Promise.resolve(null),
    ),
    pickPhotos: createMock<PhotosAdapter['pickPhotos']>((source) =>
      Promise.resolve({ status: 'picked', photos: [createPhoto(source)] }),
    ),
  };
}

export function createFakeAudio(files: FakeFiles) {
  function createRecording() {
    const uri = files.writeCacheFile(`${randomUUID()}.m4a`, VOICE_NOTE);
    const stop = jest.fn();
    const result = new Promise<RecordedAudio>((resolve) => {
      stop.mockImplementation(() =>
        resolve({
          uri,
          mimeType: 'audio/mp4',
          durationMs: VOICE_NOTE_DURATION_MS,
          sizeBytes: VOICE_NOTE.length,
        }),
      );
    });
    return { result, stop };
  }

  return {
    startRecording: createMock<AudioAdapter['startRecording']>(() =>
      Promise.resolve({ status: 'recording', recording: createRecording() }),
    ),
    createPlayer: createMock<AudioAdapter['createPlayer']>((_source, onStatus) => ({
      play: () => onStatus({ state: 'playing', positionMs: 0, durationMs: VOICE_NOTE_DURATION_MS }),
      pause: () => onStatus({ state: 'paused', positionMs: 0, durationMs: VOICE_NOTE_DURATION_MS }),
      release: jest.fn(),
    })),
  };
}

export function createFakeDocuments(files: FakeFiles) {
  let pickedFile: PickedDocument | null = null;

  return {
    pickCsvFile: createMock<DocumentsAdapter['pickCsvFile']>(() => Promise.resolve(pickedFile)),
    setPickedFile: (fileName: string, content: string | Buffer) => {
      const bytes = Buffer.from(content);
      const uri = files.writeCacheFile(fileName, bytes);
      pickedFile = { uri, fileName, mimeType: 'text/csv', sizeBytes: bytes.length };
    },
  };
}
