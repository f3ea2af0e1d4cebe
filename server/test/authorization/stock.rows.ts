import { randomUUID } from 'node:crypto';
import { buildItemInput, createTestItem } from '../factories/stock.ts';
import { EVERY_ROLE } from './roles.ts';

async function prepareItem({ admin }, body?) {
  return { params: await createTestItem(admin), body };
}

export default {
  listStockItems: { allowed: EVERY_ROLE },
  createStockItem: { allowed: EVERY_ROLE, prepare: () => ({ body: buildItemInput() }) },
  getStockItem: { allowed: EVERY_ROLE, prepare: prepareItem },
  updateStockItem: { allowed: EVERY_ROLE, prepare: fixture => prepareItem(fixture, { unit: 'm' }) },
  listStockMovements: { allowed: EVERY_ROLE, prepare: prepareItem },
  createStockMovement: {
    allowed: EVERY_ROLE,
    prepare: fixture => prepareItem(fixture, { id: randomUUID(), type: 'receive', quantity: '1' }),
  },
};
