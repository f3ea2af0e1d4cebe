import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { ReauthenticationSchema } from '../auth/auth.schemas.ts';
import { deleteAccount } from './accountDeletion.service.ts';
import { UpdateProfileInputSchema, UserSchema } from './users.schemas.ts';
import { getUser, updateProfile } from './users.service.ts';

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

userRoutes.openapi(
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    tags: ['User', 'Members'],
    access: 'user',
    request: { body: defineJsonBody(UpdateProfileInputSchema) },
    responses: { 200: defineJsonResponse(UserSchema) },
  }),
  async c => c.json(await updateProfile(c.var.user, c.req.valid('json')), 200),
);

userRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    access: 'user',
    request: { body: defineJsonBody(ReauthenticationSchema) },
    responses: { 204: { description: 'Deleted' } },
  }),
  async c => {
    await deleteAccount(c.var.user, c.req.valid('json'));
    return c.body(null, 204);
  },
);
