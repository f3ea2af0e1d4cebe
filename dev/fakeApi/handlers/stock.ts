import sortBy from 'lodash/sortBy';
import { v4 as generateUuid } from 'uuid';
import { createFieldError, requireFound } from '../../../server/src/http/apiError.ts';
import { ADMIN_ROLES, requireRole } from '../../../server/src/modules/members/roles.ts';
import {
  buildBarcodeKey,
  buildSkuKey,
  calculateMovement,
} from '../../../server/src/modules/stock/stock.rules.ts';
import type {
  CreateStockMovementInput,
  StockItem,
  StockMovement,
} from '../../../src/state/api/generated/endpoints';
import { normalizeSearchText } from '../../../src/utils/search';
import { getRecord, getTimestamp, listRecords, searchRecords, slicePage } from '../fakeRecords';
import type { FakeCaller, FakeHandlers } from '../fakeTypes';

export function createStockHandlers(): FakeHandlers {
  const items = new Map<string, StockItem>();
  const movements = new Map<string, StockMovement>();

  function saveItem(item: StockItem, caller: FakeCaller): StockItem {
    const otherItems = listRecords(items, caller).filter(({ id }) => id !== item.id);
    if (otherItems.some(({ sku }) => buildSkuKey(sku) === buildSkuKey(item.sku))) {
      throw createFieldError('sku_taken', 'sku', 'sku belongs to another item');
    }
    const barcodeKey = item.barcode && buildBarcodeKey(item.barcode);
    if (otherItems.some(({ barcode }) => barcode && buildBarcodeKey(barcode) === barcodeKey)) {
      throw createFieldError('barcode_taken', 'barcode', 'barcode belongs to another item');
    }
    const savedItem = { ...item, revision: item.revision + 1, updatedAt: getTimestamp() };
    items.set(item.id, savedItem);
    caller.emit('stock.changed', savedItem);
    return savedItem;
  }

  function applyMovement(item: StockItem, input: CreateStockMovementInput, caller: FakeCaller) {
    const quantities = calculateMovement(item, input);
    const { revision } = saveItem({ ...item, quantity: quantities.resultingQuantity }, caller);
    const { id, type, note, at = getTimestamp() } = input;
    movements.set(id, {
      id,
      itemId: item.id,
      itemRevision: revision,
      type,
      ...quantities,
      note: note || null,
      userId: caller.userId,
      at,
    });
  }

  return {
    listStockItems(query, caller) {
      const listedItems = listRecords(items, caller).filter(
        item => query.includeArchived || !item.archived,
      );
      const matches = searchRecords(listedItems, query.search, item => [
        item.name,
        item.sku,
        item.barcode,
      ]);
      return slicePage(
        sortBy(matches, item => normalizeSearchText(item.name)),
        query,
      );
    },
    createStockItem({ createStockItemInput: { quantity = '0', ...input } }, caller) {
      caller.applyOnce(input.id, () => {
        const defaults = {
          quantity: '0',
          minQuantity: '0',
          barcode: null,
          archived: false,
          revision: 0,
          updatedAt: '',
        };
        const item = saveItem({ ...defaults, ...input, companyId: caller.companyId }, caller);
        if (quantity !== '0') {
          applyMovement(item, { id: generateUuid(), type: 'receive', quantity }, caller);
        }
      });
      return getRecord(items, input.id, caller);
    },
    getStockItem: ({ id }, caller) => getRecord(items, id, caller),
    updateStockItem({ id, updateStockItemInput: { mutationId, ...changes } }, caller) {
      if (changes.archived !== undefined) {
        requireRole(caller, ADMIN_ROLES);
      }
      caller.applyOnce(mutationId, () =>
        saveItem({ ...getRecord(items, id, caller), ...changes }, caller),
      );
      return getRecord(items, id, caller);
    },
    listStockMovements({ id, ...query }, caller) {
      const item = getRecord(items, id, caller);
      return slicePage(
        [...movements.values()].filter(({ itemId }) => itemId === item.id).reverse(),
        query,
      );
    },
    createStockMovement({ id, createStockMovementInput: input }, caller) {
      caller.applyOnce(input.id, () => applyMovement(getRecord(items, id, caller), input, caller));
      return {
        ...requireFound(movements.get(input.id), `id ${input.id}`),
        item: getRecord(items, id, caller),
      };
    },
  };
}
