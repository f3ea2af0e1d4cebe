import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { createSearchTextGetter } from '../../utils/search';
import { buildBarcodeKey, calculateResultingQuantity, isLowStock } from '../../utils/stock';
import type { ListStockItemsApiArg, StockItem } from '../api/generated/endpoints';
import type { QueuedWrite } from '../offlineQueue/queuedWrite';
import { selectWritesByRecordId } from '../offlineQueue/queueSlice';
import type { RootState } from '../store';
import { createRecordSet } from './createRecordSet';
import { findRecord } from './indexedRecords';
import { createWriteMerger, type WithSyncStatus } from './mergeQueuedWrites';

/** An item with its queued writes applied. */
export type LocalStockItem = WithSyncStatus<Omit<StockItem, 'companyId'>>;

export const stockItemSet = createRecordSet({
  name: 'stockItems',
  tag: 'Stock',
  request: {
    url: '/stock/items',
    params: { includeArchived: true } satisfies ListStockItemsApiArg,
  },
  getId: (item: StockItem) => item.id,
  isNewer: (received, stored) => received.revision > stored.revision,
});

function applyWrite(
  item: LocalStockItem | undefined,
  write: QueuedWrite,
): LocalStockItem | undefined {
  switch (write.kind) {
    case 'createStockItem': {
      const { quantity = '0', minQuantity = '0', barcode = null, ...values } = write.payload;
      const defaults = { archived: false, revision: 0, updatedAt: write.createdAt };
      return item ?? { ...defaults, ...values, quantity, minQuantity, barcode };
    }
    case 'updateStockItem':
      return item && { ...item, ...write.payload };
    case 'createStockMovement': {
      const { input, resultingQuantity } = write.payload;
      return (
        item && {
          ...item,
          quantity: resultingQuantity ?? calculateResultingQuantity(item.quantity, input),
        }
      );
    }
    default:
      return item;
  }
}

const { mergeOne, mergeAll } = createWriteMerger(applyWrite);

export const getItemSearchText = createSearchTextGetter((item: LocalStockItem) => [
  item.name,
  item.sku,
  item.barcode && buildBarcodeKey(item.barcode),
]);

const selectUnsortedItems = createSelector(
  [(state: RootState) => state.stockItems, selectWritesByRecordId],
  mergeAll,
);

// A movement changes no search text, so the items are not sorted again after one.
const selectSearchTexts = createSelector(
  [selectUnsortedItems],
  items => items.map(getItemSearchText),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isEqual },
  },
);

const selectSortedIndexes = createSelector([selectSearchTexts], searchTexts =>
  sortBy([...searchTexts.keys()], index => searchTexts[index]),
);

/** Every item, archived ones included, by name. */
export const selectStockItems = createSelector(
  [selectUnsortedItems, selectSortedIndexes],
  (items, indexes) => indexes.map(index => items[index] as LocalStockItem),
);

export const selectActiveStockItems = createSelector([selectStockItems], items =>
  items.filter(item => !item.archived),
);

export const selectArchivedStockItems = createSelector([selectStockItems], items =>
  items.filter(item => item.archived),
);

export const selectLowStockItems = createSelector([selectActiveStockItems], items =>
  items.filter(isLowStock),
);

export function selectStockItem(state: RootState, itemId: string): LocalStockItem | undefined {
  return mergeOne(findRecord(state.stockItems, itemId), selectWritesByRecordId(state)[itemId]);
}
