import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  BooleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  SearchSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { hasDueDate, hasMethod } from './finance.rules.ts';
import { AGE_BUCKETS } from './financeInsights.rules.ts';

const AccountKindSchema = z.enum(['customer', 'supplier', 'both']).openapi('CurrentAccountKind');
const EntryTypeSchema = z
  .enum(['opening', 'payment', 'collection', 'sale', 'purchase'])
  .openapi('FinanceEntryType');
const MethodSchema = z.enum(['cash', 'bank', 'card', 'other']).openapi('FinanceMethod');
const NullableMethodSchema = z.union([MethodSchema, z.null()]);

const ExpectedCurrencySchema = z
  .string()
  .length(3)
  .optional()
  .describe('The currency that the user saw. If the company has another, the write is rejected.');

export const CurrentAccountSchema = z
  .object({
    id: IdSchema,
    companyId: IdSchema,
    name: z.string(),
    kind: AccountKindSchema,
    taxId: z.string().nullable(),
    phone: z.string().nullable(),
    balanceMinor: z.int().describe('Positive if the account owes the company.'),
    archived: z.boolean(),
  })
  .openapi('CurrentAccount');
export type CurrentAccount = z.infer<typeof CurrentAccountSchema>;

export const CurrentAccountPageSchema = createPageSchema(
  CurrentAccountSchema,
  'CurrentAccountPage',
);

export const CurrentAccountDetailSchema = z
  .object({
    ...CurrentAccountSchema.shape,
    overdueMinor: z.int().describe('The part of a positive balance that was due before today.'),
    hasEntries: z.boolean(),
    hasOpeningBalance: z.boolean(),
  })
  .openapi('CurrentAccountDetail');
export type CurrentAccountDetail = z.infer<typeof CurrentAccountDetailSchema>;

export const CurrentAccountQuerySchema = PageQuerySchema.extend({
  search: SearchSchema,
  kind: AccountKindSchema.optional(),
  archived: BooleanQuerySchema.optional().describe(
    'Lists archived accounts instead of active ones.',
  ),
  overdue: BooleanQuerySchema.optional().describe('Lists only accounts with an overdue amount.'),
});
export type CurrentAccountQuery = z.infer<typeof CurrentAccountQuerySchema>;

const accountFields = {
  name: createTextSchema(120),
  kind: AccountKindSchema,
  taxId: createOptionalTextSchema(40),
  phone: createOptionalTextSchema(40),
};

export const CreateCurrentAccountInputSchema = z
  .object({
    id: IdSchema,
    ...accountFields,
    openingBalanceMinor: z.int().optional().describe('Stored as an opening entry unless it is 0.'),
    openingDate: DateSchema.optional().describe('Defaults to today.'),
    currency: ExpectedCurrencySchema,
  })
  .openapi('CreateCurrentAccountInput');
export type CreateCurrentAccountInput = z.infer<typeof CreateCurrentAccountInputSchema>;

export const UpdateCurrentAccountInputSchema = z
  .object({ ...accountFields, archived: z.boolean() })
  .partial()
  .openapi('UpdateCurrentAccountInput');
export type UpdateCurrentAccountInput = z.infer<typeof UpdateCurrentAccountInputSchema>;

export const FinanceEntrySchema = z.object({
  id: IdSchema,
  accountId: IdSchema,
  type: EntryTypeSchema,
  amountMinor: z.int().describe('Negative only for an opening balance that the company owes.'),
  date: DateSchema,
  dueDate: DateSchema.nullable(),
  method: NullableMethodSchema,
  description: z.string().nullable(),
  userId: IdSchema,
  createdAt: TimestampSchema,
  voided: z.boolean(),
  voidedBy: IdSchema.nullable(),
  voidedAt: TimestampSchema.nullable(),
  voidReason: z.string().nullable(),
});
export type FinanceEntry = z.infer<typeof FinanceEntrySchema>;

export const FinanceEntryDetailSchema = z
  .object({ ...FinanceEntrySchema.shape, account: CurrentAccountSchema })
  .openapi('FinanceEntryDetail');
export type FinanceEntryDetail = z.infer<typeof FinanceEntryDetailSchema>;

const StatementEntrySchema = z
  .object({ ...FinanceEntrySchema.shape, runningBalanceMinor: z.int() })
  .openapi('StatementEntry');
export type StatementEntry = z.infer<typeof StatementEntrySchema>;

export const StatementPageSchema = createPageSchema(StatementEntrySchema, 'StatementPage');

export const StatementQuerySchema = PageQuerySchema.extend({
  from: DateSchema.optional(),
  to: DateSchema.optional(),
});
export type StatementQuery = z.infer<typeof StatementQuerySchema>;

export const CreateFinanceEntryInputSchema = z
  .object({
    id: IdSchema,
    type: EntryTypeSchema,
    amountMinor: z.int(),
    date: DateSchema,
    dueDate: DateSchema.nullable().optional().describe('For a sale or purchase.'),
    method: NullableMethodSchema.optional().describe(
      'Required for a payment or collection, and ignored for other types.',
    ),
    description: createOptionalTextSchema(500),
    currency: ExpectedCurrencySchema,
  })
  .refine(({ type, amountMinor }) => amountMinor > 0 || (type === 'opening' && amountMinor < 0), {
    path: ['amountMinor'],
    message: 'must be greater than 0, or other than 0 for an opening balance',
  })
  .refine(({ type, method }) => !hasMethod(type) || Boolean(method), {
    path: ['method'],
    message: 'is required for a payment or collection',
  })
  .refine(({ type, date, dueDate }) => !dueDate || (hasDueDate(type) && dueDate >= date), {
    path: ['dueDate'],
    message: 'is only for a sale or purchase, and must not be before date',
  })
  .openapi('CreateFinanceEntryInput');
export type CreateFinanceEntryInput = z.infer<typeof CreateFinanceEntryInputSchema>;

export const VoidFinanceEntryInputSchema = z
  .object({ reason: createOptionalTextSchema(500) })
  .openapi('VoidFinanceEntryInput');
export type VoidFinanceEntryInput = z.infer<typeof VoidFinanceEntryInputSchema>;

const FinanceMonthSchema = z
  .object({
    month: z.string().describe('`YYYY-MM`'),
    collectionsMinor: z.int(),
    paymentsMinor: z.int(),
  })
  .openapi('FinanceMonth');
export type FinanceMonth = z.infer<typeof FinanceMonthSchema>;

export const FinanceInsightsSchema = z
  .object({
    hasEntries: z.boolean(),
    months: z.array(FinanceMonthSchema).describe('Twelve months, ending with the current one.'),
    receivableMinor: z.int(),
    payableMinor: z.int(),
    debtorCount: z.int(),
    creditorCount: z.int(),
    topDebtors: z.array(CurrentAccountSchema),
    ageing: z
      .array(z.object({ bucket: z.enum(AGE_BUCKETS).openapi('AgeBucket'), amountMinor: z.int() }))
      .describe('`receivableMinor` by days overdue.'),
  })
  .openapi('FinanceInsights');
export type FinanceInsights = z.infer<typeof FinanceInsightsSchema>;
