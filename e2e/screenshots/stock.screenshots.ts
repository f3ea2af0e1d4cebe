import { createRecord, createTestCompany, signInSeededUser } from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

test('stock list', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.openTab('Stock');
  await app.waitForText('Pallet wrap');
  await captureScreen(app, 'stock-list');
  await app.fillField('Search name or SKU', 'anvil');
  await captureScreen(app, 'stock-no-matches');
  await app.press('Clear search');
  await app.press('Archived', 'radio');
  await app.press(/Fax paper/);
  await app.waitForText('No movements yet');
  await captureScreen(app, 'stock-item-archived');
});

test('stock item', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.openTab('Stock');
  await app.press(/Packing tape/);
  await app.waitForText('Issued');
  await captureScreen(app, 'stock-item');
  await app.press('Issue');
  await app.fillField('Quantity', '5');
  await app.fillField('Note (optional)', 'Order 1043');
  await app.press('Issue 5 rolls');
  await captureScreen(app, 'stock-movement-rejected');
  await app.page.keyboard.press('Escape');
  await captureScreen(app, 'stock-movement-discard');
  await app.press('Discard');
  await app.press('Edit item');
  await captureScreen(app, 'stock-item-edit');
});

test('stock item whose movements are not cached', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('staff'));
  await app.openTab('Stock');
  await app.waitForText('Pallet wrap');
  await app.setOnline(false);
  await app.press(/Pallet wrap/);
  await app.press('Receive');
  await app.fillField('Quantity', '20005009');
  await app.press(/^Receive 20/);
  await captureScreen(app, 'stock-movement-scanned-code');
  await app.fillField('Quantity', '2');
  await app.press('Receive 2 rolls');
  await app.waitForText('Couldn’t load more. Retry');
  await captureScreen(app, 'stock-item-partial');
});

test('stock menus', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.openTab('Stock');
  await app.press('Stock options');
  await captureScreen(app, 'stock-menu');
  await app.page.keyboard.press('Escape');
  await app.press(/Packing tape/);
  await app.press('Item options');
  await captureScreen(app, 'stock-item-menu');
});

test('empty stock', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await app.openTab('Stock');
  await app.waitForText('No items yet');
  await captureScreen(app, 'stock-empty');
  await app.press('Add item');
  await app.fillField('Minimum quantity', '1,250');
  await app.press('Save item');
  await captureScreen(app, 'stock-item-new-invalid');
});

test('stock with long names and large quantities', async ({ openApp }) => {
  const admin = await createTestCompany();
  await createRecord(admin, '/stock/items', {
    name: 'Stainless steel countersunk self-tapping screws with Torx drive, marine grade A4',
    sku: 'HW-STAINLESS-COUNTERSUNK-TORX-A4-0450',
    unit: 'half pallets',
    quantity: '999999999.999',
  });
  const app = await openApp(admin);
  await app.openTab('Stock');
  await app.waitForText('1 item');
  await captureScreen(app, 'stock-list-long');
  await app.press(/Stainless/);
  await app.waitForText('Received');
  await captureScreen(app, 'stock-item-long');
});

for (const [name, faults, expectedText] of [
  ['loading', { delay: '600000' }, 'Stock'],
  ['error', { status: '500' }, 'Couldn’t load this'],
  ['offline-uncached', { offline: '' }, 'Not saved on this phone'],
]) {
  test(`stock ${name}`, async ({ openApp }) => {
    const app = await openApp(await signInSeededUser('staff'), faults);
    await app.openTab('Stock');
    await app.waitForText(expectedText);
    await captureScreen(app, `stock-${name}`);
  });
}
