import { z } from '@hono/zod-openapi';
import { DateSchema } from '../../http/schemas.ts';

export const HomeSummarySchema = z
  .object({
    openTaskCount: z.int().describe('The open tasks that are assigned to the caller.'),
    lowStockCount: z.int(),
    pendingLeaveCount: z.int().nullable().describe('Null unless the caller is an admin.'),
    nextPendingLeaveStart: DateSchema.nullable().describe(
      'The earliest start among the requests of pendingLeaveCount.',
    ),
    netBalanceMinor: z
      .int()
      .nullable()
      .describe('Positive when the company is owed money. Null for staff.'),
  })
  .openapi('HomeSummary');
export type HomeSummary = z.infer<typeof HomeSummarySchema>;
