import { expect, it } from 'vitest';
import { createTestDocument } from '../../../test/factories/archive.ts';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { createLeaveTeam, createTestLeave } from '../../../test/factories/leave.ts';
import { createTestItem, postMovement } from '../../../test/factories/stock.ts';
import { createTestTask, postComment } from '../../../test/factories/tasks.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { notifyExpiringDocumentsJob } from '../archive/archive.jobs.ts';
import { notifyDueTasksJob } from '../tasks/tasks.jobs.ts';

const server = setUpTestServer();

async function setUpTeam(companyValues = {}) {
  const admin = await createTestCompany(server, companyValues);
  return { admin, staff: await addTestMember(server, admin, 'staff') };
}

function listNotifications(member) {
  return fetchAllPages(member, '/notifications?limit=1');
}

it('notifies the assignee of a new task', async () => {
  const { admin, staff } = await setUpTeam();

  const task = await createTestTask(admin, { assigneeId: staff.userId });

  expect(await listNotifications(staff)).toMatchObject([
    { type: 'task_assigned', recordId: task.id, actorId: admin.userId },
  ]);
});

it("notifies a task's creator of a comment", async () => {
  const { admin, staff } = await setUpTeam();

  await postComment(staff, await createTestTask(admin));

  expect(await listNotifications(admin)).toMatchObject([{ type: 'task_commented' }]);
});

it('does not notify the member who caused the change', async () => {
  const { admin } = await setUpTeam();

  await postComment(admin, await createTestTask(admin, { assigneeId: admin.userId }));

  expect(await listNotifications(admin)).toEqual([]);
});

it('notifies admins once when an item falls to its minimum and further', async () => {
  const { admin, staff } = await setUpTeam();
  const item = await createTestItem(admin, { quantity: '6', minQuantity: '5' });

  await postMovement(staff, item, { type: 'issue', quantity: '1' });
  await postMovement(staff, item, { type: 'issue', quantity: '1' });

  expect(await listNotifications(admin)).toMatchObject([{ type: 'stock_low', recordId: item.id }]);
});

it("notifies of the tasks that are due today in the company's time zone", async () => {
  server.clock.setTime('2027-01-11T20:00:00Z');
  const { staff } = await setUpTeam({ timeZone: 'Pacific/Auckland' });
  await createTestTask(staff, { assigneeId: staff.userId, dueDate: '2027-01-11' });
  const dueTask = await createTestTask(staff, { assigneeId: staff.userId, dueDate: '2027-01-12' });

  await notifyDueTasksJob.run(server.context);

  expect(await listNotifications(staff)).toMatchObject([
    { type: 'task_due', recordId: dueTask.id },
  ]);
});

it('notifies of a due task once when the job runs twice at the same time', async () => {
  server.clock.setTime('2027-01-11T08:00:00Z');
  const { staff } = await setUpTeam();
  await createTestTask(staff, { assigneeId: staff.userId, dueDate: '2027-01-11' });

  await Promise.all([notifyDueTasksJob.run(server.context), notifyDueTasksJob.run(server.context)]);

  expect(await listNotifications(staff)).toHaveLength(1);
});

it('keeps a notification unread that arrived after the ones marked as read', async () => {
  const { admin, staff } = await setUpTeam();
  await createTestTask(admin, { assigneeId: staff.userId });
  const [seenNotification] = await listNotifications(staff);
  await createTestTask(admin, { assigneeId: staff.userId });

  await staff.post('/notifications/read', { throughSequence: seenNotification.sequence });

  expect((await staff.get('/notifications/unread-count')).body).toEqual({ unreadCount: 1 });
});

async function expectWithdrawal(member, applyChange) {
  expect(await listNotifications(member)).toHaveLength(1);

  await applyChange();

  expect(await listNotifications(member)).toEqual([]);
  expect((await member.get('/notifications/unread-count')).body).toEqual({ unreadCount: 0 });
}

async function notifyOfRestrictedDocument() {
  server.clock.setTime('2027-01-11T08:00:00Z');
  const admin = await createTestCompany(server);
  const accountant = await addTestMember(server, admin, 'finance');
  const document = await createTestDocument(admin, { restricted: true, expiryDate: '2027-01-20' });
  await notifyExpiringDocumentsJob.run(server.context);
  return { admin, accountant, document };
}

it("withdraws a restricted document's notification from a member who becomes staff", async () => {
  const { admin, accountant } = await notifyOfRestrictedDocument();

  await expectWithdrawal(accountant, () =>
    admin.patch(`/members/${accountant.userId}`, { role: 'staff' }),
  );
});

it("withdraws a deleted document's notification", async () => {
  const { admin, accountant, document } = await notifyOfRestrictedDocument();

  await expectWithdrawal(accountant, () => admin.delete(`/archive/files/${document.fileRef}`));
});

it("withdraws a colleague's leave request from a demoted admin", async () => {
  const { admin, staff } = await createLeaveTeam(server);
  const otherAdmin = await addTestMember(server, admin, 'admin');
  await createTestLeave(staff);

  await expectWithdrawal(otherAdmin, () =>
    admin.patch(`/members/${otherAdmin.userId}`, { role: 'finance' }),
  );
});
