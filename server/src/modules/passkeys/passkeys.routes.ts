import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import { ReauthenticationSchema } from '../auth/auth.schemas.ts';
import { findPasskeys } from './passkeys.queries.ts';
import {
  AddPasskeyInputSchema,
  PasskeyListSchema,
  PasskeyOptionsSchema,
  PasskeySchema,
} from './passkeys.schemas.ts';
import {
  addPasskey,
  createAddPasskeyOptions,
  createReauthenticationOptions,
  removePasskey,
} from './passkeys.service.ts';
import { wellKnownRoutes } from './wellKnown.routes.ts';

export const passkeyRoutes = createRouter();

passkeyRoutes.route('/', wellKnownRoutes);

passkeyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/me/reauthentication/options',
    operationId: 'createReauthenticationOptions',
    access: 'user',
    responses: { 200: defineJsonResponse(PasskeyOptionsSchema) },
  }),
  async c => c.json(await createReauthenticationOptions(c.var.user), 200),
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'get',
    path: '/me/passkeys',
    operationId: 'listPasskeys',
    tags: ['Passkeys'],
    access: 'user',
    responses: { 200: defineJsonResponse(PasskeyListSchema) },
  }),
  async c => c.json({ items: await findPasskeys(c.var.user.db, c.var.user.userId) }, 200),
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/me/passkeys/options',
    operationId: 'createAddPasskeyOptions',
    access: 'user',
    request: { body: defineJsonBody(ReauthenticationSchema) },
    responses: { 200: defineJsonResponse(PasskeyOptionsSchema) },
  }),
  async c => c.json(await createAddPasskeyOptions(c.var.user, c.req.valid('json')), 200),
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/me/passkeys',
    operationId: 'addPasskey',
    tags: ['Passkeys'],
    access: 'user',
    request: { body: defineJsonBody(AddPasskeyInputSchema) },
    responses: { 201: defineJsonResponse(PasskeySchema, 'Created') },
  }),
  async c => c.json(await addPasskey(c.var.user, c.req.valid('json').credential), 201),
);

passkeyRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/me/passkeys/{id}',
    operationId: 'removePasskey',
    tags: ['Passkeys'],
    access: 'user',
    request: { params: IdParamsSchema, body: defineJsonBody(ReauthenticationSchema) },
    responses: { 204: { description: 'Removed' } },
  }),
  async c => {
    await removePasskey(c.var.user, c.req.valid('param').id, c.req.valid('json'));
    return c.body(null, 204);
  },
);
