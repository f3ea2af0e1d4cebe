import { expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import { createTestAccount, createTestEntry } from '../../../test/factories/finance.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function setUpCompany(openingBalances) {
  server.clock.setTime('2026-03-31T12:00:00Z');
  const admin = await createTestCompany(server);
  const accounts = await Promise.all(
    openingBalances.map(openingBalanceMinor => createTestAccount(admin, { openingBalanceMinor })),
  );
  return { admin, accounts, getInsights: async () => (await admin.get('/finance/insights')).body };
}

it('lists twelve distinct months on the 31st, empty ones included', async () => {
  const { getInsights } = await setUpCompany([]);

  const { months } = await getInsights();

  expect(months.map(({ month }) => month).join(' ')).toBe(
    '2025-04 2025-05 2025-06 2025-07 2025-08 2025-09 2025-10 2025-11 2025-12 2026-01 2026-02 2026-03',
  );
});

it("leaves out another company's entries", async () => {
  await setUpCompany([100]);
  const { getInsights } = await setUpCompany([0]);

  expect(await getInsights()).toMatchObject({
    hasEntries: false,
    receivableMinor: 0,
    topDebtors: [],
  });
});

it('counts an archived account in the totals', async () => {
  const { admin, accounts, getInsights } = await setUpCompany([100, 50, -30, 0]);
  await admin.patch(`/finance/accounts/${accounts[0].id}`, { archived: true });

  expect(await getInsights()).toMatchObject({
    receivableMinor: 150,
    debtorCount: 2,
    payableMinor: 30,
    creditorCount: 1,
  });
});

it('lists the five largest debtors in descending order', async () => {
  const { getInsights } = await setUpCompany([30, 60, -900, 10, 50, 20, 40]);

  const { topDebtors } = await getInsights();

  expect(topDebtors.map(account => account.balanceMinor)).toEqual([60, 50, 40, 30, 20]);
});

it('settles the oldest debt first', async () => {
  const { admin, accounts, getInsights } = await setUpCompany([0]);
  await createTestEntry(admin, accounts[0], { type: 'sale', amountMinor: 100, date: '2025-11-01' });
  await createTestEntry(admin, accounts[0], { type: 'sale', amountMinor: 50, date: '2026-03-20' });
  await createTestEntry(admin, accounts[0], {
    type: 'collection',
    amountMinor: 70,
    date: '2026-03-25',
  });

  const { ageing } = await getInsights();

  expect(ageing).toEqual([
    { bucket: 'not_due', amountMinor: 0 },
    { bucket: 'days_1_30', amountMinor: 50 },
    { bucket: 'days_31_60', amountMinor: 0 },
    { bucket: 'days_61_90', amountMinor: 0 },
    { bucket: 'over_90', amountMinor: 30 },
  ]);
});
