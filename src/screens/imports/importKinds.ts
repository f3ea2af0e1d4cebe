import type {
  AccountImportReport,
  ImportField,
  StockImportReport,
} from '../../state/api/generated/endpoints';
import type { ImportRoutes } from '../../types/routes/imports';

export type ImportReport = StockImportReport | AccountImportReport;

export interface ImportKind {
  title: string;
  noun: string;
  url: string;
  templateName: string;
  canCountStock: boolean;
  /** How rows find existing records, and what happens to those. */
  matchingNote: string;
  columnHints: { field: ImportField; hint: string; isRequired?: boolean }[];
}

export const IMPORT_KINDS: Record<ImportRoutes['Import']['kind'], ImportKind> = {
  stockItems: {
    title: 'Import items',
    noun: 'item',
    url: '/imports/stock-items',
    templateName: 'Stock template',
    canCountStock: true,
    matchingNote: 'An item with the same SKU is updated. A blank cell keeps what is stored.',
    columnHints: [
      { field: 'name', hint: 'What your team calls it', isRequired: true },
      { field: 'sku', hint: 'Your own code, one for each item', isRequired: true },
      { field: 'barcode', hint: 'The code on the package' },
      { field: 'unit', hint: 'Such as kg or rolls; pcs if blank' },
      { field: 'minQuantity', hint: 'Where stock counts as low' },
      { field: 'quantity', hint: 'What you have now' },
    ],
  },
  accounts: {
    title: 'Import accounts',
    noun: 'account',
    url: '/imports/accounts',
    templateName: 'Accounts template',
    canCountStock: false,
    matchingNote:
      'An account with the same tax ID, or else name, is updated and keeps its balance. A blank cell keeps what is stored.',
    columnHints: [
      { field: 'name', hint: 'The company or person', isRequired: true },
      { field: 'kind', hint: 'Customer, supplier or both; both if blank' },
      { field: 'taxId', hint: 'Tells accounts with one name apart' },
      { field: 'phone', hint: 'To call them from the app' },
      { field: 'openingBalance', hint: 'What they owe you; negative if you owe them' },
    ],
  },
};
