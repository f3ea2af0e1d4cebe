import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  BooleanQuerySchema,
  createOptionalTextSchema,
  createTextSchema,
  DateSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { countCalendarDays, type LeavePeriod } from './leave.rules.ts';
import { LeaveBalanceQuerySchema, LeaveBalanceSchema } from './leaveBalances.schemas.ts';
import { HolidaySchema, WorkingCalendarSchema } from './leaveCalendar.schemas.ts';

const MAX_PERIOD_DAYS = 366;

const LeaveTypeSchema = z.enum(['annual', 'sick', 'unpaid']).openapi('LeaveType');
const LeaveStatusSchema = z
  .enum(['pending', 'approved', 'rejected', 'cancelled'])
  .openapi('LeaveStatus');

function checkPeriod(period: LeavePeriod, context: z.RefinementCtx): void {
  const addIssue = (message: string) =>
    context.addIssue({ code: 'custom', path: ['end'], message });
  if (period.end < period.start) {
    addIssue('must not be before start');
  } else if (countCalendarDays(period) > MAX_PERIOD_DAYS) {
    addIssue(`must give a period of at most ${MAX_PERIOD_DAYS} calendar days`);
  } else if (period.end === period.start && period.startsAtMidday && period.endsAtMidday) {
    addIssue('must be after start when startsAtMidday and endsAtMidday are both set');
  }
}

const periodFields = { type: LeaveTypeSchema, start: DateSchema, end: DateSchema };

export const LeaveRequestSchema = z
  .object({
    id: IdSchema,
    companyId: IdSchema,
    userId: IdSchema,
    ...periodFields,
    startsAtMidday: z.boolean(),
    endsAtMidday: z.boolean(),
    days: z.number().describe('The working days, as counted when the request was made.'),
    status: LeaveStatusSchema,
    note: z.string().nullable(),
    decisionReason: z.string().nullable(),
    decidedBy: IdSchema.nullable(),
    cancelledBy: IdSchema.nullable().describe('Null if the end of the membership cancelled it.'),
    createdAt: TimestampSchema,
  })
  .openapi('LeaveRequest');
export type LeaveRequest = z.infer<typeof LeaveRequestSchema>;

export const LeaveRequestPageSchema = createPageSchema(LeaveRequestSchema, 'LeaveRequestPage');

export const LeaveRequestQuerySchema = PageQuerySchema.extend({
  status: LeaveStatusSchema.optional(),
  userId: IdSchema.optional().describe("Without it, an admin gets every member's requests."),
});
export type LeaveRequestQuery = z.infer<typeof LeaveRequestQuerySchema>;

export const LeaveRequestDetailSchema = z
  .object({
    ...LeaveRequestSchema.shape,
    isCancellable: z.boolean(),
    balances: z.array(LeaveBalanceSchema).describe('For annual leave, one per leave year.'),
    otherAbsences: z
      .array(
        z.object({
          id: IdSchema,
          userId: IdSchema,
          start: DateSchema,
          end: DateSchema,
          status: LeaveStatusSchema,
        }),
      )
      .describe("Other members' leave on the same dates. Empty unless the caller is an admin."),
  })
  .openapi('LeaveRequestDetail');
export type LeaveRequestDetail = z.infer<typeof LeaveRequestDetailSchema>;

export const LeaveApprovalPageSchema = z
  .object({
    items: z.array(LeaveRequestDetailSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int(),
  })
  .openapi('LeaveApprovalPage');
export type LeaveApprovalPage = z.infer<typeof LeaveApprovalPageSchema>;

export const CreateLeaveRequestInputSchema = z
  .object({
    id: IdSchema,
    ...periodFields,
    startsAtMidday: z.boolean().default(false).describe('The first date counts as half a day.'),
    endsAtMidday: z.boolean().default(false).describe('The last date counts as half a day.'),
    note: createOptionalTextSchema(500),
  })
  .superRefine(checkPeriod)
  .openapi('CreateLeaveRequestInput');
export type CreateLeaveRequestInput = z.infer<typeof CreateLeaveRequestInputSchema>;

export const RejectLeaveRequestInputSchema = z
  .object({ decisionReason: createTextSchema(500) })
  .openapi('RejectLeaveRequestInput');

export const LeavePreviewQuerySchema = z
  .object({
    ...periodFields,
    startsAtMidday: BooleanQuerySchema.optional(),
    endsAtMidday: BooleanQuerySchema.optional(),
    userId: LeaveBalanceQuerySchema.shape.userId,
  })
  .superRefine(checkPeriod);
export type LeavePreviewQuery = z.infer<typeof LeavePreviewQuerySchema>;

export const LeavePreviewSchema = z
  .object({
    days: z.number(),
    holidays: z.array(HolidaySchema),
    hasOverlap: z.boolean(),
    years: z
      .array(z.object({ year: z.int(), days: z.number(), remainingDays: z.number() }))
      .describe('The balances that the request draws on. remainingDays is before the request.'),
  })
  .openapi('LeavePreview');
export type LeavePreview = z.infer<typeof LeavePreviewSchema>;

export const LeaveMonthQuerySchema = z.object({
  month: z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'must be YYYY-MM, 1900 to 2199'),
});

const LeaveAbsenceSchema = z
  .object({
    ...LeaveRequestSchema.shape,
    dates: z.array(DateSchema).describe("The request's counted dates in the month."),
  })
  .openapi('LeaveAbsence');
export type LeaveAbsence = z.infer<typeof LeaveAbsenceSchema>;

export const LeaveMonthSchema = z
  .object({ ...WorkingCalendarSchema.shape, absences: z.array(LeaveAbsenceSchema) })
  .openapi('LeaveMonth');
export type LeaveMonth = z.infer<typeof LeaveMonthSchema>;
