import {
  addTestMember,
  createRecord,
  createTestCompany,
  signInSeededUser,
} from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

for (const role of ['admin', 'staff']) {
  test(`home of role ${role}`, async ({ openApp }) => {
    const app = await openApp(await signInSeededUser(role));
    await app.waitForText('Needs attention');
    await captureScreen(app, `home-${role}`);
  });
}

test('home of a new company', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await app.waitForText('Add a customer or supplier');
  await captureScreen(app, 'home-new-company');
  await app.press('Notifications');
  await app.waitForText('You’re all caught up');
  await captureScreen(app, 'home-notifications-empty');
});

test('home with long names and a large balance', async ({ openApp }) => {
  const admin = await createTestCompany({
    name: 'Northern Maritime Wholesale and Logistics Cooperative',
  });
  await createRecord(admin, '/finance/accounts', {
    name: 'Delta Freight',
    kind: 'supplier',
    openingBalanceMinor: -100_000_000_000,
  });
  const app = await openApp(
    await addTestMember(admin, 'admin', 'Maximiliane-Charlotte Featherstonehaugh'),
  );
  await app.waitForText('you owe');
  await captureScreen(app, 'home-long');
});

test('home after a server error', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('finance'), { status: '500' });
  await app.waitForText(/^Couldn’t load Home/);
  await captureScreen(app, 'home-error');
});

// Opening the list marks it as read, so it uses a company of its own.
test('notifications', async ({ openApp }) => {
  const admin = await createTestCompany();
  const staff = await addTestMember(admin, 'staff');
  const task = await createRecord(staff, '/tasks', {
    title: 'Send the price list',
    assigneeId: admin.userId,
  });
  const item = await createRecord(staff, '/stock/items', {
    name: 'Packing tape 48 mm',
    sku: 'PK-0048',
    unit: 'rolls',
    quantity: '10',
    minQuantity: '5',
  });
  await createRecord(staff, `/stock/items/${item.id}/movements`, { type: 'issue', quantity: '6' });
  await admin.post('/notifications/read', { throughSequence: Number.MAX_SAFE_INTEGER });
  await createRecord(staff, `/tasks/${task.id}/comments`, { text: 'They called again.' });
  const year = new Date().getFullYear();
  await createRecord(staff, '/leave/requests', {
    type: 'annual',
    start: `${year}-12-21`,
    end: `${year}-12-24`,
  });
  const app = await openApp(admin);
  await app.press('Notifications, 2 unread');
  await app.waitForText('Earlier');
  await captureScreen(app, 'home-notifications');
});
