import { createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

async function createCustomer() {
  const admin = await createTestCompany();
  const { id } = await createRecord(admin, '/finance/accounts', {
    name: 'Cedar Workshop',
    kind: 'customer',
    openingBalanceMinor: 10_000,
    openingDate: '2026-03-01',
  });
  return { admin, path: `/finance/accounts/${id}` };
}

test('acceptance 4: a collection of 40.00 on 100.00 leaves 60.00 and two rows', async ({
  openApp,
}) => {
  const app = await openApp(await createTestCompany());
  await app.openTab('Finance');
  await app.press('Add account');
  await app.fillField('Name', 'Cedar Workshop');
  await app.fillField('Opening balance (optional)', '100.00');
  await app.press('Save account');
  await app.press(/Cedar Workshop/);

  await app.press('Collection');
  await app.fillField('Amount', '40.00');
  await app.selectOption('Method', 'Cash');
  await app.press('Record collection');

  await expect(app.getByRole('group', '€60.00 owes you')).toBeVisible();
  await expect(app.getByRole('button', /Collection.*Cash.*−€40.00 €60.00/)).toBeVisible();
  await expect(app.getByRole('button', /Opening balance.*\+€100.00 €100.00/)).toBeVisible();
});

test('acceptance 5: voiding the collection restores 100.00 and strikes its row', async ({
  openApp,
}) => {
  const { admin, path } = await createCustomer();
  await createRecord(admin, `${path}/entries`, {
    type: 'collection',
    amountMinor: 4000,
    date: '2026-03-10',
    method: 'bank',
  });
  const app = await openApp(admin);
  await app.openTab('Finance');
  await app.press(/Cedar Workshop/);

  await app.press(/−€40.00/);
  await app.press('Void entry');
  await app.press('Void');
  await app.press('Back');

  await expect(app.getByRole('group', '€100.00 owes you')).toBeVisible();
  await expect(app.getText('−€40.00')).toHaveCSS('text-decoration-line', 'line-through');
});

test("records a collection from Home's quick action", async ({ openApp }) => {
  const { admin, path } = await createCustomer();
  const app = await openApp(admin);

  await app.press('Collection');
  await app.press(/^Account:/);
  await app.press(/Cedar Workshop/);
  await app.fillField('Amount', '19.99');
  await app.press('Record collection');

  await app.waitForText('Collection recorded');
  expect((await admin.get(path)).body.balanceMinor).toBe(8001);
});

test('records a collection on an account that is added from the picker', async ({ openApp }) => {
  const admin = await createTestCompany();
  const app = await openApp(admin);
  await app.press('Collection');
  await app.fillField('Amount', '19.99');

  await app.press(/^Account:/);
  await app.press('Add account');
  await app.fillField('Name', 'Pier Cafe');
  await app.press('Save account');
  await app.press('Record collection');

  await app.waitForText('Collection recorded');
  expect((await admin.get('/finance/accounts')).body.items).toMatchObject([
    { name: 'Pier Cafe', balanceMinor: -1999 },
  ]);
});

test("shows a month's figures after a tap on the chart", async ({ openApp }) => {
  const { admin, path } = await createCustomer();
  const { month } = (await admin.get('/finance/insights')).body.months[5];
  await createRecord(admin, `${path}/entries`, {
    type: 'collection',
    amountMinor: 1234,
    date: `${month}-15`,
    method: 'card',
  });
  const app = await openApp(admin);
  await app.openTab('Finance');
  await app.openTab('Insights');

  await app.press(/collections €12.34/, 'radio');

  await expect(app.getText('€12.34')).toBeVisible();
});
