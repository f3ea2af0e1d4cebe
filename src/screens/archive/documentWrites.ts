import { createSelector } from '@reduxjs/toolkit';
import type { NewWrite, QueuedWrite } from '../../state/offlineQueue/queuedWrite';
import { selectQueuedWrites } from '../../state/offlineQueue/queueSlice';

export type QueuedUpload = QueuedWrite<'createDocument'>;

export function buildUploadWrite(payload: QueuedUpload['payload']): NewWrite {
  const { id, title, folder } = payload.input;
  return {
    kind: 'createDocument',
    recordId: id,
    payload,
    summary: { title, detail: `Upload to ${folder}` },
  };
}

/** The documents that wait in the offline queue, newest first. */
export const selectQueuedUploads = createSelector([selectQueuedWrites], writes =>
  writes.filter(write => write.kind === 'createDocument').reverse(),
);
