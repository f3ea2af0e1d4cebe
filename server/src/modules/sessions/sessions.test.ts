import { expect, it } from 'vitest';
import { createApiClient, requireSuccess } from '../../../scripts/apiClient.ts';
import { signIn } from '../../../test/factories/account.ts';
import { createTestUser } from '../../../test/factories/company.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { ACCESS_TOKEN_TTL_MS, REFRESH_TOKEN_TTL_MS } from './sessions.service.ts';

const server = setUpTestServer();

function refreshTokens({ refreshToken }) {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}

it('replaces an expired access token through a refresh', async () => {
  const user = await createTestUser(server);
  server.clock.advance(ACCESS_TOKEN_TTL_MS);

  const tokens = await requireSuccess(refreshTokens(user));

  expect((await user.get('/me')).status).toBe(401);
  expect((await createApiClient(server.url, tokens).get('/me')).status).toBe(200);
});

it('accepts a refresh token again while its successor is unused', async () => {
  const user = await createTestUser(server);
  await refreshTokens(user);

  expect((await refreshTokens(user)).status).toBe(200);
});

it('rejects a refresh token once its successor is used', async () => {
  const user = await createTestUser(server);
  await refreshTokens(await requireSuccess(refreshTokens(user)));

  expect((await refreshTokens(user)).status).toBe(401);
});

it('rejects an expired refresh token', async () => {
  const user = await createTestUser(server);
  server.clock.advance(REFRESH_TOKEN_TTL_MS);

  expect((await refreshTokens(user)).status).toBe(401);
});

it('ends every token of the session on sign-out', async () => {
  const user = await createTestUser(server);
  const successor = await requireSuccess(refreshTokens(user));

  await user.post('/auth/signout');

  expect((await user.get('/me')).status).toBe(401);
  expect((await refreshTokens(successor)).status).toBe(401);
});

it("keeps the user's other sessions on sign-out", async () => {
  const user = await createTestUser(server);
  const otherTokens = await requireSuccess(signIn(server, user.email));

  await user.post('/auth/signout');

  expect((await refreshTokens(otherTokens)).status).toBe(200);
});
