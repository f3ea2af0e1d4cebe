import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import {
  BalanceKeySchema,
  LeaveBalancePageQuerySchema,
  LeaveBalancePageSchema,
  LeaveBalanceQuerySchema,
  LeaveBalanceSchema,
  SetLeaveEntitlementInputSchema,
} from './leaveBalances.schemas.ts';
import {
  getLeaveBalance,
  listLeaveBalances,
  setLeaveEntitlement,
} from './leaveBalances.service.ts';

export const leaveBalanceRoutes = createRouter();

leaveBalanceRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/leave/balance',
    operationId: 'getLeaveBalance',
    tags: ['Leave'],
    access: 'member',
    request: { query: LeaveBalanceQuerySchema },
    responses: { 200: defineJsonResponse(LeaveBalanceSchema) },
  }),
  async c => c.json(await getLeaveBalance(c.var.member, c.req.valid('query')), 200),
);

leaveBalanceRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/leave/balances',
    operationId: 'listLeaveBalances',
    tags: ['Leave'],
    access: 'admin',
    request: { query: LeaveBalancePageQuerySchema },
    responses: { 200: defineJsonResponse(LeaveBalancePageSchema) },
  }),
  async c => c.json(await listLeaveBalances(c.var.member, c.req.valid('query')), 200),
);

leaveBalanceRoutes.openapi(
  defineRoute({
    method: 'put',
    path: '/leave/members/{userId}/entitlements/{year}',
    operationId: 'setLeaveEntitlement',
    tags: ['Leave'],
    access: 'admin',
    request: { params: BalanceKeySchema, body: defineJsonBody(SetLeaveEntitlementInputSchema) },
    responses: { 200: defineJsonResponse(LeaveBalanceSchema) },
  }),
  async c => {
    const { entitledDays } = c.req.valid('json');
    return c.json(await setLeaveEntitlement(c.var.member, c.req.valid('param'), entitledDays), 200);
  },
);
