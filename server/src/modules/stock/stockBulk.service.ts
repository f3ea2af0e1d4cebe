import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.ts';
import type { MemberContext } from '../../context.ts';
import { getCompanyRooms } from '../../realtime/realtime.ts';
import { ADMIN_ROLES } from '../members/roles.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { calculateMovement, isLowStock } from './stock.rules.ts';
import type { StockItem, StockMovement } from './stock.schemas.ts';
import { insertMovements, upsertItems } from './stockBulk.queries.ts';

export { findItemsByCodes, findZeroPaddedSkus } from './stockBulk.queries.ts';

const MAX_NOTIFICATION_COUNT = 20;

export type BulkItemValues = Omit<StockItem, 'id' | 'companyId' | 'revision' | 'updatedAt'>;

interface ItemWrite {
  /** The item to update, which the caller has locked. */
  stored?: StockItem;
  values: BulkItemValues;
}

function buildRecords(
  { companyId, userId }: MemberContext,
  { stored, values }: ItemWrite,
  updatedAt: string,
): { item: StockItem; movement?: StockMovement } {
  const item = {
    ...values,
    id: stored?.id ?? randomUUID(),
    companyId,
    revision: (stored?.revision ?? 0) + 1,
    updatedAt,
  };
  const previousItem = stored ?? { ...item, quantity: '0' };
  if (item.quantity === previousItem.quantity) {
    return { item };
  }
  const type = stored ? 'adjust' : 'receive';
  const movement: StockMovement = {
    id: randomUUID(),
    itemId: item.id,
    itemRevision: item.revision,
    type,
    ...calculateMovement(previousItem, { type, quantity: item.quantity }),
    note: 'Imported',
    userId,
    at: updatedAt,
  };
  return { item, movement };
}

/** Creates and updates many items. A new quantity is stored with its receipt or count. */
export async function storeStockItems(
  transaction: MemberContext,
  writes: ItemWrite[],
): Promise<void> {
  const { clock, companyId, realtime, userId: actorId } = transaction;
  const updatedAt = getTimestamp(clock);
  const records = writes.map(write => buildRecords(transaction, write, updatedAt));
  const items = records.map(({ item }) => item);
  const movements = records.flatMap(({ movement }) => movement ?? []);
  await upsertItems(transaction, items);
  await insertMovements(transaction, movements);

  const newlyLowItems = writes.flatMap(({ stored, values }) =>
    stored && stored.quantity !== values.quantity && !isLowStock(stored) && isLowStock(values)
      ? { id: stored.id, title: values.name }
      : [],
  );
  await notifyMembers(transaction, {
    records: newlyLowItems.slice(0, MAX_NOTIFICATION_COUNT),
    type: 'stock_low',
    actorId,
    recipients: { roles: ADMIN_ROLES },
  });
  realtime.emit(getCompanyRooms(companyId), { name: 'refetch', payload: { tag: 'Stock' } });
}
