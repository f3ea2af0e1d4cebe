import { shallowEqual } from 'react-redux';
import type { ArchiveDocument } from '../../../state/api/generated/endpoints';
import { useAppSelector } from '../../../state/hooks';
import { selectQueuedUploads, type QueuedUpload } from '../documentWrites';

/**
 * Returns the queued uploads that belong above `documents`. An upload is left out once its document
 * is listed, which happens when an event overtakes the response.
 */
export function useQueuedUploads(
  documents: ArchiveDocument[],
  belongsToList: (input: QueuedUpload['payload']['input']) => boolean,
): QueuedUpload[] {
  return useAppSelector(
    state =>
      selectQueuedUploads(state).filter(
        ({ payload: { input } }) =>
          belongsToList(input) && !documents.some(({ id }) => id === input.id),
      ),
    shallowEqual,
  );
}
