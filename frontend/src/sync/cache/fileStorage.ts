/**
 * Key-value storage with one file per key. AsyncStorage is too small for the cache: on Android it
 * holds about 2 MB a value and 6 MB in all.
 */
import type { AsyncStorage } from '@tanstack/react-query-persist-client';

import type { DeviceAdapters } from '../../device/DeviceAdapters';
import { createSerialQueue } from '../../utils/serialQueue';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

export interface FileStorage extends AsyncStorage {
  /** Resolves when earlier calls have finished. Later writes are ignored. */
  close: () => Promise<void>;
}

const KEY_SEPARATOR = '\n';

function parseEntry(text: string): [key: string, value: string] {
  const separatorIndex = text.indexOf(KEY_SEPARATOR);
  return [text.slice(0, separatorIndex), text.slice(separatorIndex + 1)];
}

export function createFileStorage(device: DeviceAdapters, directoryName: string): FileStorage {
  const { files } = device;
  const runSerially = createSerialQueue();
  let isClosed = false;

  async function getFileName(key: string): Promise<string> {
    return `${directoryName}/${await device.createDigest(key)}`;
  }

  return {
    getItem: (key) =>
      runSerially(async () => {
        const text = await files.readText(await getFileName(key));
        return text === null ? null : parseEntry(text)[1];
      }),
    setItem: (key, value) =>
      runSerially(async () => {
        if (!isClosed) await files.writeText(await getFileName(key), key + KEY_SEPARATOR + value);
      }),
    removeItem: (key) => runSerially(async () => files.deleteFile(await getFileName(key))),
    entries: async () => {
      const entries: [string, string][] = [];
      for (const fileName of await files.listFiles(directoryName)) {
        const text = await files.readText(fileName);
        if (text !== null) entries.push(parseEntry(text));
        await yieldToEventLoop();
      }
      return entries;
    },
    close: () =>
      runSerially(() => {
        isClosed = true;
        return Promise.resolve();
      }),
  };
}
