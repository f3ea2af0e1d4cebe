import { PageQuerySchema } from '../../http/pagination.ts';
import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { MemberParamsSchema } from '../members/members.schemas.ts';
import { createLeaveRequest, previewLeaveRequest, recordLeave } from './leaveBooking.service.ts';
import {
  approveLeaveRequest,
  cancelLeaveRequest,
  rejectLeaveRequest,
} from './leaveDecisions.service.ts';
import {
  CreateLeaveRequestInputSchema,
  LeaveApprovalPageSchema,
  LeavePreviewQuerySchema,
  LeavePreviewSchema,
  LeaveRequestDetailSchema,
  LeaveRequestPageSchema,
  LeaveRequestQuerySchema,
  LeaveRequestSchema,
  RejectLeaveRequestInputSchema,
} from './leaveRequests.schemas.ts';
import { getLeaveRequest, listLeaveApprovals, listLeaveRequests } from './leaveRequests.service.ts';

export const leaveRequestRoutes = createRouter();

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/leave/requests',
    operationId: 'listLeaveRequests',
    tags: ['Leave'],
    access: 'member',
    request: { query: LeaveRequestQuerySchema },
    responses: { 200: defineJsonResponse(LeaveRequestPageSchema) },
  }),
  async c => c.json(await listLeaveRequests(c.var.member, c.req.valid('query')), 200),
);

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/leave/approvals',
    operationId: 'listLeaveApprovals',
    tags: ['Leave'],
    access: 'admin',
    request: { query: PageQuerySchema },
    responses: { 200: defineJsonResponse(LeaveApprovalPageSchema) },
  }),
  async c => c.json(await listLeaveApprovals(c.var.member, c.req.valid('query')), 200),
);

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/leave/preview',
    operationId: 'previewLeaveRequest',
    tags: ['Leave'],
    access: 'member',
    request: { query: LeavePreviewQuerySchema },
    responses: { 200: defineJsonResponse(LeavePreviewSchema) },
  }),
  async c => c.json(await previewLeaveRequest(c.var.member, c.req.valid('query')), 200),
);

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/leave/requests',
    operationId: 'createLeaveRequest',
    tags: ['Leave'],
    access: 'member',
    request: { body: defineJsonBody(CreateLeaveRequestInputSchema) },
    responses: defineCreateResponses(LeaveRequestSchema),
  }),
  async c => {
    const { record, isReplay } = await createLeaveRequest(c.var.member, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/leave/members/{userId}/requests',
    operationId: 'recordLeave',
    tags: ['Leave'],
    access: 'admin',
    request: {
      params: MemberParamsSchema,
      body: defineJsonBody(CreateLeaveRequestInputSchema),
    },
    responses: defineCreateResponses(LeaveRequestSchema),
  }),
  async c => {
    const { userId } = c.req.valid('param');
    const { record, isReplay } = await recordLeave(c.var.member, userId, c.req.valid('json'));
    return c.json(record, isReplay ? 200 : 201);
  },
);

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/leave/requests/{id}',
    operationId: 'getLeaveRequest',
    tags: ['Leave'],
    access: 'member',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(LeaveRequestDetailSchema) },
  }),
  async c => c.json(await getLeaveRequest(c.var.member, c.req.valid('param').id), 200),
);

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/leave/requests/{id}/approve',
    operationId: 'approveLeaveRequest',
    tags: ['Leave'],
    access: 'admin',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(LeaveRequestSchema) },
  }),
  async c => c.json(await approveLeaveRequest(c.var.member, c.req.valid('param').id), 200),
);

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/leave/requests/{id}/reject',
    operationId: 'rejectLeaveRequest',
    tags: ['Leave'],
    access: 'admin',
    request: { params: IdParamsSchema, body: defineJsonBody(RejectLeaveRequestInputSchema) },
    responses: { 200: defineJsonResponse(LeaveRequestSchema) },
  }),
  async c => {
    const { id } = c.req.valid('param');
    const { decisionReason } = c.req.valid('json');
    return c.json(await rejectLeaveRequest(c.var.member, id, decisionReason), 200);
  },
);

leaveRequestRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/leave/requests/{id}/cancel',
    operationId: 'cancelLeaveRequest',
    tags: ['Leave'],
    access: 'member',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(LeaveRequestSchema) },
  }),
  async c => c.json(await cancelLeaveRequest(c.var.member, c.req.valid('param').id), 200),
);
