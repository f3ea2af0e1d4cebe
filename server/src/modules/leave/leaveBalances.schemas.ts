import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import { DateSchema, IdSchema } from '../../http/schemas.ts';
import { YearSchema } from './leaveCalendar.schemas.ts';

const OptionalYearSchema = YearSchema.optional().describe('Defaults to the current leave year.');

export const LeaveBalanceSchema = z
  .object({
    userId: IdSchema,
    year: z.int().describe('The calendar year in which the leave year starts.'),
    start: DateSchema,
    end: DateSchema,
    entitledDays: z.number(),
    defaultDays: z.number().describe("The company's default entitlement for this leave year."),
    hasOwnEntitlement: z.boolean(),
    usedDays: z.number(),
    pendingDays: z.number(),
    remainingDays: z.number().describe('Negative if the entitlement is below the booked days.'),
  })
  .openapi('LeaveBalance');
export type LeaveBalance = z.infer<typeof LeaveBalanceSchema>;

export const LeaveBalancePageSchema = createPageSchema(LeaveBalanceSchema, 'LeaveBalancePage');

export const LeaveBalanceQuerySchema = z.object({
  year: OptionalYearSchema,
  userId: IdSchema.optional().describe('Defaults to the caller. Only an admin may name another.'),
});
export type LeaveBalanceQuery = z.infer<typeof LeaveBalanceQuerySchema>;

export const LeaveBalancePageQuerySchema = PageQuerySchema.extend({ year: OptionalYearSchema });
export type LeaveBalancePageQuery = z.infer<typeof LeaveBalancePageQuerySchema>;

export const BalanceKeySchema = z.object({ userId: IdSchema, year: YearSchema });
export type BalanceKey = z.infer<typeof BalanceKeySchema>;

export const SetLeaveEntitlementInputSchema = z
  .object({
    entitledDays: z
      .number()
      .min(0)
      .max(366)
      .multipleOf(0.5)
      .nullable()
      .describe("Null restores the company's default."),
  })
  .openapi('SetLeaveEntitlementInput');
