import { randomUUID } from 'node:crypto';
import { capTimestamp, getTimestamp } from '../../clock.ts';
import type { CompanyScope, MemberContext } from '../../context.ts';
import { runIdempotentWrite, type WriteResult } from '../../db/idempotency.ts';
import { requireFound } from '../../http/apiError.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { getCompanyRooms } from '../../realtime/realtime.ts';
import { ADMIN_ROLES, requireRole } from '../members/roles.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { calculateMovement, isLowStock } from './stock.rules.ts';
import type {
  CreateStockItemInput,
  CreateStockMovementInput,
  StockItem,
  StockMovement,
  StockMovementResult,
  UpdateStockItemInput,
} from './stock.schemas.ts';
import { findItem, insertItem, lockItem, updateItem } from './stockItems.queries.ts';
import { findMovementPage, getMovement, storeMovement } from './stockMovements.queries.ts';

export { findStockHistoryPage, type HistoryFilter } from './stockHistory.queries.ts';
export { countLowStockItems, findItemPage } from './stockItems.queries.ts';

function emitStockChanged({ realtime, companyId }: MemberContext, item: StockItem): void {
  realtime.emit(getCompanyRooms(companyId), { name: 'stock.changed', payload: item });
}

/** Writes a movement and the quantity of `item`, which the caller has locked or just created. */
async function applyMovement(
  transaction: MemberContext,
  item: StockItem,
  input: CreateStockMovementInput,
): Promise<StockMovementResult> {
  const quantities = calculateMovement(item, input);
  const updatedItem = {
    ...item,
    revision: item.revision + 1,
    quantity: quantities.resultingQuantity,
    updatedAt: getTimestamp(transaction.clock),
  };
  const movement = {
    id: input.id,
    itemId: item.id,
    itemRevision: updatedItem.revision,
    type: input.type,
    ...quantities,
    note: input.note ?? null,
    userId: transaction.userId,
    at: capTimestamp(transaction.clock, input.at),
  };
  await storeMovement(transaction, movement, updatedItem.updatedAt);
  return { ...movement, item: updatedItem };
}

export async function getStockItem(scope: CompanyScope, itemId: string): Promise<StockItem> {
  return requireFound(await findItem(scope, itemId), `itemId ${itemId}`);
}

export function createStockItem(
  context: MemberContext,
  input: CreateStockItemInput,
): Promise<WriteResult<StockItem>> {
  const { id, quantity, barcode = null, ...values } = input;
  return runIdempotentWrite(context, {
    id,
    request: ['createStockItem', input],
    read: transaction => getStockItem(transaction, id),
    write: async transaction => {
      const updatedAt = getTimestamp(context.clock);
      let item = await insertItem(transaction, id, {
        ...values,
        barcode,
        archived: false,
        updatedAt,
      });
      if (quantity !== '0') {
        const receipt = { id: randomUUID(), type: 'receive', quantity } as const;
        item = (await applyMovement(transaction, item, receipt)).item;
      }
      emitStockChanged(transaction, item);
      return item;
    },
  });
}

export function updateStockItem(
  context: MemberContext,
  itemId: string,
  { mutationId = randomUUID(), ...changes }: UpdateStockItemInput,
): Promise<WriteResult<StockItem>> {
  if (changes.archived !== undefined) {
    requireRole(context, ADMIN_ROLES);
  }
  return runIdempotentWrite(context, {
    id: mutationId,
    request: ['updateStockItem', itemId, changes],
    read: transaction => getStockItem(transaction, itemId),
    write: async transaction => {
      const storedItem = requireFound(await lockItem(transaction, itemId), `itemId ${itemId}`);
      const { id, companyId, quantity, revision, ...values } = storedItem;
      const updatedAt = getTimestamp(context.clock);
      const item = await updateItem(transaction, itemId, { ...values, ...changes, updatedAt });
      emitStockChanged(transaction, item);
      return item;
    },
  });
}

export async function listStockMovements(
  scope: CompanyScope,
  itemId: string,
  query: PageQuery,
): Promise<Page<StockMovement>> {
  await getStockItem(scope, itemId);
  return findMovementPage(scope, itemId, query);
}

export function createStockMovement(
  context: MemberContext,
  itemId: string,
  input: CreateStockMovementInput,
): Promise<WriteResult<StockMovementResult>> {
  return runIdempotentWrite(context, {
    id: input.id,
    request: ['createStockMovement', itemId, input],
    read: async transaction => ({
      ...(await getMovement(transaction, input.id)),
      item: await getStockItem(transaction, itemId),
    }),
    write: async transaction => {
      const item = requireFound(await lockItem(transaction, itemId), `itemId ${itemId}`);
      const result = await applyMovement(transaction, item, input);
      if (!isLowStock(item) && isLowStock(result.item)) {
        await notifyMembers(transaction, {
          type: 'stock_low',
          records: [{ id: item.id, title: item.name }],
          actorId: context.userId,
          recipients: { roles: ADMIN_ROLES },
        });
      }
      emitStockChanged(transaction, result.item);
      return result;
    },
  });
}
