import { rethrowAsStorageError } from '../../services/failure';
import type { KeyValueStorage } from '../../services/storage';
import { FORMAT_VERSION, listKeys } from '../persistence/storagePaths';
import type { AppStore } from '../store';
import type { QueuedWrite } from './queuedWrite';
import { queueLoaded, writeRemoved, writeSaved } from './queueSlice';
import { getWriteHandler } from './writeHandlers';

/** Keeps each write under its own key. The store changes only after the disk has. */
export interface QueueStorage {
  load(): Promise<void>;
  save(write: QueuedWrite): Promise<void>;
  remove(write: QueuedWrite): Promise<void>;
  /** Makes every later call fail, so that a request in flight cannot write after a sign-out. */
  close(): void;
}

function parseWrite(json: string | null): QueuedWrite | undefined {
  try {
    const { formatVersion, write } = JSON.parse(json ?? '');
    return formatVersion === FORMAT_VERSION && getWriteHandler(write) ? write : undefined;
  } catch {
    return undefined;
  }
}

export function createQueueStorage(
  storage: KeyValueStorage,
  path: string,
  store: AppStore,
): QueueStorage {
  let isClosed = false;

  function getKey(write: QueuedWrite): string {
    return isClosed ? rethrowAsStorageError(`queue ${path} is closed`) : `${path}/${write.id}`;
  }

  return {
    async load() {
      const keys = await listKeys(storage, path);
      const writes = Object.values(await storage.getMany(keys)).flatMap(
        json => parseWrite(json) ?? [],
      );
      store.dispatch(queueLoaded({ writes, unreadableCount: keys.length - writes.length }));
    },
    async save(write) {
      const json = JSON.stringify({ formatVersion: FORMAT_VERSION, write });
      await storage.setItem(getKey(write), json).catch(rethrowAsStorageError);
      store.dispatch(writeSaved(write));
    },
    async remove(write) {
      await storage.removeItem(getKey(write)).catch(rethrowAsStorageError);
      store.dispatch(writeRemoved(write));
    },
    close() {
      isClosed = true;
    },
  };
}
