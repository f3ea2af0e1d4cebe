import { calculateResultingQuantity } from '../../../utils/stock';
import { prependToPages } from '../../api/prependToPages';
import {
  generatedApi,
  type CreateStockItemInput,
  type CreateStockMovementInput,
  type UpdateStockItemInput,
} from '../../api/generated/endpoints';
import { pagedApi } from '../../api/generated/pagedEndpoints';
import { findRecord } from '../../workingSet/indexedRecords';
import { stockItemSet } from '../../workingSet/stockItems';
import type { WriteHandlers } from '../queuedWrite';

export interface StockWritePayloads {
  createStockItem: CreateStockItemInput;
  updateStockItem: UpdateStockItemInput & { mutationId: string };
  createStockMovement: {
    input: Omit<CreateStockMovementInput, 'at'>;
    /** Set by `predictResult`. */
    resultingQuantity?: string;
  };
}

const { endpoints } = generatedApi;

export const stockWriteHandlers: WriteHandlers<StockWritePayloads> = {
  createStockItem: {
    async send(createStockItemInput, { store }) {
      const request = endpoints.createStockItem.initiate(
        { createStockItemInput },
        { track: false },
      );
      store.dispatch(stockItemSet.receive([await store.dispatch(request).unwrap()]));
    },
  },

  updateStockItem: {
    async send(updateStockItemInput, { store, recordId: id }) {
      const request = endpoints.updateStockItem.initiate(
        { id, updateStockItemInput },
        { track: false },
      );
      store.dispatch(stockItemSet.receive([await store.dispatch(request).unwrap()]));
    },
  },

  createStockMovement: {
    predictResult({ input }, state, itemId) {
      const item = findRecord(state.stockItems, itemId);
      return { input, resultingQuantity: item && calculateResultingQuantity(item.quantity, input) };
    },
    async send({ input }, { store, recordId: id, at }) {
      const args = { id, createStockMovementInput: { ...input, at } };
      const request = endpoints.createStockMovement.initiate(args, { track: false });
      const { item, ...movement } = await store.dispatch(request).unwrap();
      store.dispatch(stockItemSet.receive([item]));
      store.dispatch(
        pagedApi.util.updateQueryData('listStockMovementsPages', { id }, data =>
          prependToPages(data, movement),
        ),
      );
    },
  },
};
