import { v4 as generateUuid } from 'uuid';
import { FailureError } from '../../services/failure';
import { isRejection, type Failure } from '../api/failure';
import type { NewWrite, QueuedWrite } from './queuedWrite';
import { createQueueSender, removeFiles, type QueueDependencies } from './queueSender';
import { selectQueuedWrites, selectRecordWrites } from './queueSlice';
import { getFilePaths, isUpload } from './writeHandlers';

export interface SubmitResult {
  isSent: boolean;
  /** Why the first attempt failed, if one was awaited. */
  failure?: Failure;
}

export interface OfflineQueue {
  /**
   * Stores `newWrite`, then sends it. While online it waits for the first attempt, except for an
   * upload. It rejects if the write cannot be stored, or if that attempt is rejected; a new write
   * has then left the queue. `rejectedWrite` is the queued write that `newWrite` corrects.
   */
  submit(newWrite: NewWrite, rejectedWrite?: QueuedWrite): Promise<SubmitResult>;
  retry(write: QueuedWrite): Promise<void>;
  discard(write: QueuedWrite): Promise<void>;
  /** Sends every pending write without waiting for its backoff. */
  flush(): void;
  close(): void;
}

export async function openOfflineQueue(dependencies: QueueDependencies): Promise<OfflineQueue> {
  const { store, storage, fileStorage } = dependencies;
  const sender = createQueueSender(dependencies);
  await storage.load();
  let lastSequence = selectQueuedWrites(store.getState()).at(-1)?.sequence ?? 0;

  function buildQueuedWrite(newWrite: NewWrite, rejectedWrite?: QueuedWrite): QueuedWrite {
    lastSequence += 1;
    return {
      ...newWrite,
      id: rejectedWrite?.id ?? generateUuid(),
      sequence: rejectedWrite?.sequence ?? lastSequence,
      createdAt: new Date().toISOString(),
      status: 'pending',
    };
  }

  function shouldAwaitAttempt(write: QueuedWrite): boolean {
    const state = store.getState();
    const isFirstOfRecord = selectRecordWrites(state, write.recordId)[0]?.id === write.id;
    return state.network.isOnline && isFirstOfRecord && !isUpload(write);
  }

  return {
    async submit(newWrite, rejectedWrite) {
      const write = buildQueuedWrite(newWrite, rejectedWrite);
      await storage.save(write);
      if (rejectedWrite) {
        const keptPaths = getFilePaths(write);
        void removeFiles(
          fileStorage,
          getFilePaths(rejectedWrite).filter(path => !keptPaths.includes(path)),
        );
      }
      if (!shouldAwaitAttempt(write)) {
        sender.flush();
        return { isSent: false };
      }
      const failure = await sender.send(write);
      if (failure && isRejection(failure)) {
        if (!rejectedWrite) {
          await storage.remove(write);
          sender.sendDueWrites();
        }
        throw new FailureError(failure);
      }
      return { isSent: !failure, failure };
    },
    async retry(write) {
      await storage.save({ ...write, status: 'pending', failure: undefined });
      sender.flush();
    },
    async discard(write) {
      await storage.remove(write);
      await removeFiles(fileStorage, getFilePaths(write));
      sender.sendDueWrites();
    },
    flush: sender.flush,
    close() {
      sender.stop();
      storage.close();
    },
  };
}
