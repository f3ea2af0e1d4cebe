import { hasValidCheckDigit } from '../../documents/barcodes.ts';
import {
  buildBarcodeKey,
  buildSkuKey,
  formatThousandths,
  MAX_QUANTITY,
} from '../stock/stock.rules.ts';
import { CreateStockItemInputSchema, type StockItem } from '../stock/stock.schemas.ts';
import {
  findItemsByCodes,
  findZeroPaddedSkus,
  storeStockItems,
  type BulkItemValues,
} from '../stock/stockBulk.service.ts';
import type { FieldDefinition, Importer } from './importer.ts';
import { dropLeadingZeros, type RowReader } from './rowReader.ts';

const DEFAULT_UNIT = 'pcs';
const UPC_A_LENGTH = 12;
const SCHEMAS = CreateStockItemInputSchema.shape;

const FIELDS: FieldDefinition[] = [
  {
    field: 'name',
    headers: ['Name', 'Item name', 'Product name', 'Item', 'Product', 'Title', 'Description'],
  },
  {
    field: 'sku',
    headers: [
      'SKU',
      'Item code',
      'Product code',
      'Item number',
      'Item no',
      'Internal reference',
      'Reference',
      'Code',
    ],
    isRequired: true,
  },
  {
    field: 'barcode',
    headers: ['Barcode', 'EAN', 'EAN-13', 'UPC', 'GTIN'],
    // The Number format, with which people make a barcode's digits show, adds two decimals.
    ignoredPattern: /(?<=^\d{8,14})[.,]00?$/,
  },
  { field: 'unit', headers: ['Unit', 'Unit of measure', 'UOM'] },
  {
    field: 'minQuantity',
    headers: [
      'Minimum',
      'Minimum quantity',
      'Min quantity',
      'Min qty',
      'Minimum stock',
      'Min stock',
      'Min',
      'Reorder level',
      'Reorder point',
    ],
    isNumeric: true,
  },
  {
    field: 'quantity',
    headers: ['Quantity', 'Qty', 'Quantity on hand', 'On hand', 'In stock', 'Stock', 'Count'],
    isNumeric: true,
  },
];

function readQuantity(row: RowReader, field: 'quantity' | 'minQuantity'): string | undefined {
  const thousandths = row.readScaledNumber(field, {
    decimalCount: 3,
    maximum: Number(MAX_QUANTITY),
  });
  return thousandths === undefined ? undefined : formatThousandths(thousandths);
}

/** Leaves out text with a NUL character, which PostgreSQL rejects and `readText` reports. */
function listCodes(rows: RowReader[], field: 'sku' | 'barcode'): string[] {
  return rows.map(row => row.getText(field)).filter(code => !code.includes('\0'));
}

function isSameBarcode(storedBarcode: string, barcode: string): boolean {
  return (
    buildBarcodeKey(storedBarcode) === buildBarcodeKey(barcode) ||
    dropLeadingZeros(storedBarcode) === barcode
  );
}

/** The zero is not put back, because one in ten other numbers passes the check as well. */
function isUpcWithoutLeadingZero(barcode: string): boolean {
  return barcode.length === UPC_A_LENGTH - 1 && hasValidCheckDigit(barcode);
}

/** Another spelling of the stored barcode is no change. */
function readBarcode(row: RowReader, storedBarcode: string | null): string | null {
  const barcode = row.readText('barcode', SCHEMAS.barcode);
  if (!barcode || (storedBarcode && isSameBarcode(storedBarcode, barcode))) {
    return storedBarcode;
  }
  if (isUpcWithoutLeadingZero(barcode)) {
    row.addFault('barcode', 'digits_lost');
  }
  return barcode;
}

/** A blank cell keeps the stored value. */
function readValues(
  row: RowReader,
  stored: StockItem | undefined,
  isStockCount: boolean,
): BulkItemValues {
  const values = {
    name: row.readText('name', SCHEMAS.name) ?? stored?.name ?? '',
    sku: stored?.sku ?? row.readText('sku', SCHEMAS.sku) ?? '',
    barcode: readBarcode(row, stored?.barcode ?? null),
    unit: row.readText('unit', SCHEMAS.unit) ?? stored?.unit ?? DEFAULT_UNIT,
    minQuantity: readQuantity(row, 'minQuantity') ?? stored?.minQuantity ?? '0',
    quantity: readQuantity(row, 'quantity') ?? stored?.quantity ?? '0',
    archived: stored?.archived ?? false,
  };
  return stored && !isStockCount ? { ...values, quantity: stored.quantity } : values;
}

export const stockImporter: Importer<BulkItemValues, StockItem> = {
  name: 'Stock items',
  fields: FIELDS,
  store: storeStockItems,

  async createPlanner(context, rows, { isStockCount = false }) {
    const items = await findItemsByCodes(context, {
      skus: listCodes(rows, 'sku'),
      barcodes: listCodes(rows, 'barcode'),
    });
    const namesByUnpaddedSku = new Map(
      (await findZeroPaddedSkus(context)).map(({ sku, name }) => [dropLeadingZeros(sku), name]),
    );
    const itemsBySku = new Map(items.map(item => [buildSkuKey(item.sku), item]));
    const itemsByBarcode = new Map(
      items.map(item => [item.barcode && buildBarcodeKey(item.barcode), item]),
    );
    const rowNumbersBySku = new Map<string, number>();
    const rowNumbersByBarcode = new Map<string, number>();

    return row => {
      const skuKey = buildSkuKey(row.getText('sku'));
      const stored = itemsBySku.get(skuKey);
      const values = readValues(row, stored, isStockCount);
      for (const field of ['name', 'sku'] as const) {
        if (!values[field]) {
          row.addFault(field, 'missing');
        }
      }
      if (!stored && namesByUnpaddedSku.get(values.sku) === values.name) {
        row.addFault('sku', 'digits_lost');
      }
      row.claimKey('sku', skuKey, rowNumbersBySku);
      if (values.barcode && values.barcode !== stored?.barcode) {
        const barcodeKey = buildBarcodeKey(values.barcode);
        const owner = itemsByBarcode.get(barcodeKey);
        if (owner) {
          row.addFault('barcode', 'barcode_taken', { otherName: owner.name });
        }
        row.claimKey('barcode', barcodeKey, rowNumbersByBarcode);
      }
      if (stored?.archived && values.quantity !== stored.quantity) {
        row.addFault('quantity', 'item_archived');
      }
      return { stored, values };
    };
  },
};
