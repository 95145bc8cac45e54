/** `FilesAdapter` in memory, persisted in the browser's Cache Storage so that it survives a reload. */
import type { FilesAdapter } from '../../src/device/files';

export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return response.blob();
}

async function loadBlobs(cache: Cache): Promise<Map<string, Blob>> {
  const blobs = new Map<string, Blob>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
    if (response) blobs.set(name, await response.blob());
  }
  return blobs;
}

export async function createBrowserFiles(): Promise<FilesAdapter> {
  const cache = await caches.open('documents');
  const blobs = await loadBlobs(cache);
  const objectUrls = new WeakMap<Blob, string>();

  async function writeBlob(name: string, blob: Blob): Promise<void> {
    blobs.set(name, blob);
    await cache.put(`/${encodeURIComponent(name)}`, new Response(blob));
  }

  async function deleteFile(name: string): Promise<void> {
    blobs.delete(name);
    await cache.delete(`/${encodeURIComponent(name)}`);
  }

  function listDescendants(directoryName: string): string[] {
    return [...blobs.keys()].filter((name) => name.startsWith(`${directoryName}/`)).sort();
  }

  return {
    writeText: (name, text) => writeBlob(name, new Blob([text])),
    readText: async (name) => (await blobs.get(name)?.text()) ?? null,
    listFiles: (directoryName) =>
      Promise.resolve(
        listDescendants(directoryName).filter(
          (name) => name.lastIndexOf('/') === directoryName.length,
        ),
      ),
    hasFile: (name) => blobs.has(name),
    deleteFile,
    deleteDirectory: async (directoryName) => {
      await Promise.all(listDescendants(directoryName).map(deleteFile));
    },
    copyFile: async (sourceUri, name) => writeBlob(name, await fetchBlob(sourceUri)),
    resolveUri: (name) => {
      const blob = blobs.get(name) ?? new Blob();
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    downloadFile: async (url, name, headers) => writeBlob(name, await fetchBlob(url, headers)),
    appendUploadPart: async (formData, partName, { uri }) => {
      formData.append(partName, await fetchBlob(uri));
    },
  };
}
