import { z } from '@hono/zod-openapi';
import { ERROR_STATUSES } from './errorCatalogue.ts';

/** PostgreSQL stores neither U+0000 nor an unpaired surrogate. */
function isStorable(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createStringSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorable, 'must not contain U+0000 or an unpaired surrogate');
}

/** Trimmed text of 1 to `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return createStringSchema(maxLength).min(1);
}

/** Text that may be left out. Blank text becomes null. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodNullable<z.ZodString>> {
  return createStringSchema(maxLength)
    .nullable()
    .overwrite(text => text || null)
    .optional();
}

export const IdSchema = z.uuid().toLowerCase();
export const IdParamsSchema = z.object({ id: IdSchema });
export const EmailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const SearchSchema = createStringSchema(200).optional();

export const DateSchema = z.iso
  .date()
  .refine(date => date >= '1900' && date < '2200', 'year must be between 1900 and 2199');

export const TimestampSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine(timestamp => timestamp >= '1970', 'year must be 1970 or later');

export const BooleanQuerySchema = z
  .stringbool({ truthy: ['true'], falsy: ['false'] })
  .openapi({ type: 'boolean' });

export const ErrorResponseSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).openapi('ErrorCode'),
    message: z.string(),
    requestId: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    currentQuantity: z.string().optional(),
    remainingDays: z.number().optional(),
    leaveYear: z.int().optional(),
    companyIds: z.array(IdSchema).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .openapi('ErrorResponse');
