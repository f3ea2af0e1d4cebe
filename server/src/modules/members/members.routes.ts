import { PageQuerySchema } from '../../http/pagination.ts';
import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import {
  MemberPageSchema,
  MemberParamsSchema,
  MemberSchema,
  RemoveMemberQuerySchema,
  UpdateMemberInputSchema,
} from './members.schemas.ts';
import { listMembers } from './members.service.ts';
import { changeMemberRole, removeMember, transferAdmin } from './memberships.service.ts';

export const memberRoutes = createRouter();

memberRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    tags: ['Members'],
    access: 'member',
    request: { query: PageQuerySchema },
    responses: { 200: defineJsonResponse(MemberPageSchema) },
  }),
  async c => c.json(await listMembers(c.var.member, c.req.valid('query')), 200),
);

memberRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/members/{userId}',
    operationId: 'updateMember',
    tags: ['Members'],
    access: 'admin',
    request: { params: MemberParamsSchema, body: defineJsonBody(UpdateMemberInputSchema) },
    responses: { 200: defineJsonResponse(MemberSchema) },
  }),
  async c => {
    const { userId } = c.req.valid('param');
    return c.json(await changeMemberRole(c.var.member, userId, c.req.valid('json').role), 200);
  },
);

memberRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/members/{userId}/transfer-admin',
    operationId: 'transferAdmin',
    access: 'admin',
    request: { params: MemberParamsSchema },
    responses: { 200: defineJsonResponse(MemberSchema) },
  }),
  async c => c.json(await transferAdmin(c.var.member, c.req.valid('param').userId), 200),
);

memberRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/members/{userId}',
    operationId: 'removeMember',
    description: 'An admin removes any member. Other members may only name themselves, to leave.',
    access: 'member',
    request: { params: MemberParamsSchema, query: RemoveMemberQuerySchema },
    responses: { 204: { description: 'Removed' } },
  }),
  async c => {
    const { userId } = c.req.valid('param');
    await removeMember(c.var.member, userId, c.req.valid('query').reassignTasksTo);
    return c.body(null, 204);
  },
);
