/** The file, sharing and document picker adapters, on an in-memory file system. */
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoDocuments } from '../../src/device/expo/expoDocuments';
import { expoFiles } from '../../src/device/expo/expoFiles';
import { expoSharing } from '../../src/device/expo/expoSharing';
import { File, fileSystem, resetFileSystem } from '../support/mocks/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/mocks/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetFileSystem);

async function crashDuringOverwrite(completedStepCount: number) {
  await expoFiles.writeText('outbox/1.json', 'old');
  fileSystem.remainingStepCount = completedStepCount;
  await expect(expoFiles.writeText('outbox/1.json', 'new')).rejects.toThrow('Simulated crash');
  fileSystem.remainingStepCount = Infinity;
}

describe.each([0, 1, 2, 3, 4])('after a crash at step %i of an overwrite', (completedStepCount) => {
  beforeEach(() => crashDuringOverwrite(completedStepCount));

  it('lists the file once, with its whole old or new content', async () => {
    expect(await expoFiles.listFiles('outbox')).toEqual(['outbox/1.json']);
    expect(['old', 'new']).toContain(await expoFiles.readText('outbox/1.json'));
  });

  it('accepts the next write', async () => {
    await expoFiles.writeText('outbox/1.json', 'newest');

    expect(await expoFiles.readText('outbox/1.json')).toBe('newest');
  });

  it('does not restore the file once it is deleted', async () => {
    await expoFiles.deleteFile('outbox/1.json');

    expect(await expoFiles.listFiles('outbox')).toEqual([]);
  });
});

describe('expoFiles', () => {
  it('treats missing files and directories as empty', async () => {
    await expoFiles.deleteFile('missing/1.json');
    await expoFiles.deleteDirectory('missing');

    expect(await expoFiles.readText('missing/1.json')).toBeNull();
    expect(await expoFiles.listFiles('missing')).toEqual([]);
  });

  it('lists files in name order, without subdirectories', async () => {
    for (const name of ['a/2', 'a/1', 'a/b/3']) await expoFiles.writeText(name, 'text');

    expect(await expoFiles.listFiles('a')).toEqual(['a/1', 'a/2']);
  });

  it('copies a cache file into the documents directory', async () => {
    new File('/cache/photo.jpg').write('pixels');

    await expoFiles.copyFile('/cache/photo.jpg', 'uploads/1.jpg');

    expect(new File(expoFiles.resolveUri('uploads/1.jpg')).textSync()).toBe('pixels');
  });

  it('leaves no partial file when a download is interrupted', async () => {
    File.downloadFileAsync.mockImplementation((_url, destination) => {
      destination.write('half');
      return Promise.reject(new Error('Connection lost'));
    });

    await expect(expoFiles.downloadFile('https://example.com/1', 'media/1', {})).rejects.toThrow();

    expect(expoFiles.hasFile('media/1')).toBe(false);
  });

  it('appends an upload part in the form that React Native sends from disk', async () => {
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append');
    new File('/cache/1.jpg').write('pixels');

    await expoFiles.appendUploadPart(formData, 'file', {
      uri: '/cache/1.jpg',
      mimeType: 'image/jpeg',
    });

    expect(append).toHaveBeenCalledWith('file', {
      uri: '/cache/1.jpg',
      name: '1.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('expoSharing', () => {
  it('shares a CSV file with its byte-order mark', async () => {
    await expoSharing.shareTextFile({
      fileName: 'kpis.csv',
      mimeType: 'text/csv',
      text: '\uFEFFZoë',
    });

    expect(shareAsync).toHaveBeenLastCalledWith('/cache/kpis.csv', { mimeType: 'text/csv' });
    expect(new File('/cache/kpis.csv').textSync()).toBe('\uFEFFZoë');
  });

  it('replaces path separators in the name of a shared PDF', async () => {
    new File('/cache/printed.pdf').write('pdf');
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: '/cache/printed.pdf', numberOfPages: 1 });

    await expoSharing.sharePdf({ fileName: 'Van 3/A.pdf', html: '<p>Report</p>' });

    expect(shareAsync).toHaveBeenLastCalledWith('/cache/Van 3-A.pdf', {
      mimeType: 'application/pdf',
    });
  });
});

describe('expoDocuments', () => {
  it('measures a picked file whose provider reports no size', async () => {
    new File('/cache/picked').write('a,b');
    const assets = [{ uri: '/cache/picked', name: 'assets.csv', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await expoDocuments.pickCsvFile()).toMatchObject({
      fileName: 'assets.csv',
      sizeBytes: 3,
    });
  });

  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocuments.pickCsvFile()).toBeNull();
  });
});
