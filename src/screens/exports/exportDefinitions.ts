import type {
  Company,
  CurrentAccount,
  FinanceEntryDetail,
  FormSubmissionDetail,
  FormTemplate,
  StockItem,
} from '../../state/api/generated/endpoints';
import { ALL_DATES, type Period } from '../../utils/periods';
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
  initialPeriod?: Period;
  /** What to do when the server rejects a PDF for its size. */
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

export function defineItemMovementsExport({
  id,
  name,
}: Pick<StockItem, 'id' | 'name'>): ExportDefinition {
  return {
    ...STOCK_MOVEMENTS_EXPORT,
    description: name,
    params: { itemId: id },
    fileName: `Movements ${name}`,
  };
}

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
  const subject = search ? `each item that matches “${search}”` : 'every active item';
  return {
    ...LABELS_EXPORT,
    description: `One label for ${subject}. Print them at actual size.`,
    params: { search },
  };
}

export const BALANCES_EXPORT: ExportDefinition = {
  title: 'Export balances',
  description: 'Every account with its balance. What you owe is negative.',
  url: '/exports/accounts',
  fileName: 'Balances',
  formats: ['xlsx', 'csv'],
};

export function defineStatementExport(
  { id, name }: CurrentAccount,
  initialPeriod: Period,
): ExportDefinition {
  return {
    title: 'Share statement',
    description: name,
    url: `/exports/accounts/${id}/statement`,
    fileName: `Statement ${name}`,
    formats: ['pdf', 'xlsx', 'csv'],
    initialPeriod,
    pdfLimitMessage:
      'A PDF holds up to 1,000 entries, fewer with long descriptions. Choose a shorter period, or CSV.',
  };
}

export function defineReceiptExport({ id, type, account }: FinanceEntryDetail): ExportDefinition {
  return {
    title: 'Share receipt',
    description: `Confirms the amount, date and method of this ${type}.`,
    url: `/exports/entries/${id}/receipt`,
    fileName: `Receipt ${account.name}`,
    formats: ['pdf'],
  };
}

export function defineSubmissionListExport(
  { id, name, everyoneSeesSubmissions }: FormTemplate,
  isAdmin: boolean,
): ExportDefinition {
  return {
    title: 'Export submissions',
    description: `${isAdmin || everyoneSeesSubmissions ? 'Everyone’s' : 'Your'} submissions, with a column for each field.`,
    url: `/exports/templates/${id}/submissions`,
    fileName: name,
    formats: ['xlsx', 'csv'],
    initialPeriod: ALL_DATES,
  };
}

export function defineSubmissionExport({
  id,
  templateName,
}: Pick<FormSubmissionDetail, 'id' | 'templateName'>): ExportDefinition {
  return {
    title: 'Share submission',
    description: 'Every answer, with its photos.',
    url: `/exports/submissions/${id}`,
    fileName: templateName,
    formats: ['pdf'],
  };
}

export function defineLeaveExport(isAdmin: boolean): ExportDefinition {
  return {
    title: 'Export leave',
    description: `${isAdmin ? 'Everyone’s' : 'Your'} requests, with their working days and status.`,
    url: '/exports/leave',
    fileName: 'Leave',
    formats: ['xlsx', 'csv'],
    initialPeriod: ALL_DATES,
  };
}

export function defineImportTemplateExport(name: string, importUrl: string): ExportDefinition {
  return {
    title: name,
    description: 'An empty sheet with the right columns. Send it to your computer to fill in.',
    url: `${importUrl}/template`,
    fileName: name,
    formats: ['xlsx', 'csv'],
  };
}

export function defineCompanyExport({ name }: Company): ExportDefinition {
  return {
    title: 'Export company',
    description:
      'Every record, document and photo, finance included. It can be large, so use Wi-Fi, and keep it somewhere safe.',
    url: '/exports/company',
    fileName: name,
    formats: ['zip'],
  };
}
