import type { FileStorage } from '../../src/services/files';
import type { KeyValueStorage, StoredTokens, TokenStorage } from '../../src/services/storage';
import type { FakeFileAccess } from '../fakeApi/fakeApi';

const URI_PREFIX = 'memory://';

export function createMemoryTokenStorage(): TokenStorage {
  let storedTokens: StoredTokens | null = null;
  return {
    load: async () => storedTokens,
    save: async tokens => void (storedTokens = tokens),
    clear: async () => void (storedTokens = null),
  };
}

export function createMemoryKeyValueStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** The file at `path` has the URI `memory://<path>`. */
export function createMemoryFileStorage(): FileStorage &
  FakeFileAccess & { listPaths(): string[] } {
  const files = new Map<string, Uint8Array>();
  const listPaths = () => [...files.keys()];

  async function readBytes(uri: string) {
    const bytes = files.get(uri.replace(URI_PREFIX, ''));
    if (!bytes) {
      throw new Error(`no file at uri ${uri}`);
    }
    return bytes;
  }

  return {
    listPaths,
    readBytes,
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    copyFile: async (sourceUri, path) => void files.set(path, await readBytes(sourceUri)),
    getUri: async path => (files.has(path) ? URI_PREFIX + path : null),
    listNames: async directory =>
      listPaths()
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    removeTemporaryFiles: async () => {},
    remove: async path =>
      listPaths()
        .filter(candidate => `${candidate}/`.startsWith(`${path}/`))
        .forEach(candidate => files.delete(candidate)),
  };
}
