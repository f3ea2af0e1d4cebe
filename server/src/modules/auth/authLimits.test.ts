import { countBy, range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { generateEmail } from '../../../test/factories/account.ts';
import { createTestUser, TEST_PASSWORD } from '../../../test/factories/company.ts';
import { setAttemptCount } from '../../../test/rateLimits.ts';
import { setUpTestServer, startTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer({ TRUSTED_PROXIES: 'loopback', CLIENT_ADDRESS_LIMIT_FACTOR: '1' });

/** Sends to the test server as a proxy would for `clientAddress`, and returns the status. */
async function postFrom(clientAddress, path, body, { url } = server) {
  const response = await fetch(url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': clientAddress },
    body: JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}

function signInFrom(clientAddress, email, password = TEST_PASSWORD, target = server) {
  return postFrom(clientAddress, '/auth/signin', { email, password }, target);
}

async function repeatRequest(count, sendRequest) {
  const statuses = [];
  for (const index of range(count)) {
    statuses.push(await sendRequest(index));
  }
  return countBy(statuses, String);
}

async function startSecondServer(settings = {}) {
  const secondServer = await startTestServer({ ...server.context.config, ...settings });
  onTestFinished(secondServer.stop);
  return secondServer;
}

it('checks 10 of 20 simultaneous guesses at most', async () => {
  const { email } = await createTestUser(server);

  const statuses = await Promise.all(range(20).map(() => signInFrom('192.0.2.1', email, 'wrong')));

  expect(countBy(statuses, String)[429]).toBeGreaterThanOrEqual(10);
});

it('limits guesses at an unknown address like those at a known one', async () => {
  const email = generateEmail();

  expect(await repeatRequest(11, () => signInFrom('192.0.2.2', email, 'wrong'))).toEqual({
    401: 10,
    429: 1,
  });
});

it('applies the limit in another server process', async () => {
  const { email } = await createTestUser(server);
  await repeatRequest(10, () => signInFrom('192.0.2.3', email, 'wrong'));

  expect(await signInFrom('192.0.2.3', email, TEST_PASSWORD, await startSecondServer())).toBe(429);
});

it('lets the owner sign in while one attacker keeps guessing', async () => {
  const { email } = await createTestUser(server);
  await repeatRequest(40, () => signInFrom('192.0.2.4', email, 'wrong'));

  expect(await signInFrom('192.0.2.5', email)).toBe(200);
});

it('lets a colleague sign in from the address of a limited user', async () => {
  const colleague = await createTestUser(server);
  const email = generateEmail();
  await repeatRequest(11, () => signInFrom('192.0.2.6', email, 'wrong'));

  expect(await signInFrom('192.0.2.6', colleague.email)).toBe(200);
});

it('does not count successful sign-ins', async () => {
  const { email } = await createTestUser(server);

  expect(await repeatRequest(12, () => signInFrom('192.0.2.7', email))).toEqual({ 200: 12 });
});

it('limits guesses at one account from many addresses', async () => {
  const { email } = await createTestUser(server);

  expect(
    await repeatRequest(31, index => signInFrom(`198.51.100.${index}`, email, 'wrong')),
  ).toEqual({ 401: 30, 429: 1 });
});

it('limits guesses at many accounts from one address', async () => {
  const guessCode = () =>
    postFrom('192.0.2.8', '/auth/password-reset/confirm', {
      email: generateEmail(),
      code: 'AAAAA-AAAAA',
      password: TEST_PASSWORD,
    });

  expect(await repeatRequest(301, guessCode)).toEqual({ 422: 300, 429: 1 });
});

it('allows 3,000 refreshes from one address', async () => {
  const { refreshToken } = await createTestUser(server);
  const postRefresh = () => postFrom('192.0.2.9', '/auth/refresh', { refreshToken });
  await postRefresh();
  await setAttemptCount(server, 'refresh', 2999);

  expect(await repeatRequest(2, postRefresh)).toEqual({ 200: 1, 429: 1 });
});

it('counts the addresses of one IPv6 /64 prefix as one client', async () => {
  const email = generateEmail();

  expect(
    await repeatRequest(11, index => signInFrom(`2001:db8::${index}`, email, 'wrong')),
  ).toEqual({ 401: 10, 429: 1 });
});

it('ignores X-Forwarded-For from a caller that is not a trusted proxy', async () => {
  const exposedServer = await startSecondServer({ TRUSTED_PROXIES: [] });
  const email = generateEmail();

  expect(
    await repeatRequest(11, index =>
      signInFrom(`203.0.113.${index}`, email, 'wrong', exposedServer),
    ),
  ).toEqual({ 401: 10, 429: 1 });
});

it('limits reset mails to one recipient', async () => {
  const email = generateEmail();

  expect(
    await repeatRequest(6, index =>
      postFrom(`203.0.113.${index}`, '/auth/password-reset', { email }),
    ),
  ).toEqual({ 204: 5, 429: 1 });
});

it("limits a signed-in user's guesses at the password", async () => {
  const user = await createTestUser(server);
  const guessPassword = async () => (await user.delete('/me', { password: 'wrong' })).status;

  expect(await repeatRequest(11, guessPassword)).toEqual({ 403: 10, 429: 1 });
});
