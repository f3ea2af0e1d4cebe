import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedWrite } from './queuedWrite';

/** Mirrors the queue on disk: a write enters this state only after it is stored. */
export interface QueueState {
  /** Each record's writes, in the order in which they are sent. */
  writesByRecordId: Record<string, QueuedWrite[]>;
  /** The transferred fraction of each upload that is in flight. */
  progressByWriteId: Record<string, number>;
  /** Stored writes that this build cannot read. They stay on disk untouched. */
  unreadableCount: number;
}

const initialState: QueueState = {
  writesByRecordId: {},
  progressByWriteId: {},
  unreadableCount: 0,
};
const NO_WRITES: QueuedWrite[] = [];

function compareWrites(left: QueuedWrite, right: QueuedWrite): number {
  return left.sequence - right.sequence;
}

function getOtherWrites(state: QueueState, write: QueuedWrite): QueuedWrite[] {
  return state.writesByRecordId[write.recordId]?.filter(({ id }) => id !== write.id) ?? [];
}

function putWrite(state: QueueState, write: QueuedWrite): void {
  state.writesByRecordId[write.recordId] = [...getOtherWrites(state, write), write].sort(
    compareWrites,
  );
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded(
      state,
      { payload }: PayloadAction<{ writes: QueuedWrite[]; unreadableCount: number }>,
    ) {
      payload.writes.forEach(write => putWrite(state, write));
      state.unreadableCount = payload.unreadableCount;
    },
    writeSaved(state, { payload }: PayloadAction<QueuedWrite>) {
      putWrite(state, payload);
    },
    writeRemoved(state, { payload }: PayloadAction<QueuedWrite>) {
      const otherWrites = getOtherWrites(state, payload);
      if (otherWrites.length > 0) {
        state.writesByRecordId[payload.recordId] = otherWrites;
      } else {
        delete state.writesByRecordId[payload.recordId];
      }
    },
    uploadProgressed(state, { payload }: PayloadAction<{ writeId: string; fraction: number }>) {
      state.progressByWriteId[payload.writeId] = payload.fraction;
    },
    attemptEnded(state, { payload: writeId }: PayloadAction<string>) {
      delete state.progressByWriteId[writeId];
    },
  },
});

export const { queueLoaded, writeSaved, writeRemoved, uploadProgressed, attemptEnded } =
  queueSlice.actions;

export function selectWritesByRecordId(state: {
  queue: QueueState;
}): QueueState['writesByRecordId'] {
  return state.queue.writesByRecordId;
}

export function selectRecordWrites(state: { queue: QueueState }, recordId: string): QueuedWrite[] {
  return state.queue.writesByRecordId[recordId] ?? NO_WRITES;
}

/** Every queued write, oldest first. */
export const selectQueuedWrites = createSelector([selectWritesByRecordId], writesByRecordId =>
  Object.values(writesByRecordId).flat().sort(compareWrites),
);

/** The rejected and failed writes, which wait for the user. */
export const selectStoppedWrites = createSelector([selectQueuedWrites], writes =>
  writes.filter(write => write.status !== 'pending'),
);

/** The pending writes that no earlier write of their record holds up. */
export const selectSendableWrites = createSelector(
  [selectQueuedWrites, selectWritesByRecordId],
  (writes, writesByRecordId) =>
    writes.filter(
      write => write.status === 'pending' && writesByRecordId[write.recordId]?.[0] === write,
    ),
);
