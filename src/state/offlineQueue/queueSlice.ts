import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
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

/** A form's new write has been stored. Its first attempt may still be in flight. */
export const writeSubmitted = createAction<QueuedWrite>('queue/writeSubmitted');

/** A new write has left the queue, because its form shows the rejection. */
export const writeWithdrawn = createAction<QueuedWrite>('queue/writeWithdrawn');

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

/** Whether `write` creates a record that other writes can refer to. */
function isParentCreation({ kind }: QueuedWrite): boolean {
  return kind === 'createTask' || kind === 'createStockItem';
}

/** The later writes of the record that `write` would create. None can be applied without it. */
export function selectDependentWrites(
  state: { queue: QueueState },
  write: QueuedWrite,
): QueuedWrite[] {
  // After an id conflict, the record exists on the server.
  return isParentCreation(write) && write.failure?.code !== 'id_conflict'
    ? getOtherWrites(state.queue, write)
    : NO_WRITES;
}

/** A document can be attached to a task or an item whose own creation is still pending. */
function hasPendingParent(
  write: QueuedWrite,
  writesByRecordId: QueueState['writesByRecordId'],
): boolean {
  const target = write.kind === 'createDocument' ? write.payload.input.attachTo : undefined;
  const targetWrite = target && writesByRecordId[target.recordId]?.[0];
  return targetWrite?.status === 'pending' && isParentCreation(targetWrite);
}

/** The pending writes that no other write blocks. */
export const selectSendableWrites = createSelector(
  [selectQueuedWrites, selectWritesByRecordId],
  (writes, writesByRecordId) =>
    writes.filter(
      write =>
        write.status === 'pending' &&
        writesByRecordId[write.recordId]?.[0] === write &&
        !hasPendingParent(write, writesByRecordId),
    ),
);
