import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import { createTestCompany, createTestUser } from '../../../test/factories/company.ts';
import { buildInviteInput, createTestInvite } from '../../../test/factories/invites.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function deliverMails(email) {
  await server.runJobs();
  return server.sentMails.filter(mail => mail.to === email);
}

function failNextDelivery() {
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
}

function skipRetryDelays() {
  return sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`.execute(
    server.context.db,
  );
}

function extractLinkedCode(mail) {
  return /https:\/\/firmhand\.example\/links\/invite\/(\S+)/.exec(mail.text)[1];
}

it('names the sender, the company, the role and the expiry date', async () => {
  server.clock.setTime('2027-01-11T23:30:00Z');
  const admin = await createTestCompany(server, { timeZone: 'Europe/Berlin' });
  const { email } = await createTestInvite(admin, { role: 'admin' });

  const [mail] = await deliverMails(email);

  expect(mail.text).toContain('Test User invited you to join Test Ltd as an admin');
  expect(mail.text).toContain('expires on 19 January 2027');
});

it('links to a code that stays valid after the admin shares another', async () => {
  const admin = await createTestCompany(server);
  const user = await createTestUser(server);
  const invite = await createTestInvite(admin, { email: user.email });
  const [mail] = await deliverMails(user.email);
  await requireSuccess(admin.post(`/invites/${invite.id}/code`));

  const response = await user.post('/invites/accept', { code: extractLinkedCode(mail) });

  expect(response.status).toBe(200);
});

it('invalidates the earlier codes when the invitation is sent again', async () => {
  const admin = await createTestCompany(server);
  const user = await createTestUser(server);
  const invite = await createTestInvite(admin, { email: user.email });
  await server.runJobs();
  await admin.post(`/invites/${invite.id}/resend`);
  const codes = [invite.code, ...(await deliverMails(user.email)).map(extractLinkedCode)];

  const statuses = [];
  for (const code of codes) {
    statuses.push((await user.post('/invites/accept', { code })).status);
  }

  expect(statuses).toEqual([422, 422, 200]);
});

it('sends one mail for a replayed request', async () => {
  const admin = await createTestCompany(server);
  const input = buildInviteInput();
  await admin.post('/invites', input);

  expect((await admin.post('/invites', input)).status).toBe(200);
  expect(await deliverMails(input.email)).toHaveLength(1);
});

it('sends nothing for an invitation that was revoked in the meantime', async () => {
  const admin = await createTestCompany(server);
  const invite = await createTestInvite(admin);

  await admin.post(`/invites/${invite.id}/revoke`);

  expect(await deliverMails(invite.email)).toEqual([]);
});

it('sends the mail once an SMTP outage has ended', async () => {
  const { email } = await createTestInvite(await createTestCompany(server));
  failNextDelivery();
  expect(await deliverMails(email)).toEqual([]);

  await skipRetryDelays();

  expect(await deliverMails(email)).toHaveLength(1);
});

it("keeps a resent mail's code valid when the failed first mail is retried", async () => {
  const admin = await createTestCompany(server);
  const user = await createTestUser(server);
  const invite = await createTestInvite(admin, { email: user.email });
  failNextDelivery();
  await server.runJobs();
  await admin.post(`/invites/${invite.id}/resend`);
  const [resentMail] = await deliverMails(user.email);

  await skipRetryDelays();
  await server.runJobs();

  const response = await user.post('/invites/accept', { code: extractLinkedCode(resentMail) });
  expect(response.status).toBe(200);
});
