import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import {
  addTestMember,
  createTestCompany,
  removeTestMember,
  TEST_PASSWORD,
} from '../../../test/factories/company.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const demoteMember = (caller, member) =>
  caller.patch(`/members/${member.userId}`, { role: 'staff' });
const removeMember = (caller, member) => caller.delete(`/members/${member.userId}`);

const OWN_CHANGES = [
  ['step down', admin => demoteMember(admin, admin)],
  ['leave', admin => removeMember(admin, admin)],
  ['delete their account', admin => admin.delete('/me', { password: TEST_PASSWORD })],
];

function findActiveAdmins({ companyId }) {
  return server.context.db
    .selectFrom('memberships')
    .select('userId')
    .where(eb => eb.and({ companyId, role: 'admin', status: 'active' }))
    .execute();
}

it.each(OWN_CHANGES)(
  'returns 409 when the only active admin tries to %s',
  async (_, applyChange) => {
    const admin = await createTestCompany(server);
    await removeTestMember(server, await addTestMember(server, admin, 'admin'));

    expect(await applyChange(admin)).toMatchObject({
      status: 409,
      body: { code: 'last_admin', companyIds: [admin.companyId] },
    });
  },
);

it.each([...OWN_CHANGES, ['demote each other', demoteMember], ['remove each other', removeMember]])(
  'keeps one admin when two admins %s at once',
  async (_, applyChange) => {
    const firstAdmin = await createTestCompany(server);
    const secondAdmin = await addTestMember(server, firstAdmin, 'admin');

    await Promise.all([applyChange(firstAdmin, secondAdmin), applyChange(secondAdmin, firstAdmin)]);

    expect(await findActiveAdmins(firstAdmin)).toHaveLength(1);
  },
);

it('lets the only admin of one company leave another', async () => {
  const admin = await createTestCompany(server);
  const member = await addTestMember(server, admin, 'admin');
  const { body: company } = await admin.get('/company');
  await requireSuccess(member.post('/companies', { ...company, id: randomUUID() }));

  expect((await removeMember(member, member)).status).toBe(204);
});

it('rejects a transfer of admin to the caller', async () => {
  const admin = await createTestCompany(server);

  expect((await admin.post(`/members/${admin.userId}/transfer-admin`)).status).toBe(422);
});
