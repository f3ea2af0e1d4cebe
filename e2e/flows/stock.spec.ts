import { createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

async function openItem(openApp, values) {
  const admin = await createTestCompany();
  const item = await createRecord(admin, '/stock/items', {
    name: 'Packing tape',
    sku: 'PK-1',
    unit: 'rolls',
    ...values,
  });
  const app = await openApp(admin);
  await app.openTab('Stock');
  await app.press(/Packing tape/);
  return { app, getStoredItem: async () => (await admin.get(`/stock/items/${item.id}`)).body };
}

async function issueRolls(app, quantity) {
  await app.press('Issue');
  await app.fillField('Quantity', quantity);
  await app.press(`Issue ${quantity} rolls`);
}

test('adds an item with an initial quantity', async ({ openApp }) => {
  const admin = await createTestCompany();
  const app = await openApp(admin);
  await app.openTab('Stock');

  await app.press('Add item');
  await app.fillField('Name', 'Wood glue');
  await app.fillField('SKU', 'CH-3');
  await app.fillField('In stock now', '12,75');
  await app.press('Save item');

  await expect(app.getText('12.75 pcs')).toBeVisible();
  expect((await admin.get('/stock/items')).body.items).toMatchObject([{ quantity: '12.75' }]);
});

async function openItemList(openApp, itemCount) {
  const admin = await createTestCompany();
  const skus = Array.from({ length: itemCount }, (_, index) => `A-${1001 + index}`);
  for (const sku of skus) {
    await createRecord(admin, '/stock/items', { name: 'Bolt', sku, unit: 'pcs' });
  }
  const app = await openApp(admin);
  await app.openTab('Stock');
  await app.getText(skus[0]).hover();
  return { app, lastRow: app.getByRole('button', new RegExp(skus.at(-1))) };
}

async function expectScrollingToReach(row) {
  await expect(async () => {
    await row.page().mouse.wheel(0, 50_000);
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('scrolls to the last item of a long list', async ({ openApp }) => {
  const { lastRow } = await openItemList(openApp, 250);

  await expectScrollingToReach(lastRow);
});

test("keeps the list's scroll offset while an item is open", async ({ openApp }) => {
  const { app, lastRow } = await openItemList(openApp, 40);
  await expectScrollingToReach(lastRow);

  await lastRow.click();
  await app.press('Back');

  await expect(lastRow).toBeInViewport();
});

test('acceptance 2: issuing 6 of 10 leaves 4 and flags the item as low', async ({ openApp }) => {
  const { app } = await openItem(openApp, { quantity: '10', minQuantity: '5' });

  await issueRolls(app, '6');

  await expect(app.getText('4 rolls')).toBeVisible();
  await expect(app.getText('Low · minimum 5')).toBeVisible();
});

test('acceptance 3: issuing 5 of 4 is rejected and leaves the quantity', async ({ openApp }) => {
  const { app, getStoredItem } = await openItem(openApp, { quantity: '4' });

  await issueRolls(app, '5');

  await expect(app.getText('Not enough stock')).toBeVisible();
  expect(await getStoredItem()).toMatchObject({ quantity: '4' });
});
