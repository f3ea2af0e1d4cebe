import { useState } from 'react';
import { useWorkspace } from '../hooks';
import type { QueuedWrite, WriteKind } from './queuedWrite';
import { selectStoppedWrites } from './queueSlice';

/** Returns the rejected write that a form was opened to edit, as it was when the form opened. */
export function useRejectedWrite<Kind extends WriteKind>(
  writeId: string | undefined,
  kinds: Kind[],
): QueuedWrite<Kind> | undefined {
  const { store } = useWorkspace();
  const [write] = useState(() =>
    selectStoppedWrites(store.getState()).find(
      ({ id, kind }) => id === writeId && kinds.includes(kind as Kind),
    ),
  );
  return write as QueuedWrite<Kind> | undefined;
}
