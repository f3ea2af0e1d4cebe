import { addTestMember, createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

async function searchAsRole(openApp, role) {
  const admin = await createTestCompany();
  await createRecord(admin, '/stock/items', { name: 'Cedar plank', sku: 'TB-1', unit: 'pcs' });
  await createRecord(admin, '/finance/accounts', { name: 'Cedar Workshop', kind: 'customer' });
  // The phone does not hold a cancelled task, so its row proves that the server has answered.
  const { id } = await createRecord(admin, '/tasks', { title: 'Oil the cedar' });
  await admin.patch(`/tasks/${id}`, { status: 'cancelled' });
  const app = await openApp(await addTestMember(admin, role));
  await app.press('Search');
  await app.fillField('Search everything', 'CÉDAR');
  await app.waitForText('Oil the cedar');
  return app;
}

test('finds records of several modules and opens an account', async ({ openApp }) => {
  const app = await searchAsRole(openApp, 'finance');
  await expect(app.getText('Cedar plank')).toBeVisible();

  await app.press(/Cedar Workshop/);

  await expect(app.getByRole('heading', 'Cedar Workshop')).toBeVisible();
});

test('shows staff no account', async ({ openApp }) => {
  const app = await searchAsRole(openApp, 'staff');

  await expect(app.getText('Cedar Workshop')).toBeHidden();
});
