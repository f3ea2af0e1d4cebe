import { describe, expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import {
  advanceClock,
  buildInviteInput,
  createTestInvite,
  getInviteStatus,
} from '../../../test/factories/invites.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { DAY_MS, HOUR_MS } from '../../clock.ts';

const server = setUpTestServer();

describe('creating an invitation', () => {
  it('stores the address trimmed and in lower case', async () => {
    const admin = await createTestCompany(server);

    const response = await admin.post('/invites', buildInviteInput({ email: ' Ben@Example.com ' }));

    expect(response).toMatchObject({
      status: 201,
      body: { email: 'ben@example.com', status: 'pending' },
    });
  });

  it('returns 409 for the address of an active member', async () => {
    const admin = await createTestCompany(server);

    const response = await admin.post('/invites', buildInviteInput({ email: admin.email }));

    expect(response).toMatchObject({ status: 409, body: { code: 'already_member' } });
  });

  it('creates one of two simultaneous invitations of an address', async () => {
    const admin = await createTestCompany(server);
    const postInvite = () => admin.post('/invites', buildInviteInput({ email: 'ben@example.com' }));

    const responses = await Promise.all([postInvite(), postInvite()]);

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'invite_already_pending',
      'pending',
    ]);
  });

  it('replaces an expired invitation of the address', async () => {
    const admin = await createTestCompany(server);
    const { email } = await createTestInvite(admin);
    const laterAdmin = await advanceClock(server, admin, 8 * DAY_MS);

    const { id } = await createTestInvite(laterAdmin, { email });

    expect((await laterAdmin.get('/invites')).body.items).toMatchObject([
      { id, status: 'pending' },
    ]);
  });

  it('emits refetch only to admins', async () => {
    const admin = await createTestCompany(server);
    const adminSocket = await connectSocket(server, admin);
    const staffSocket = await connectSocket(server, await addTestMember(server, admin, 'staff'));

    await createTestInvite(admin);

    expect(await adminSocket.getEvents()).toEqual([
      { name: 'refetch', payload: { tag: 'Members' } },
    ]);
    expect(await staffSocket.getEvents()).toEqual([]);
  });
});

describe('the list', () => {
  it('pages newest first', async () => {
    const admin = await createTestCompany(server);
    const emails = ['a@example.com', 'c@example.com', 'b@example.com'];
    for (const email of emails) {
      await createTestInvite(admin, { email });
    }

    const invites = await fetchAllPages(admin, '/invites?limit=2');

    expect(invites.map(invite => invite.email)).toEqual(emails.toReversed());
  });

  it.each([
    [7 * DAY_MS - HOUR_MS, 'pending'],
    [7 * DAY_MS, 'expired'],
  ])('reports an invitation after %i ms as %s', async (ageMs, expectedStatus) => {
    const admin = await createTestCompany(server);
    const invite = await createTestInvite(admin);

    const laterAdmin = await advanceClock(server, admin, ageMs);

    expect(await getInviteStatus(laterAdmin, invite)).toBe(expectedStatus);
  });
});

describe('sending again', () => {
  it('makes an expired invitation pending', async () => {
    const admin = await createTestCompany(server);
    const invite = await createTestInvite(admin);
    const laterAdmin = await advanceClock(server, admin, 8 * DAY_MS);

    const response = await laterAdmin.post(`/invites/${invite.id}/resend`);

    expect(response.body.status).toBe('pending');
  });

  it('returns 429 for the sixth mail to one address within an hour', async () => {
    const admin = await createTestCompany(server);
    const invite = await createTestInvite(admin);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => admin.post(`/invites/${invite.id}/resend`)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 429]);
  });
});

it.each(['resend', 'code'])('returns 409 from /%s of a revoked invitation', async action => {
  const admin = await createTestCompany(server);
  const invite = await createTestInvite(admin);
  await admin.post(`/invites/${invite.id}/revoke`);

  const response = await admin.post(`/invites/${invite.id}/${action}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'invite_not_pending' } });
});
