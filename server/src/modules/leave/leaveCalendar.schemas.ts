import { z } from '@hono/zod-openapi';
import { createTextSchema, DateSchema } from '../../http/schemas.ts';

/** Leave year 1899 holds the earliest valid dates unless it starts in January. */
export const YearSchema = z.coerce.number().int().min(1899).max(2199);

export const SetWorkingWeekInputSchema = z
  .object({
    workingWeekdays: z
      .array(z.int().min(1).max(7))
      .min(1)
      .max(7)
      .overwrite(weekdays => [...new Set(weekdays)].sort())
      .describe('ISO 8601 weekdays: 1 is Monday and 7 is Sunday.'),
  })
  .openapi('SetWorkingWeekInput');

export const HolidayParamsSchema = z.object({ date: DateSchema });

export const SetHolidayInputSchema = z
  .object({ name: createTextSchema(80) })
  .openapi('SetHolidayInput');

export const HolidaySchema = z.object({ date: DateSchema, name: z.string() }).openapi('Holiday');
export type Holiday = z.infer<typeof HolidaySchema>;

export const WorkingCalendarQuerySchema = z.object({
  year: YearSchema.describe('The calendar year whose holidays are returned.'),
});

export const WorkingCalendarSchema = z
  .object({ ...SetWorkingWeekInputSchema.shape, holidays: z.array(HolidaySchema) })
  .openapi('WorkingCalendar');
export type WorkingCalendar = z.infer<typeof WorkingCalendarSchema>;
