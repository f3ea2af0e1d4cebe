import { expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { createTestItem, postMovement } from '../../../test/factories/stock.ts';
import { createTestTask, postComment } from '../../../test/factories/tasks.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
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
  const item = await createTestItem(admin, { initialQuantity: '6', minQuantity: '5' });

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
