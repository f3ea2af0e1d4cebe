import { PageQuerySchema } from '../../http/pagination.ts';
import { defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { MemberPageSchema } from './members.schemas.ts';
import { listMembers } from './members.service.ts';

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
