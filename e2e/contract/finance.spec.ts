import { expect, test } from './fixtures';

const CUSTOMER = {
  name: 'Cedar Workshop',
  kind: 'customer',
  openingBalanceMinor: 100,
  openingDate: '2020-03-01',
};
const COLLECTION = { type: 'collection', amountMinor: 40, date: '2020-03-10', method: 'cash' };

async function createAccountPath(admin, values = {}) {
  const { id } = await admin.create('/finance/accounts', { ...CUSTOMER, ...values });
  return `/finance/accounts/${id}`;
}

test('lists a period of the statement newest first, with running balances', async ({ admin }) => {
  const path = await createAccountPath(admin);
  await admin.create(`${path}/entries`, { ...COLLECTION, amountMinor: 10 });
  await admin.create(`${path}/entries`, { ...COLLECTION, amountMinor: 20 });
  await admin.create(`${path}/entries`, { ...COLLECTION, amountMinor: 5, date: '2020-03-05' });

  const { items } = await admin.get(`${path}/entries`, { from: '2020-03-05' });

  expect(items.map(entry => entry.runningBalanceMinor)).toEqual([65, 85, 95]);
});

test('returns a voided entry with its restored account', async ({ admin }) => {
  const { id } = await admin.create(`${await createAccountPath(admin)}/entries`, COLLECTION);

  expect(await admin.post(`/finance/entries/${id}/void`, { reason: 'Duplicate' })).toMatchObject({
    voided: true,
    voidedBy: admin.userId,
    voidReason: 'Duplicate',
    account: { balanceMinor: 100 },
  });
});

test('applies a replayed entry once', async ({ admin }) => {
  const path = await createAccountPath(admin);
  const { id } = await admin.create(`${path}/entries`, COLLECTION);

  expect(await admin.post(`${path}/entries`, { id, ...COLLECTION })).toMatchObject({
    account: { balanceMinor: 60 },
  });
});

test('rejects a second opening balance', async ({ admin }) => {
  const path = await createAccountPath(admin);

  expect(await admin.create(`${path}/entries`, { ...COLLECTION, type: 'opening' })).toMatchObject({
    status: 409,
    code: 'opening_balance_exists',
  });
});

test('rejects an entry on an archived account', async ({ admin }) => {
  const path = await createAccountPath(admin);
  await admin.patch(path, { archived: true });

  expect(await admin.create(`${path}/entries`, COLLECTION)).toMatchObject({
    status: 409,
    code: 'account_archived',
  });
});

test('rejects deleting an account with entries', async ({ admin }) => {
  expect(await admin.delete(await createAccountPath(admin))).toMatchObject({
    status: 409,
    code: 'account_has_entries',
  });
});

test('lists an account of both kinds among the suppliers', async ({ admin }) => {
  await createAccountPath(admin);
  await createAccountPath(admin, { name: 'Delta Freight', kind: 'both' });

  const { items } = await admin.get('/finance/accounts', { kind: 'supplier' });

  expect(items).toMatchObject([{ name: 'Delta Freight' }]);
});

test('sums the balances and ages the receivables', async ({ admin }) => {
  const path = await createAccountPath(admin);
  await createAccountPath(admin, { name: 'Baltic Packaging', openingBalanceMinor: -30 });
  await admin.create(`${path}/entries`, {
    type: 'sale',
    amountMinor: 50,
    date: '2020-03-02',
    dueDate: '2199-01-01',
  });

  const { ageing, ...insights } = await admin.get('/finance/insights');

  expect(insights).toMatchObject({
    receivableMinor: 150,
    payableMinor: 30,
    topDebtors: [{ name: 'Cedar Workshop' }],
  });
  expect(ageing.map(bucket => bucket.amountMinor)).toEqual([50, 0, 0, 0, 100]);
});
