import { addTestMember, createRecord, createTestCompany, runQuery } from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

async function queueMovement(app, action, quantity) {
  await app.press(action);
  await app.fillField('Quantity', quantity);
  await app.press(`${action} ${quantity} rolls`);
}

test('sync', async ({ openApp }) => {
  const admin = await createTestCompany();
  const staff = await addTestMember(admin, 'staff');
  const item = await createRecord(admin, '/stock/items', {
    name: 'Packing tape 48 mm',
    sku: 'PK-0048',
    unit: 'rolls',
    quantity: '10',
  });
  const app = await openApp(staff);
  await app.openTab('Stock');
  await app.press(/Packing tape/);
  await app.waitForText('Received');
  await app.setOnline(false);
  await app.press('View');
  await captureScreen(app, 'sync-empty');

  await app.press('Back');
  await queueMovement(app, 'Issue', '8');
  await queueMovement(app, 'Receive', '2');
  await captureScreen(app, 'stock-item-pending');
  await app.press('View');
  await captureScreen(app, 'sync-pending');

  await createRecord(admin, `/stock/items/${item.id}/movements`, { type: 'issue', quantity: '7' });
  await app.setOnline(true);
  await app.waitForText('Not enough stock · 3 on record');
  await captureScreen(app, 'sync-rejected');

  await runQuery("update memberships set status = 'removed' where user_id = $1", [staff.userId]);
  await app.restart();
  await app.waitForText('Access ended');
  await captureScreen(app, 'sync-membership-ended');
  await app.press('Discard and continue');
  await app.waitForText('Cancel');
  await captureScreen(app, 'sync-membership-ended-discard');
});
