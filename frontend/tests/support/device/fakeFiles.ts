/** An in-memory file system, keyed by URI, with a documents and a cache directory. */
import axios from 'axios';

import type { FilesAdapter } from '../../../src/device/files';

const CACHE_URI = 'file:///cache/';

export function createFakeFiles() {
  const documents = new Map<string, Buffer>();
  const cache = new Map<string, Buffer>();
  let documentsUri = 'file:///documents/';

  function readUri(uri: string) {
    const isDocument = uri.startsWith(documentsUri);
    const content = isDocument ? documents.get(uri.slice(documentsUri.length)) : cache.get(uri);
    return content ? Promise.resolve(content) : Promise.reject(new Error(`No file at ${uri}`));
  }

  function listDescendants(directoryName: string) {
    return [...documents.keys()].filter((name) => name.startsWith(`${directoryName}/`)).sort();
  }

  const adapter: FilesAdapter = {
    writeText: (name, text) => {
      documents.set(name, Buffer.from(text));
      return Promise.resolve();
    },
    readText: (name) => Promise.resolve(documents.get(name)?.toString() ?? null),
    listFiles: (directoryName) =>
      Promise.resolve(
        listDescendants(directoryName).filter(
          (name) => !name.includes('/', directoryName.length + 1),
        ),
      ),
    hasFile: (name) => documents.has(name),
    deleteFile: (name) => {
      documents.delete(name);
      return Promise.resolve();
    },
    deleteDirectory: (directoryName) => {
      for (const name of listDescendants(directoryName)) documents.delete(name);
      return Promise.resolve();
    },
    copyFile: async (sourceUri, name) => {
      documents.set(name, await readUri(sourceUri));
    },
    resolveUri: (name) => documentsUri + name,
    downloadFile: async (url, name, headers) => {
      const response = await axios.get(url, { headers, responseType: 'arraybuffer' });
      documents.set(name, Buffer.from(response.data));
    },
    appendUploadPart: async (formData, partName, file) => {
      const bytes = new Uint8Array(await readUri(file.uri));
      formData.append(partName, new Blob([bytes], { type: file.mimeType }));
    },
  };

  return {
    ...adapter,
    listDescendants,
    /** Returns the URI of the new file. */
    writeCacheFile: (fileName: string, content: Buffer) => {
      cache.set(CACHE_URI + fileName, content);
      return CACHE_URI + fileName;
    },
    clearCacheDirectory: () => cache.clear(),
    /** Invalidates every document URI, as an iOS app update does. */
    moveDocumentsDirectory: () => {
      documentsUri = documentsUri.replace('file:///', 'file:///moved/');
    },
  };
}

export type FakeFiles = ReturnType<typeof createFakeFiles>;
