import { z } from '@hono/zod-openapi';
import { attempt } from 'es-toolkit';
import { createTextSchema, IdSchema, TimestampSchema } from '../../http/schemas.ts';

const DEFAULT_LEAVE_DAYS = 14;
const GEOGRAPHIC_ZONE =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

function resolveTimeZone(timeZone: string): string | undefined {
  const [, format] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return format?.resolvedOptions().timeZone;
}

function isTimeZone(timeZone: string): boolean {
  // Newer engines also accept offsets such as +01:00, which phones reject.
  return resolveTimeZone(timeZone) !== undefined && /^[A-Z]/.test(timeZone);
}

/** `Intl` accepts aliases that a phone rejects or reads as another zone, such as IST. */
function resolveAlias(timeZone: string): string {
  return GEOGRAPHIC_ZONE.test(timeZone) ? timeZone : (resolveTimeZone(timeZone) ?? timeZone);
}

const companyFields = {
  name: createTextSchema(120),
  currency: z.string().trim().toUpperCase().length(3),
  timeZone: createTextSchema(64)
    .refine(isTimeZone, 'must be an IANA time zone')
    .overwrite(resolveAlias),
  leaveYearStartMonth: z.int().min(1).max(12),
  defaultLeaveDays: z.int().min(0).max(366),
};

export const CompanySchema = z
  .object({
    id: IdSchema,
    ...companyFields,
    currencyExponent: z.int().describe('The number of decimals of the currency.'),
    createdAt: TimestampSchema,
  })
  .openapi('Company');
export type Company = z.infer<typeof CompanySchema>;

export const CreateCompanyInputSchema = z
  .object({
    id: IdSchema,
    ...companyFields,
    defaultLeaveDays: companyFields.defaultLeaveDays.default(DEFAULT_LEAVE_DAYS),
  })
  .openapi('CreateCompanyInput');
export type CreateCompanyInput = z.infer<typeof CreateCompanyInputSchema>;

export const UpdateCompanyInputSchema = z
  .object(companyFields)
  .partial()
  .openapi('UpdateCompanyInput');
export type UpdateCompanyInput = z.infer<typeof UpdateCompanyInputSchema>;

export const CompanyOptionsSchema = z
  .object({
    currencies: z.array(z.object({ code: z.string(), name: z.string(), exponent: z.int() })),
    timeZones: z.array(z.object({ id: z.string(), city: z.string(), name: z.string() })),
  })
  .openapi('CompanyOptions');
export type CompanyOptions = z.infer<typeof CompanyOptionsSchema>;
