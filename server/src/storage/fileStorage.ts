import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Keys are relative paths that the server builds from uuids; each starts with the company id. */
export interface FileStorage {
  getPath(key: string): string;
  getSizeBytes(key: string): Promise<number>;
  /** Opens the file on the first iteration, so a body that is never sent holds no descriptor. */
  read(key: string): AsyncIterable<Buffer>;
  /** Resolves once the bytes are flushed to disk. */
  write(key: string, content: NodeJS.ReadableStream): Promise<void>;
  /** Removes a file or a whole directory. A missing key is not an error. */
  remove(key: string): Promise<void>;
}

export function createFileStorage(storageDirectory: string): FileStorage {
  const getPath = (key: string) => path.resolve(storageDirectory, key);
  return {
    getPath,
    getSizeBytes: async key => (await stat(getPath(key))).size,
    async *read(key) {
      yield* createReadStream(getPath(key));
    },
    async write(key, content) {
      await mkdir(path.dirname(getPath(key)), { recursive: true });
      await pipeline(content, createWriteStream(getPath(key), { flush: true }));
    },
    remove: key => rm(getPath(key), { recursive: true, force: true }),
  };
}
