import { beforeEach, expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import { buildInviteInput, createTestInvite } from '../../../test/factories/invites.ts';
import { setAttemptCount } from '../../../test/rateLimits.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer({ CLIENT_ADDRESS_LIMIT_FACTOR: '1' });

beforeEach(async () => {
  await server.context.db.deleteFrom('rateLimits').execute();
});

it('returns 429 after 200 invitations by one admin', async () => {
  const admin = await createTestCompany(server);
  await createTestInvite(admin);
  await setAttemptCount(server, 'invite_sender', 200);

  expect((await admin.post('/invites', buildInviteInput())).status).toBe(429);
});

it('returns 429 to a new account after 600 invitations from its client address', async () => {
  await createTestInvite(await createTestCompany(server));
  await setAttemptCount(server, 'invite_address', 600);
  const otherAdmin = await createTestCompany(server);

  expect((await otherAdmin.post('/invites', buildInviteInput())).status).toBe(429);
});

it('returns 200 for a replay of the invitation that reached a limit', async () => {
  const admin = await createTestCompany(server);
  const input = buildInviteInput();
  await admin.post('/invites', input);
  await setAttemptCount(server, 'invite_sender', 200);

  expect((await admin.post('/invites', input)).status).toBe(200);
});
