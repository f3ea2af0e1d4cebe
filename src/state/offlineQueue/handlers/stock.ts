import { calculateResultingQuantity } from '../../../utils/stock';
import { prependToPages } from '../../api/prependToPages';
import {
  generatedApi,
  type CreateStockItemInput,
  type CreateStockMovementInput,
  type UpdateStockItemInput,
} from '../../api/generated/endpoints';
import { pagedApi } from '../../api/generated/pagedEndpoints';
import { stockItemSet } from '../../workingSet/stockItems';
import type { WriteHandlers } from '../queuedWrite';

export interface StockWritePayloads {
  createStockItem: CreateStockItemInput;
  updateStockItem: UpdateStockItemInput & { mutationId: string };
  createStockMovement: {
    input: CreateStockMovementInput;
    /**
     * Fixed before the first attempt. From then on the item shows this quantity, so that an event
     * that overtakes the response cannot count the movement twice.
     */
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
    async send({ input, resultingQuantity }, { store, recordId: id, savePayload }) {
      const storedItem = store.getState().stockItems.entities[id];
      if (storedItem && resultingQuantity === undefined) {
        await savePayload({
          input,
          resultingQuantity: calculateResultingQuantity(storedItem.quantity, input),
        });
      }
      const args = { id, createStockMovementInput: input };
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
