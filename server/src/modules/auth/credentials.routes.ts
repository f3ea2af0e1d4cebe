import { getClientAddress } from '../../http/clientAddress.ts';
import { defineJsonBody, defineJsonResponse, defineRoute } from '../../http/route.ts';
import { createRouter } from '../../http/router.ts';
import { UserSchema } from '../users/users.schemas.ts';
import {
  AuthResultSchema,
  ChangePasswordInputSchema,
  ConfirmEmailChangeInputSchema,
  ConfirmPasswordResetInputSchema,
  RequestEmailChangeInputSchema,
  RequestPasswordResetInputSchema,
} from './auth.schemas.ts';
import {
  changePassword,
  confirmEmailChange,
  confirmPasswordReset,
  requestEmailChange,
  requestPasswordReset,
} from './credentials.service.ts';

export const credentialRoutes = createRouter();

credentialRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/password-reset',
    operationId: 'requestPasswordReset',
    access: 'public',
    request: { body: defineJsonBody(RequestPasswordResetInputSchema) },
    responses: { 204: { description: 'A code is mailed if the address has an account' } },
  }),
  async c => {
    await requestPasswordReset(c.var.app, c.req.valid('json').email, getClientAddress(c));
    return c.body(null, 204);
  },
);

credentialRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    operationId: 'confirmPasswordReset',
    access: 'public',
    request: { body: defineJsonBody(ConfirmPasswordResetInputSchema) },
    responses: { 200: defineJsonResponse(AuthResultSchema) },
  }),
  async c =>
    c.json(await confirmPasswordReset(c.var.app, c.req.valid('json'), getClientAddress(c)), 200),
);

credentialRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/me/password',
    operationId: 'changePassword',
    access: 'user',
    request: { body: defineJsonBody(ChangePasswordInputSchema) },
    responses: { 204: { description: 'Changed' } },
  }),
  async c => {
    await changePassword(c.var.user, c.req.valid('json'));
    return c.body(null, 204);
  },
);

credentialRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/me/email-change',
    operationId: 'requestEmailChange',
    access: 'user',
    request: { body: defineJsonBody(RequestEmailChangeInputSchema) },
    responses: { 204: { description: 'A code is mailed to the new address' } },
  }),
  async c => {
    await requestEmailChange(c.var.user, c.req.valid('json'), getClientAddress(c));
    return c.body(null, 204);
  },
);

credentialRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/me/email-change/confirm',
    operationId: 'confirmEmailChange',
    access: 'user',
    request: { body: defineJsonBody(ConfirmEmailChangeInputSchema) },
    responses: { 200: defineJsonResponse(UserSchema) },
  }),
  async c => c.json(await confirmEmailChange(c.var.user, c.req.valid('json').code), 200),
);
