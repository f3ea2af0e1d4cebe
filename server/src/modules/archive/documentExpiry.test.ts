import { beforeEach, expect, it } from 'vitest';
import { createTestDocument } from '../../../test/factories/archive.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifyExpiringDocumentsJob } from './archive.jobs.ts';

const server = setUpTestServer();

beforeEach(() => {
  server.clock.setTime('2027-01-01T20:00:00Z');
});

function runExpiryJob() {
  return notifyExpiringDocumentsJob.run(server.context);
}

async function listNotifiedTitles(member) {
  return (await member.get('/notifications')).body.items.map(notification => notification.title);
}

it("notifies 30 days before the expiry date in the company's time zone", async () => {
  const admin = await createTestCompany(server, { timeZone: 'Pacific/Auckland' });
  await createTestDocument(admin, { title: 'Yesterday', expiryDate: '2027-01-01' });
  await createTestDocument(admin, { title: 'In 30 days', expiryDate: '2027-02-01' });
  await createTestDocument(admin, { title: 'In 31 days', expiryDate: '2027-02-02' });

  await runExpiryJob();

  expect(await listNotifiedTitles(admin)).toEqual(['In 30 days']);
});

it('notifies the admins and the uploader, and no other member', async () => {
  const admin = await createTestCompany(server);
  const uploader = await addTestMember(server, admin, 'staff');
  const colleague = await addTestMember(server, admin, 'staff');
  await createTestDocument(uploader, { title: 'Permit', expiryDate: '2027-01-10' });

  await runExpiryJob();

  expect(await Promise.all([admin, uploader, colleague].map(listNotifiedTitles))).toEqual([
    ['Permit'],
    ['Permit'],
    [],
  ]);
});

it('notifies once when the job runs twice at the same time', async () => {
  const admin = await createTestCompany(server);
  await createTestDocument(admin, { expiryDate: '2027-01-10' });

  await Promise.all([runExpiryJob(), runExpiryJob()]);

  expect(await listNotifiedTitles(admin)).toHaveLength(1);
});

it('notifies again for a new expiry date', async () => {
  const admin = await createTestCompany(server);
  const { id } = await createTestDocument(admin, { expiryDate: '2027-01-10' });
  await runExpiryJob();

  await admin.patch(`/archive/documents/${id}`, { expiryDate: '2027-01-20' });
  await runExpiryJob();

  expect(await listNotifiedTitles(admin)).toHaveLength(2);
});

it('withdraws the notification of staff when the document is restricted', async () => {
  const admin = await createTestCompany(server);
  const staff = await addTestMember(server, admin, 'staff');
  const { id } = await createTestDocument(staff, { expiryDate: '2027-01-10' });
  await runExpiryJob();

  await admin.patch(`/archive/documents/${id}`, { restricted: true, expiryDate: '2027-01-20' });
  await runExpiryJob();

  expect(await listNotifiedTitles(staff)).toEqual([]);
  expect((await staff.get('/notifications/unread-count')).body).toEqual({ unreadCount: 0 });
});
