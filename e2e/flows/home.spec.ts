import { createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

test('acceptance 2: issuing 6 of 10 makes the Home low-stock count 1', async ({ openApp }) => {
  const admin = await createTestCompany();
  await createRecord(admin, '/stock/items', {
    name: 'Packing tape',
    sku: 'PK-1',
    unit: 'rolls',
    quantity: '10',
    minQuantity: '5',
  });
  const app = await openApp(admin);
  await expect(app.getByRole('button', 'Low stock, 0, of 1 item')).toBeVisible();

  await app.openTab('Stock');
  await app.press(/Packing tape/);
  await app.press('Issue');
  await app.fillField('Quantity', '6');
  await app.press('Issue 6 rolls');
  await app.press('Back');
  await app.openTab('Home');

  await expect(app.getByRole('button', 'Low stock, 1, of 1 item')).toBeVisible();
});

test('updates the net balance live', async ({ openApp }) => {
  const admin = await createTestCompany();
  const app = await openApp(admin);
  await app.waitForText('€0.00');

  await createRecord(admin, '/finance/accounts', {
    name: 'Cedar Workshop',
    kind: 'customer',
    openingBalanceMinor: 10_000,
  });

  await expect(app.getByRole('button', 'Net balance, €100.00, owed to you')).toBeVisible();
});
