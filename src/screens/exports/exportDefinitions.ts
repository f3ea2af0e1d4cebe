import type { StockItem } from '../../state/api/generated/endpoints';
import { ALL_DATES, type StatementPeriod } from '../finance/statementPeriods';
import type { ExportFormat } from './exportFormats';

/** A file that the server can produce, and how `ExportSheet` offers it. */
export interface ExportDefinition {
  title: string;
  description: string;
  url: string;
  params?: Record<string, string | undefined>;
  /** Without the date and the extension. */
  fileName: string;
  /** The first is preselected. */
  formats: [ExportFormat, ...ExportFormat[]];
  /** Makes the sheet offer a choice of period. */
  initialPeriod?: StatementPeriod;
  /** What to do when the server refuses a PDF for its size. */
  pdfLimitMessage?: string;
}

export const STOCK_ITEMS_EXPORT: ExportDefinition = {
  title: 'Export stock',
  description: 'Every active item with its SKU, barcode, minimum and quantity.',
  url: '/exports/stock-items',
  fileName: 'Stock',
  formats: ['xlsx', 'csv'],
};

export const STOCK_MOVEMENTS_EXPORT: ExportDefinition = {
  title: 'Export movements',
  description: 'What was received, issued and adjusted, item by item.',
  url: '/exports/stock-movements',
  fileName: 'Stock movements',
  formats: ['xlsx', 'csv'],
  initialPeriod: ALL_DATES,
};

const LABELS_EXPORT = {
  title: 'Barcode labels',
  url: '/exports/stock-labels',
  fileName: 'Labels',
  formats: ['pdf'],
  pdfLimitMessage: 'One file holds up to 1,000 labels. Search for fewer items first.',
} satisfies Partial<ExportDefinition>;

export function defineItemLabelsExport({
  id,
  name,
}: Pick<StockItem, 'id' | 'name'>): ExportDefinition {
  return {
    ...LABELS_EXPORT,
    description: `A full sheet of labels for ${name}. Print it at actual size.`,
    params: { itemId: id },
  };
}

export function defineSearchLabelsExport(search: string): ExportDefinition {
  const subject = search.trim() ? `each item that matches “${search.trim()}”` : 'every active item';
  return {
    ...LABELS_EXPORT,
    description: `One label for ${subject}. Print them at actual size.`,
    params: { search },
  };
}
