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

/** A SKU is unique regardless of letter case and of the kind of its spaces. */
export function buildSkuKey(sku: string): string {
  return sku
    .trim()
    .normalize()
    .replace(/[^\S ]+/g, ' ')
    .toUpperCase();
}

/** UPC-A, EAN-13 and GTIN-14 spell one number with more or fewer leading zeros. */
export function buildBarcodeKey(barcode: string): string {
  const text = barcode.trim();
  return /^\d{12,14}$/.test(text) ? text.padStart(14, '0') : text;
}

/** Returns the item whose barcode is `code`, or else the one whose SKU is. */
export function findItemByCode<Item extends { sku: string; barcode: string | null }>(
  items: Item[],
  code: string,
): Item | undefined {
  const barcodeKey = buildBarcodeKey(code);
  const skuKey = buildSkuKey(code);
  return (
    items.find(({ barcode }) => barcode && buildBarcodeKey(barcode) === barcodeKey) ??
    items.find(({ sku }) => buildSkuKey(sku) === skuKey) ??
    // A SKU can itself be a UPC-A number, which iOS reads with a leading zero.
    items.find(({ sku }) => buildBarcodeKey(sku) === barcodeKey)
  );
}
