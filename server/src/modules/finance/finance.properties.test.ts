// Random histories are recorded through the API and compared with a plain recomputation.
import dayjs from 'dayjs';
import { sortBy, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import { createTestAccount, createTestEntry } from '../../../test/factories/finance.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { getNetBalance } from './finance.service.ts';

const server = setUpTestServer();

const TODAY = '2026-03-31';
const SIGNS = { payment: 1, sale: 1, collection: -1, purchase: -1 };

const getDate = dayOffset => dayjs(TODAY).add(dayOffset, 'day').format('YYYY-MM-DD');

const entryArbitrary = fc
  .record({
    type: fc.constantFrom('sale', 'sale', 'payment', 'collection', 'purchase'),
    amountMinor: fc.noBias(fc.integer({ min: 1, max: 100_000 })),
    dayOffset: fc.oneof(
      fc.integer({ min: -400, max: 40 }),
      fc.constantFrom(0, -1, -30, -31, -60, -61, -90, -91),
    ),
    termDays: fc.constantFrom(0, 30, 60),
    isVoided: fc.constantFrom(false, false, false, true),
  })
  .map(({ dayOffset, termDays, ...entry }) => ({
    ...entry,
    date: getDate(dayOffset),
    dueDate: entry.type === 'sale' && termDays > 0 ? getDate(dayOffset + termDays) : null,
  }));

const historiesArbitrary = fc.array(fc.array(entryArbitrary, { minLength: 6, maxLength: 12 }), {
  minLength: 2,
  maxLength: 3,
});

async function recordHistory(admin, entries) {
  const account = await createTestAccount(admin);
  for (const { isVoided, ...values } of entries) {
    const { id } = await createTestEntry(admin, account, values);
    if (isVoided) {
      await admin.post(`/finance/entries/${id}/void`);
    }
  }
  return { entries, path: `/finance/accounts/${account.id}` };
}

function checkProperty(assertCompany) {
  server.clock.setTime(`${TODAY}T12:00:00Z`);
  const property = fc.asyncProperty(historiesArbitrary, async histories => {
    const admin = await createTestCompany(server);
    await assertCompany(
      admin,
      await Promise.all(histories.map(entries => recordHistory(admin, entries))),
    );
  });
  return fc.assert(property, { seed: 20_260_331, numRuns: 8, endOnFailure: true });
}

function getChange({ type, amountMinor, isVoided }) {
  return isVoided ? 0 : SIGNS[type] * amountMinor;
}

function calculateAgeing(entries) {
  const buckets = [0, 0, 0, 0, 0];
  const debts = entries.filter(entry => getChange(entry) > 0);
  let credit = sumBy(entries, entry => Math.max(0, -getChange(entry)));
  for (const debt of sortBy(debts, [entry => entry.dueDate ?? entry.date])) {
    const settledAmount = Math.min(credit, debt.amountMinor);
    const overdueDays = dayjs(TODAY).diff(debt.dueDate ?? debt.date, 'day');
    credit -= settledAmount;
    buckets[[0, 30, 60, 90, Infinity].findIndex(limit => overdueDays <= limit)] +=
      debt.amountMinor - settledAmount;
  }
  return buckets;
}

it('keeps each balance and the net balance equal to the sum of the entries', () =>
  checkProperty(async (admin, accounts) => {
    for (const { path, entries } of accounts) {
      expect((await admin.get(path)).body.balanceMinor).toBe(sumBy(entries, getChange));
    }
    const netBalance = await getNetBalance({ db: server.context.db, companyId: admin.companyId });
    expect(netBalance).toBe(sumBy(accounts, ({ entries }) => sumBy(entries, getChange)));
  }));

it('gives the right running balance on every page', () =>
  checkProperty(async (admin, accounts) => {
    for (const { path, entries } of accounts) {
      const changes = sortBy(entries, ['date']).map(getChange);
      const expectedBalances = changes.map((_, index) => sum(changes.slice(0, index + 1)));

      const statement = await fetchAllPages(admin, `${path}/entries?limit=2`);

      expect(statement.map(entry => entry.runningBalanceMinor).reverse()).toEqual(expectedBalances);
    }
  }));

it('ages receivables as if each credit settled the debt that fell due first', () =>
  checkProperty(async (admin, accounts) => {
    const { ageing, receivableMinor } = (await admin.get('/finance/insights')).body;

    ageing.forEach(({ amountMinor }, index) => {
      expect(amountMinor).toBe(sumBy(accounts, ({ entries }) => calculateAgeing(entries)[index]));
    });
    expect(sumBy(ageing, bucket => bucket.amountMinor)).toBe(receivableMinor);
    for (const { path, entries } of accounts) {
      expect((await admin.get(path)).body.overdueMinor).toBe(
        sum(calculateAgeing(entries).slice(1)),
      );
    }
  }));

it("totals each month's collections and payments without the voided ones", () =>
  checkProperty(async (admin, accounts) => {
    const entries = accounts.flatMap(account => account.entries).filter(entry => !entry.isVoided);
    const sumMonth = (month, type) =>
      sumBy(entries, entry =>
        entry.type === type && entry.date.startsWith(month) ? entry.amountMinor : 0,
      );

    const { months } = (await admin.get('/finance/insights')).body;

    expect(months).toEqual(
      months.map(({ month }) => ({
        month,
        collectionsMinor: sumMonth(month, 'collection'),
        paymentsMinor: sumMonth(month, 'payment'),
      })),
    );
  }));
