import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import {
  HolidayParamsSchema,
  SetHolidayInputSchema,
  SetWorkingWeekInputSchema,
  WorkingCalendarQuerySchema,
  WorkingCalendarSchema,
} from './leaveCalendar.schemas.ts';
import {
  getLeaveMonth,
  getWorkingCalendar,
  removeHoliday,
  setHoliday,
  setWorkingWeek,
} from './leaveCalendar.service.ts';
import { LeaveMonthQuerySchema, LeaveMonthSchema } from './leaveRequests.schemas.ts';

export const leaveCalendarRoutes = createRouter();

leaveCalendarRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/leave/absences',
    operationId: 'getLeaveMonth',
    tags: ['Leave'],
    access: 'admin',
    request: { query: LeaveMonthQuerySchema },
    responses: { 200: defineJsonResponse(LeaveMonthSchema) },
  }),
  async c => c.json(await getLeaveMonth(c.var.member, c.req.valid('query').month), 200),
);

leaveCalendarRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/leave/calendar',
    operationId: 'getWorkingCalendar',
    tags: ['Leave'],
    access: 'member',
    request: { query: WorkingCalendarQuerySchema },
    responses: { 200: defineJsonResponse(WorkingCalendarSchema) },
  }),
  async c => c.json(await getWorkingCalendar(c.var.member, c.req.valid('query').year), 200),
);

leaveCalendarRoutes.openapi(
  defineRoute({
    method: 'put',
    path: '/leave/calendar/week',
    operationId: 'setWorkingWeek',
    tags: ['Leave'],
    access: 'admin',
    request: { body: defineJsonBody(SetWorkingWeekInputSchema) },
    responses: { 204: { description: 'Saved' } },
  }),
  async c => {
    await setWorkingWeek(c.var.member, c.req.valid('json').workingWeekdays);
    return c.body(null, 204);
  },
);

leaveCalendarRoutes.openapi(
  defineRoute({
    method: 'put',
    path: '/leave/calendar/holidays/{date}',
    operationId: 'setHoliday',
    tags: ['Leave'],
    access: 'admin',
    request: { params: HolidayParamsSchema, body: defineJsonBody(SetHolidayInputSchema) },
    responses: { 204: { description: 'Saved' } },
  }),
  async c => {
    await setHoliday(c.var.member, { ...c.req.valid('param'), ...c.req.valid('json') });
    return c.body(null, 204);
  },
);

leaveCalendarRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/leave/calendar/holidays/{date}',
    operationId: 'removeHoliday',
    tags: ['Leave'],
    access: 'admin',
    request: { params: HolidayParamsSchema },
    responses: { 204: { description: 'Removed' } },
  }),
  async c => {
    await removeHoliday(c.var.member, c.req.valid('param').date);
    return c.body(null, 204);
  },
);
