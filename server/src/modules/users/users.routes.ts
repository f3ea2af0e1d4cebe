import { defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { UserSchema } from './users.schemas.ts';
import { getUser } from './users.service.ts';

export const userRoutes = createRouter();

userRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    tags: ['User', 'Company', 'Members'],
    access: 'user',
    responses: { 200: defineJsonResponse(UserSchema) },
  }),
  async c => c.json(await getUser(c.var.user, c.var.user.userId), 200),
);
