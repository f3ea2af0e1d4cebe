import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { ListSection } from '../../../components/lists/listEntries';
import type { StockMovement } from '../../../state/api/generated/endpoints';
import { useListStockMovementsPagesInfiniteQuery } from '../../../state/api/generated/pagedEndpoints';
import { LOCAL_STATE, usePagedList, type LoadState } from '../../../state/api/loadState';
import { useRefetchOnChange } from '../../../state/api/useRefetchOnChange';
import { useAppSelector } from '../../../state/hooks';
import type { QueuedWrite } from '../../../state/offlineQueue/queuedWrite';
import { selectRecordWrites } from '../../../state/offlineQueue/queueSlice';
import { useCurrentUser } from '../../../state/session/sessionContext';
import { findRecord } from '../../../state/workingSet/indexedRecords';
import { getSyncStatus, type WithSyncStatus } from '../../../state/workingSet/mergeQueuedWrites';
import { addQuantities } from '../../../utils/stock';

export type ListedMovement = WithSyncStatus<Omit<StockMovement, 'itemId' | 'itemRevision'>>;

function convertQueuedMovement(
  write: QueuedWrite<'createStockMovement'>,
  userId: string,
): ListedMovement {
  const { id, type, quantity, expectedQuantity = '0', note = null } = write.payload.input;
  const difference = String(addQuantities(Number(quantity), -Number(expectedQuantity)));
  return {
    id,
    type,
    quantity: type === 'adjust' ? difference : quantity,
    resultingQuantity: quantity,
    note,
    userId,
    at: write.createdAt,
    syncStatus: getSyncStatus([write]),
  };
}

/** Lists an item's queued movements, then its stored ones, newest first. */
export function useMovementList(itemId: string): {
  state: LoadState;
  sections: ListSection<ListedMovement>[];
} {
  const userId = useCurrentUser().id;
  const writes = useAppSelector(state => selectRecordWrites(state, itemId));
  const storedRevision = useAppSelector(state => findRecord(state.stockItems, itemId)?.revision);
  const query = useListStockMovementsPagesInfiniteQuery(
    storedRevision ? { id: itemId } : skipToken,
  );
  const { items: storedMovements, ...state } = usePagedList(query);
  useRefetchOnChange(query, storedRevision);

  const sections = useMemo(() => {
    const queuedMovements = writes
      .filter(write => write.kind === 'createStockMovement')
      .map(write => convertQueuedMovement(write, userId))
      .filter(({ id }) => !storedMovements.some(movement => movement.id === id))
      .reverse();
    return [{ title: 'Movements', items: [...queuedMovements, ...storedMovements] }];
  }, [writes, storedMovements, userId]);

  return { state: storedRevision ? state : LOCAL_STATE, sections };
}
