import { getClientAddress } from '../../http/clientAddress.ts';
import { PageQuerySchema } from '../../http/pagination.ts';
import {
  defineCreateResponses,
  defineJsonBody,
  defineJsonResponse,
  defineRoute,
} from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { findInvitePage } from './invites.queries.ts';
import {
  AcceptedInviteSchema,
  AcceptInviteInputSchema,
  CreateInviteInputSchema,
  InvitePageSchema,
  InviteSchema,
  SharedInviteCodeSchema,
} from './invites.schemas.ts';
import {
  createInvite,
  createInviteCode,
  joinCompany,
  resendInvite,
  revokeInvite,
} from './invites.service.ts';

export const inviteRoutes = createRouter();

inviteRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/invites',
    operationId: 'listInvites',
    tags: ['Members'],
    access: 'admin',
    request: { query: PageQuerySchema },
    responses: { 200: defineJsonResponse(InvitePageSchema) },
  }),
  async c => c.json(await findInvitePage(c.var.member, c.req.valid('query')), 200),
);

inviteRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/invites',
    operationId: 'createInvite',
    tags: ['Members'],
    access: 'admin',
    request: { body: defineJsonBody(CreateInviteInputSchema) },
    responses: defineCreateResponses(InviteSchema),
  }),
  async c => {
    const { record, isReplay } = await createInvite(
      c.var.member,
      c.req.valid('json'),
      getClientAddress(c),
    );
    return c.json(record, isReplay ? 200 : 201);
  },
);

inviteRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    operationId: 'acceptInvite',
    access: 'user',
    request: { body: defineJsonBody(AcceptInviteInputSchema) },
    responses: { 200: defineJsonResponse(AcceptedInviteSchema) },
  }),
  async c => c.json(await joinCompany(c.var.user, c.req.valid('json').code), 200),
);

inviteRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/invites/{id}/resend',
    operationId: 'resendInvite',
    tags: ['Members'],
    access: 'admin',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(InviteSchema) },
  }),
  async c =>
    c.json(await resendInvite(c.var.member, c.req.valid('param').id, getClientAddress(c)), 200),
);

inviteRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/invites/{id}/code',
    operationId: 'createInviteCode',
    access: 'admin',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(SharedInviteCodeSchema) },
  }),
  async c => c.json(await createInviteCode(c.var.member, c.req.valid('param').id), 200),
);

inviteRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/invites/{id}/revoke',
    operationId: 'revokeInvite',
    tags: ['Members'],
    access: 'admin',
    request: { params: IdParamsSchema },
    responses: { 200: defineJsonResponse(InviteSchema) },
  }),
  async c => c.json(await revokeInvite(c.var.member, c.req.valid('param').id), 200),
);
