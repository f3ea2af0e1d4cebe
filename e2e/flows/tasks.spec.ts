import { addTestMember, createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

async function openAllTasks(openApp, member) {
  const app = await openApp(member);
  await app.openTab('Tasks');
  await app.openTab('All');
  await app.waitForText('No open tasks');
  return app;
}

async function openTask(openApp) {
  const admin = await createTestCompany();
  const staff = await addTestMember(admin, 'staff');
  const app = await openAllTasks(openApp, admin);
  await createRecord(admin, '/tasks', { title: 'Count aisle B', assigneeId: staff.userId });
  await app.press(/^Count aisle B/);
  return { app, listTasks: async () => (await staff.get('/tasks')).body.items };
}

test('creates a task with an assignee, a due date and a priority', async ({ openApp }) => {
  const admin = await createTestCompany();
  const staff = await addTestMember(admin, 'staff');
  const app = await openAllTasks(openApp, admin);

  await app.press('Add task');
  await app.fillField('Title', 'Count aisle B');
  await app.press(/^Assignee/);
  await app.fillField('Search', 'ben');
  await app.press('Ben Okafor');
  await app.pickDate(/^Due date/, '2099-03-02');
  await app.selectOption('Priority', 'High');
  await app.press('Save task');

  await expect(app.getText('Task assigned to Ben')).toBeVisible();
  expect((await staff.get('/tasks')).body.items).toMatchObject([
    { assigneeId: staff.userId, dueDate: '2099-03-02', priority: 'high' },
  ]);
});

test('adds a comment to a task', async ({ openApp }) => {
  const { app, listTasks } = await openTask(openApp);

  await app.fillField('Comment', 'All counted');
  await app.press('Send comment');

  await expect(app.getField('Comment')).toHaveValue('');
  await expect(app.getText('All counted')).toBeInViewport();
  expect(await listTasks()).toMatchObject([{ commentCount: 1 }]);
  await app.press('Back');
  await expect(app.getByRole('button', /^Count aisle B.*Ben · 1 comment$/)).toBeVisible();
});

test('moves a task to Done', async ({ openApp }) => {
  const { app, listTasks } = await openTask(openApp);

  await app.press('Start');
  await app.press('Mark done');
  await app.press('Back');
  await app.openTab('By status');
  await app.press('Done', 'radio');

  await expect(app.getByRole('button', /^Count aisle B.*Ben$/)).toBeVisible();
  expect(await listTasks()).toMatchObject([{ status: 'done' }]);
});

async function createTaskOffline(openApp) {
  const admin = await createTestCompany();
  const adminApp = await openAllTasks(openApp, admin);
  const staffApp = await openAllTasks(openApp, await addTestMember(admin, 'staff'));
  await staffApp.setOnline(false);
  await staffApp.press('Add task');
  await staffApp.fillField('Title', 'Order packing tape');
  await staffApp.press('Save task');
  await staffApp.waitForText('pending sync');
  return { adminApp, staffApp };
}

test('acceptance 11: an offline task is pending, then appears for another member', async ({
  openApp,
}) => {
  const { adminApp, staffApp } = await createTaskOffline(openApp);
  await expect(adminApp.getText('No open tasks')).toBeVisible();

  await staffApp.setOnline(true);

  await expect(adminApp.getText('Order packing tape')).toBeVisible();
  await expect(staffApp.getText('pending sync')).toBeHidden();
});

test('acceptance 11: an offline task survives a restart while offline', async ({ openApp }) => {
  const { adminApp, staffApp } = await createTaskOffline(openApp);

  await staffApp.restart();
  await staffApp.openTab('Tasks');
  await expect(staffApp.getByRole('button', /^Order packing tape.*pending sync$/)).toBeVisible();
  await staffApp.setOnline(true);

  await expect(adminApp.getText('Order packing tape')).toBeVisible();
  await expect(staffApp.getText('pending sync')).toBeHidden();
});
