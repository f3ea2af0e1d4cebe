import type { Api } from '../../services/api';
import type { FileStorage } from '../../services/files';
import { convertToFailure, isRejection, type Failure } from '../api/failure';
import { removeFiles } from '../files/removeFiles';
import type { AppStore } from '../store';
import type { QueuedWrite } from './queuedWrite';
import { attemptEnded, selectSendableWrites, uploadProgressed } from './queueSlice';
import type { QueueStorage } from './queueStorage';
import { createRetrySchedule } from './retrySchedule';
import { getFilePaths, getWriteHandler, isUpload } from './writeHandlers';

// Uploads have their own limit, so that they block no other write.
const MAX_CONCURRENT_WRITES = 4;
const MAX_CONCURRENT_UPLOADS = 2;
const MAX_UPLOAD_ATTEMPTS = 3;

export interface QueueDependencies {
  store: AppStore;
  api: Api;
  fileStorage: FileStorage;
  storage: QueueStorage;
}

interface QueueSender {
  /** Sends `write` now, unless it is in flight already. Resolves with the failure, if any. */
  send(write: QueuedWrite): Promise<Failure | undefined>;
  /** Sends every write that is due, and schedules the next retry. */
  sendDueWrites(): void;
  /** Drops the backoff and sends. */
  flush(): void;
  stop(): void;
}

export function createQueueSender({
  store,
  api,
  fileStorage,
  storage,
}: QueueDependencies): QueueSender {
  const attempts = new Map<string, { isUpload: boolean; result: Promise<Failure | undefined> }>();
  const uploadFailureCounts = new Map<string, number>();
  const schedule = createRetrySchedule();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function getStatusAfter(write: QueuedWrite, failure: Failure): QueuedWrite['status'] {
    if (isRejection(failure)) {
      return 'rejected';
    }
    if (!isUpload(write) || !store.getState().network.isOnline) {
      return 'pending';
    }
    const failureCount = (uploadFailureCounts.get(write.id) ?? 0) + 1;
    uploadFailureCounts.set(write.id, failureCount);
    return failureCount % MAX_UPLOAD_ATTEMPTS === 0 ? 'failed' : 'pending';
  }

  async function recordFailure(write: QueuedWrite, failure: Failure) {
    schedule.recordFailure(write.id, failure);
    const status = getStatusAfter(write, failure);
    if (status !== 'pending') {
      // If the status cannot be stored, the write stays pending and is sent again.
      await storage.save({ ...write, status, failure }).catch(() => {});
    }
  }

  async function addPrediction(write: QueuedWrite): Promise<QueuedWrite> {
    const handler = getWriteHandler(write);
    if (!handler.predictResult || write.hasPrediction) {
      return write;
    }
    const payload = handler.predictResult(write.payload, store.getState(), write.recordId);
    const predictedWrite = { ...write, payload, hasPrediction: true } as QueuedWrite;
    // A full store must not keep a stored write from being sent.
    await storage.save(predictedWrite).catch(() => {});
    return predictedWrite;
  }

  async function attemptWrite(queuedWrite: QueuedWrite): Promise<Failure | undefined> {
    let write = queuedWrite;
    try {
      write = await addPrediction(write);
      await getWriteHandler(write).send(write.payload, {
        recordId: write.recordId,
        at: write.createdAt,
        store,
        api,
        fileStorage,
        reportProgress: fraction =>
          store.dispatch(uploadProgressed({ writeId: write.id, fraction })),
        savePayload: payload => {
          write = { ...write, payload } as QueuedWrite;
          return storage.save(write);
        },
      });
      await storage.remove(write);
      schedule.recordSuccess(write.id);
      await removeFiles(fileStorage, getFilePaths(write));
    } catch (error) {
      const failure = convertToFailure(error);
      await recordFailure(write, failure);
      return failure;
    }
  }

  function send(write: QueuedWrite): Promise<Failure | undefined> {
    const result =
      attempts.get(write.id)?.result ??
      attemptWrite(write).finally(() => {
        attempts.delete(write.id);
        store.dispatch(attemptEnded(write.id));
        sendDueWrites();
      });
    attempts.set(write.id, { isUpload: isUpload(write), result });
    return result;
  }

  function hasCapacity(write: QueuedWrite): boolean {
    const peerCount = [...attempts.values()].filter(
      attempt => attempt.isUpload === isUpload(write),
    ).length;
    return peerCount < (isUpload(write) ? MAX_CONCURRENT_UPLOADS : MAX_CONCURRENT_WRITES);
  }

  function sendDueWrites() {
    clearTimeout(retryTimer);
    if (isStopped) {
      return;
    }
    const now = Date.now();
    let nextRetryTime = Infinity;
    for (const write of selectSendableWrites(store.getState())) {
      const retryTime = schedule.getRetryTime(write.id);
      if (retryTime > now) {
        nextRetryTime = Math.min(nextRetryTime, retryTime);
      } else if (hasCapacity(write)) {
        void send(write);
      }
    }
    if (nextRetryTime !== Infinity) {
      retryTimer = setTimeout(sendDueWrites, nextRetryTime - now);
    }
  }

  return {
    send,
    sendDueWrites,
    flush() {
      schedule.reset();
      sendDueWrites();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
