import type { FileStorage, LocalFile } from '../../../src/services/files';

// Files are kept in the browser's Cache Storage, which survives a reload.
const CACHE_NAME = 'firmhand-files';
const objectUrlsByKey = new Map<string, string>();

function getKey(path: string): string {
  return new URL(
    `/files/${path.split('/').map(encodeURIComponent).join('/')}`,
    window.location.origin,
  ).href;
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function convertToLocalFile(blob: Blob, name: string): LocalFile {
  return {
    uri: URL.createObjectURL(blob),
    name,
    mimeType: blob.type || 'application/octet-stream',
    sizeBytes: blob.size,
  };
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getKey(path), new Response(blob));
  objectUrlsByKey.delete(getKey(path));
}

export const browserFileStorage: FileStorage = {
  copyFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
  async getUri(path) {
    const key = getKey(path);
    const response = await caches.match(key);
    if (!response) {
      return null;
    }
    const uri = objectUrlsByKey.get(key) ?? URL.createObjectURL(await response.blob());
    objectUrlsByKey.set(key, uri);
    return uri;
  },
  async listNames(directory) {
    const prefix = `${getKey(directory)}/`;
    const requests = await (await caches.open(CACHE_NAME)).keys();
    return requests
      .filter(({ url }) => url.startsWith(prefix))
      .map(({ url }) => decodeURIComponent(url.slice(prefix.length)));
  },
  // A browser keeps picked files and pictures in memory only.
  removeTemporaryFiles: async () => {},
  async remove(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) =>
      `${url}/`.startsWith(`${getKey(path)}/`),
    );
    await Promise.all(requests.map(request => cache.delete(request)));
  },
};
