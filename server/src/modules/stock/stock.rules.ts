import { ApiError, createFieldError } from '../../http/apiError.ts';
import type { CreateStockMovementInput, StockItem, StockMovement } from './stock.schemas.ts';

export const MAX_QUANTITY = '999999999.999';

/** Quantities are computed as integer thousandths, which are exact up to `MAX_QUANTITY`. */
export function parseThousandths(quantity: string): number {
  return Math.round(Number(quantity) * 1000);
}

export function formatThousandths(thousandths: number): string {
  return String(thousandths / 1000);
}

/** A SKU is unique regardless of letter case and of the kind of its spaces. */
export function buildSkuKey(sku: string): string {
  return sku
    .normalize()
    .replace(/[^\S ]+/g, ' ')
    .toUpperCase();
}

/** UPC-A, EAN-13 and GTIN-14 spell one number with more or fewer leading zeros. */
export function buildBarcodeKey(barcode: string): string {
  return /^\d{12,14}$/.test(barcode) ? barcode.padStart(14, '0') : barcode;
}

export function isLowStock(item: Pick<StockItem, 'quantity' | 'minQuantity'>): boolean {
  return parseThousandths(item.quantity) <= parseThousandths(item.minQuantity);
}

type MovementRequest = Pick<CreateStockMovementInput, 'type' | 'quantity' | 'expectedQuantity'>;

/** A count conflicts if the item has moved since the user saw it, to anything but the count. */
function hasCountConflict(item: StockItem, movement: MovementRequest): boolean {
  if (movement.type !== 'adjust' || movement.expectedQuantity === undefined) {
    return false;
  }
  const acceptedQuantities = [movement.expectedQuantity, movement.quantity].map(parseThousandths);
  return !acceptedQuantities.includes(parseThousandths(item.quantity));
}

/** Returns the quantities that `movement` stores for `item`, or throws the reason to reject it. */
export function calculateMovement(
  item: StockItem,
  movement: MovementRequest,
): Pick<StockMovement, 'quantity' | 'resultingQuantity'> {
  const current = parseThousandths(item.quantity);
  const entered = parseThousandths(movement.quantity);
  const resultByType = { receive: current + entered, issue: current - entered, adjust: entered };
  const result = resultByType[movement.type];
  const details = { currentQuantity: item.quantity };

  if (item.archived) {
    throw new ApiError('item_archived', `itemId ${item.id} is archived`);
  }
  if (result < 0) {
    const message = `quantity ${movement.quantity} exceeds available quantity ${item.quantity} for itemId ${item.id}`;
    throw new ApiError('not_enough_stock', message, details);
  }
  if (result > parseThousandths(MAX_QUANTITY)) {
    const message = `quantity ${movement.quantity} takes itemId ${item.id} above ${MAX_QUANTITY}`;
    throw createFieldError('quantity_limit_exceeded', 'quantity', message);
  }
  if (hasCountConflict(item, movement)) {
    const message = `expectedQuantity ${movement.expectedQuantity} differs from quantity ${item.quantity} of itemId ${item.id}`;
    throw new ApiError('stock_count_conflict', message, details);
  }
  return {
    quantity: formatThousandths(movement.type === 'adjust' ? result - current : entered),
    resultingQuantity: formatThousandths(result),
  };
}
