import { addTestMember, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

async function openAllTasks(openApp, member) {
  const app = await openApp(member);
  await app.openTab('Tasks');
  await app.openTab('All');
  await app.waitForText('No open tasks');
  return app;
}

test('takes a task from its form to Done, with a comment', async ({ openApp }) => {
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
  await app.press(/^Count aisle B/);
  await app.press('Start');
  await app.fillField('Comment', 'All counted');
  await app.press('Send comment');
  await expect(app.getField('Comment')).toHaveValue('');
  await expect(app.getText('All counted')).toBeInViewport();
  await app.press('Mark done');
  await app.press('Back');
  await app.openTab('By status');
  await app.press('Done', 'radio');

  await expect(app.getByRole('button', /^Count aisle B.*Ben · 1 comment$/)).toBeVisible();
  expect((await staff.get('/tasks')).body.items).toMatchObject([
    {
      assigneeId: staff.userId,
      dueDate: '2099-03-02',
      priority: 'high',
      status: 'done',
      commentCount: 1,
    },
  ]);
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
