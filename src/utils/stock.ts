// The stock rules that the app checks offline. The server decides in the end.

export const MAX_QUANTITY = 999_999_999.999;
export const QUANTITY_DECIMALS = 3;

export function addQuantities(left: number, right: number): number {
  return Number((left + right).toFixed(QUANTITY_DECIMALS));
}

export function calculateResultingQuantity(
  currentQuantity: string,
  { type, quantity }: { type: 'receive' | 'issue' | 'adjust'; quantity: string },
): string {
  if (type === 'adjust') {
    return quantity;
  }
  const change = type === 'issue' ? -Number(quantity) : Number(quantity);
  return String(addQuantities(Number(currentQuantity), change));
}

export function isLowStock(item: { quantity: string; minQuantity: string }): boolean {
  return Number(item.quantity) <= Number(item.minQuantity);
}

/** A SKU is unique regardless of letter case. */
export function buildSkuKey(sku: string): string {
  return sku.trim().normalize().toUpperCase();
}
