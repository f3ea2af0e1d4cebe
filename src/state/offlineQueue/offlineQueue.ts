import difference from 'lodash/difference';
import { v4 as generateUuid } from 'uuid';
import { FailureError } from '../../services/failure';
import { isRejection, type Failure } from '../api/failure';
import { removeFiles } from '../files/removeFiles';
import type { NewWrite, QueuedWrite } from './queuedWrite';
import { createQueueSender, type QueueDependencies } from './queueSender';
import {
  selectDependentWrites,
  selectQueuedWrites,
  selectRecordWrites,
  selectStoppedWrites,
  writeSubmitted,
  writeWithdrawn,
} from './queueSlice';
import { getFilePaths, isUpload } from './writeHandlers';

interface SubmitResult {
  isSent: boolean;
  /** Why the first attempt failed, if one was awaited. */
  failure?: Failure;
}

export interface OfflineQueue {
  /**
   * Stores `newWrite`, then sends it. While online it waits for the first attempt, except for an
   * upload. It rejects if the write cannot be stored, or if that attempt is rejected while
   * `isFormOpen` holds; a new write has then left the queue. `rejectedWrite` is the queued write
   * that `newWrite` corrects.
   */
  submit(
    newWrite: NewWrite,
    rejectedWrite?: QueuedWrite,
    isFormOpen?: () => boolean,
  ): Promise<SubmitResult>;
  retry(write: QueuedWrite): Promise<void>;
  /** Removes `write` and its dependent writes. */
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
      createdAt: rejectedWrite?.createdAt ?? new Date().toISOString(),
      status: 'pending',
    };
  }

  function shouldAwaitAttempt(write: QueuedWrite): boolean {
    const state = store.getState();
    const isFirstOfRecord = selectRecordWrites(state, write.recordId)[0]?.id === write.id;
    return state.network.isOnline && isFirstOfRecord && !isUpload(write);
  }

  async function replaceWrite(rejectedWrite: QueuedWrite, write: QueuedWrite) {
    // A write that was retried while its form was open may have been applied.
    const isStillRejected = selectStoppedWrites(store.getState()).some(
      ({ id, status }) => id === rejectedWrite.id && status === 'rejected',
    );
    if (!isStillRejected) {
      const message = `writeId ${rejectedWrite.id} is no longer rejected`;
      throw new FailureError({ code: 'write_not_rejected', message });
    }
    await storage.save(write);
    void removeFiles(fileStorage, difference(getFilePaths(rejectedWrite), getFilePaths(write)));
  }

  return {
    async submit(newWrite, rejectedWrite, isFormOpen = () => true) {
      const write = buildQueuedWrite(newWrite, rejectedWrite);
      if (rejectedWrite) {
        await replaceWrite(rejectedWrite, write);
      } else {
        await storage.save(write);
        store.dispatch(writeSubmitted(write));
      }
      if (!shouldAwaitAttempt(write)) {
        sender.flush();
        return { isSent: false };
      }
      const failure = await sender.send(write);
      if (failure && isRejection(failure) && isFormOpen()) {
        if (!rejectedWrite) {
          await storage.remove(write);
          store.dispatch(writeWithdrawn(write));
          sender.sendDueWrites();
        }
        throw new FailureError(failure);
      }
      return { isSent: !failure, failure };
    },
    async retry(write) {
      await storage.save({ ...write, status: 'pending', failure: undefined, hasPrediction: false });
      sender.flush();
    },
    async discard(write) {
      // `write` blocks its dependents, so it is removed last.
      await Promise.all(selectDependentWrites(store.getState(), write).map(storage.remove));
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
