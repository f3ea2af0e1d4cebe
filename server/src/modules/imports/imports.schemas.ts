import { z } from '@hono/zod-openapi';
import { BooleanQuerySchema } from '../../http/schemas.ts';
import { CurrentAccountSchema } from '../finance/finance.schemas.ts';
import { StockItemSchema } from '../stock/stock.schemas.ts';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

export const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
  'windows-1255',
  'windows-1256',
  'utf-8',
] as const;

const EncodingSchema = z.enum(ENCODINGS).openapi('ImportEncoding');

const DecimalMarkSchema = z.enum(['point', 'comma']).openapi('DecimalMark');
export type DecimalMark = z.infer<typeof DecimalMarkSchema>;

const FieldSchema = z
  .enum([
    'name',
    'sku',
    'barcode',
    'unit',
    'minQuantity',
    'quantity',
    'kind',
    'taxId',
    'phone',
    'openingBalance',
  ])
  .openapi('ImportField');
export type ImportField = z.infer<typeof FieldSchema>;

function parseColumnChoices(text: string): Record<string, number | null> {
  return Object.fromEntries(
    text.split(',').map(pair => {
      const [field = '', index] = pair.split(':');
      return [field, index ? Number(index) : null];
    }),
  );
}

export const ImportQuerySchema = z.object({
  dryRun: BooleanQuerySchema.optional().describe('Returns the report and stores nothing.'),
  columns: z
    .string()
    .max(200)
    .regex(/^\w+:\d{0,3}(,\w+:\d{0,3})*$/)
    .transform(parseColumnChoices)
    .pipe(z.partialRecord(FieldSchema, z.int().nullable()))
    .optional()
    .describe(
      'Overrides matched columns. `sku:0,unit:` reads SKUs from the first column and no units.',
    ),
  decimalMark: DecimalMarkSchema.optional().describe('Decides numbers such as 1.234.'),
  encoding: EncodingSchema.optional().describe('The encoding of a CSV file that is not UTF-8.'),
  sheetIndex: z.coerce.number().int().min(0).max(1000).optional(),
});

export const StockImportQuerySchema = ImportQuerySchema.extend({
  isStockCount: BooleanQuerySchema.optional().describe(
    "Adjusts existing items to the file's quantities.",
  ),
});
export type ImportQuery = z.infer<typeof StockImportQuerySchema>;

const FaultCauseSchema = z
  .enum([
    'missing',
    'too_long',
    'invalid_characters',
    'formula_error',
    'date_cell',
    'digits_lost',
    'invalid_number',
    'ambiguous_number',
    'too_many_decimals',
    'negative',
    'too_large',
    'unknown_kind',
    'duplicate',
    'ambiguous_match',
    'barcode_taken',
    'item_archived',
    'extra_cells',
    'invalid_quotes',
  ])
  .openapi('ImportFaultCause');

const FaultSchema = z
  .object({
    rowNumber: z.int(),
    field: FieldSchema.optional(),
    value: z.string(),
    cause: FaultCauseSchema,
    limit: z.number().optional().describe('For too_long, too_many_decimals and too_large.'),
    otherRowNumber: z.int().optional().describe('For duplicate.'),
    otherName: z.string().optional().describe('For barcode_taken.'),
  })
  .openapi('ImportFault');
export type ImportFault = z.infer<typeof FaultSchema>;

const ColumnSchema = z
  .object({
    field: FieldSchema,
    index: z.int().nullable(),
    isUnresolved: z.boolean().describe('A required column is missing, or several have its header.'),
  })
  .openapi('ImportColumn');
export type ImportColumn = z.infer<typeof ColumnSchema>;

const RowStatusSchema = z.enum(['new', 'changed', 'unchanged']).openapi('ImportRowStatus');

const SummarySchema = z.object({
  sizeBytes: z.int().max(MAX_IMPORT_BYTES),
  sheetNames: z.array(z.string()),
  sheetIndex: z.int(),
  encoding: z.string().nullable(),
  encodingSamples: z
    .array(z.object({ encoding: EncodingSchema, text: z.string() }))
    .describe('Empty unless a CSV file is not UTF-8 or its encoding was chosen.'),
  headerRowNumber: z.int(),
  headers: z.array(z.object({ title: z.string(), sample: z.string() })),
  columns: z.array(ColumnSchema).describe('No row is read while a column is unresolved.'),
  newCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
  faultyCount: z.int(),
  faults: z.array(FaultSchema).describe('The first 1,000.'),
  skippedRowNumbers: z.array(z.int()).describe('Totals, lines of dashes and repeated headers.'),
});
export type ImportSummary = z.infer<typeof SummarySchema>;

export interface ImportedRow<Values> {
  rowNumber: number;
  status: z.infer<typeof RowStatusSchema>;
  values: Values;
}

function createReportSchema<Values extends z.ZodType>(values: Values, name: string) {
  const rows = z.array(z.object({ rowNumber: z.int(), status: RowStatusSchema, values }));
  return SummarySchema.extend({
    rows: rows.describe('The first rows, as they are stored.'),
  }).openapi(name);
}

export const StockImportReportSchema = createReportSchema(
  z
    .object(StockItemSchema.shape)
    .omit({ id: true, companyId: true, revision: true, updatedAt: true })
    .openapi('ImportedStockItem'),
  'StockImportReport',
);

export const AccountImportReportSchema = createReportSchema(
  z
    .object(CurrentAccountSchema.shape)
    .omit({ id: true, companyId: true })
    .openapi('ImportedAccount'),
  'AccountImportReport',
);
