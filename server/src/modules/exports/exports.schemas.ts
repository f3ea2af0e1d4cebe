import { z } from '@hono/zod-openapi';
import { attempt } from 'es-toolkit';
import type { Period } from '../../db/period.ts';
import { DateSchema, IdSchema, SearchSchema } from '../../http/schemas.ts';

function isLocale(locale: string): boolean {
  const [error] = attempt(() => new Intl.Locale(locale));
  return error === null;
}

export const DocumentQuerySchema = z.object({
  locale: z
    .string()
    .max(100)
    .refine(isLocale, 'must be a BCP 47 language tag')
    .default('en')
    .describe('Sets the form of numbers and dates, the CSV delimiter and the paper size.'),
});

export const SpreadsheetQuerySchema = DocumentQuerySchema.extend({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
});

const periodFields = { from: DateSchema.optional(), to: DateSchema.optional() };
const periodOrderCheck = z.refine<Period>(({ from, to }) => !from || !to || from <= to, {
  path: ['to'],
  message: 'must not be before from',
});

export const PeriodSpreadsheetQuerySchema =
  SpreadsheetQuerySchema.extend(periodFields).check(periodOrderCheck);

export const StatementExportQuerySchema = DocumentQuerySchema.extend({
  format: z.enum(['pdf', 'xlsx', 'csv']).default('pdf'),
  ...periodFields,
}).check(periodOrderCheck);

export const MovementExportQuerySchema = PeriodSpreadsheetQuerySchema.safeExtend({
  itemId: IdSchema.optional(),
});

export const LabelQuerySchema = DocumentQuerySchema.extend({
  itemId: IdSchema.optional().describe('Fills one sheet with the label of this item.'),
  search: SearchSchema.describe('Without itemId, each matching item gets one label.'),
});
export type LabelQuery = z.infer<typeof LabelQuerySchema>;
