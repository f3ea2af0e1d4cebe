import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** Keys are relative paths that the server builds from uuids; each starts with the company id. */
export interface FileStorage {
  getPath(key: string): string;
  /** Resolves once the bytes are flushed to disk. */
  write(key: string, content: Readable): Promise<void>;
  /** Removes a file or a whole directory. A missing key is not an error. */
  remove(key: string): Promise<void>;
}

export function createFileStorage(storageDirectory: string): FileStorage {
  const getPath = (key: string) => path.resolve(storageDirectory, key);
  return {
    getPath,
    async write(key, content) {
      await mkdir(path.dirname(getPath(key)), { recursive: true });
      await pipeline(content, createWriteStream(getPath(key), { flush: true }));
    },
    remove: key => rm(getPath(key), { recursive: true, force: true }),
  };
}
