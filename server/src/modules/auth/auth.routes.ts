import { getClientAddress } from '../../http/clientAddress.ts';
import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { TokenPairSchema } from '../sessions/sessions.schemas.ts';
import { endSession, refreshSession } from '../sessions/sessions.service.ts';
import {
  AuthResultSchema,
  RefreshInputSchema,
  SignInInputSchema,
  SignUpInputSchema,
} from './auth.schemas.ts';
import { signIn, signUp } from './auth.service.ts';
import { consumeAddressLimit } from './authLimits.ts';
import { credentialRoutes } from './credentials.routes.ts';
import { passkeyAuthRoutes } from './passkeyAuth.routes.ts';

export const authRoutes = createRouter();

authRoutes.route('/', credentialRoutes);
authRoutes.route('/', passkeyAuthRoutes);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    access: 'public',
    request: { body: defineJsonBody(SignUpInputSchema) },
    responses: { 201: defineJsonResponse(AuthResultSchema) },
  }),
  async c => c.json(await signUp(c.var.app, c.req.valid('json'), getClientAddress(c)), 201),
);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/signin',
    operationId: 'signIn',
    access: 'public',
    request: { body: defineJsonBody(SignInInputSchema) },
    responses: { 200: defineJsonResponse(AuthResultSchema) },
  }),
  async c => c.json(await signIn(c.var.app, c.req.valid('json'), getClientAddress(c)), 200),
);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    access: 'public',
    request: { body: defineJsonBody(RefreshInputSchema) },
    responses: { 200: defineJsonResponse(TokenPairSchema) },
  }),
  async c => {
    await consumeAddressLimit(c.var.app, 'refresh', getClientAddress(c));
    return c.json(await refreshSession(c.var.app, c.req.valid('json').refreshToken), 200);
  },
);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    operationId: 'signOut',
    access: 'user',
    responses: { 204: { description: 'Signed out' } },
  }),
  async c => {
    await endSession(c.var.user);
    return c.body(null, 204);
  },
);
