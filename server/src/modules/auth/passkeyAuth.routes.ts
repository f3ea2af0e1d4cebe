import { getClientAddress } from '../../http/clientAddress.ts';
import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { PasskeyOptionsSchema } from '../passkeys/passkeys.schemas.ts';
import {
  AuthResultSchema,
  PasskeySignInInputSchema,
  PasskeySignUpInputSchema,
  SignUpProfileSchema,
} from './auth.schemas.ts';
import {
  createSignInOptions,
  createSignUpOptions,
  signInWithPasskey,
  signUpWithPasskey,
} from './passkeyAuth.service.ts';

export const passkeyAuthRoutes = createRouter();

passkeyAuthRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/passkey/register/options',
    operationId: 'createSignUpOptions',
    access: 'public',
    request: { body: defineJsonBody(SignUpProfileSchema) },
    responses: { 200: defineJsonResponse(PasskeyOptionsSchema) },
  }),
  async c =>
    c.json(await createSignUpOptions(c.var.app, c.req.valid('json'), getClientAddress(c)), 200),
);

passkeyAuthRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/passkey/register',
    operationId: 'signUpWithPasskey',
    access: 'public',
    request: { body: defineJsonBody(PasskeySignUpInputSchema) },
    responses: { 201: defineJsonResponse(AuthResultSchema) },
  }),
  async c =>
    c.json(await signUpWithPasskey(c.var.app, c.req.valid('json'), getClientAddress(c)), 201),
);

passkeyAuthRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/passkey/assert/options',
    operationId: 'createSignInOptions',
    access: 'public',
    responses: { 200: defineJsonResponse(PasskeyOptionsSchema) },
  }),
  async c => c.json(await createSignInOptions(c.var.app, getClientAddress(c)), 200),
);

passkeyAuthRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/passkey/assert',
    operationId: 'signInWithPasskey',
    access: 'public',
    request: { body: defineJsonBody(PasskeySignInInputSchema) },
    responses: { 200: defineJsonResponse(AuthResultSchema) },
  }),
  async c => c.json(await signInWithPasskey(c.var.app, c.req.valid('json').credential), 200),
);
