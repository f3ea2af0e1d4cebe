import { describe, expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import {
  fetchCsvRecords,
  fetchPdfPages,
  fetchSheetRows,
  insertSales,
} from '../../../test/factories/exports.ts';
import { createTestAccount, createTestEntry } from '../../../test/factories/finance.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const OPENING = { openingBalanceMinor: 10_000, openingDate: '2026-02-01' };
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function createStatement(accountValues = {}, companyValues = {}) {
  const admin = await createTestCompany(server, companyValues);
  const account = await createTestAccount(admin, accountValues);
  return { admin, account, path: `accounts/${account.id}/statement` };
}

describe('balances', () => {
  it('writes what the company owes as a negative amount', async () => {
    const { admin } = await createStatement({
      kind: 'supplier',
      taxId: '007',
      phone: '+31 20',
      openingBalanceMinor: -123_450,
    });

    expect(await fetchSheetRows(admin, 'accounts')).toEqual([
      ['Name', 'Type', 'Tax ID', 'Phone', 'Balance'],
      ['Cedar Workshop', 'Supplier', '007', '+31 20', -1234.5],
    ]);
  });

  it('lists an archived account only while it has a balance', async () => {
    const { admin, account } = await createStatement(OPENING);
    for (const { id } of [account, await createTestAccount(admin, { name: 'Settled' })]) {
      await admin.patch(`/finance/accounts/${id}`, { archived: true });
    }

    expect(await fetchCsvRecords(admin, 'accounts')).toMatchObject([{ Name: 'Cedar Workshop' }]);
  });

  it("uses the currency's number of decimals", async () => {
    const { admin } = await createStatement(OPENING, { currency: 'JPY' });

    expect(await fetchCsvRecords(admin, 'accounts')).toMatchObject([{ Balance: '10000' }]);
  });
});

describe('statement', () => {
  it("shows the balance brought forward and the period's closing balance", async () => {
    const { admin, account, path } = await createStatement(OPENING);
    await createTestEntry(admin, account, { date: '2026-03-01' });
    await createTestEntry(admin, account, { date: '2026-03-31', type: 'sale', amountMinor: 500 });
    await createTestEntry(admin, account, { date: '2026-04-01' });

    const [page] = await fetchPdfPages(admin, path, MARCH);

    expect(page).toContain(
      'Balance brought forward 100.00 Mar 1, 2026 Payment received Bank 40.00 60.00',
    );
    expect(page).toContain('Closing balance 5.00 40.00 65.00');
  });

  it.each([
    [10_000, 'Cedar Workshop owes Test Ltd €100.00'],
    [-10_000, 'Test Ltd owes Cedar Workshop €100.00'],
    [0, 'the account is settled'],
  ])('says who owes a balance of %i', async (openingBalanceMinor, expectedText) => {
    const { admin, path } = await createStatement({ openingBalanceMinor });

    expect(await fetchPdfPages(admin, path)).toEqual([expect.stringContaining(expectedText)]);
  });

  it('sets Latin, Greek and Cyrillic text', async () => {
    const name = 'Şişli Łódź Αθήνα Київ';
    const { admin, path } = await createStatement({ name });

    expect(await fetchPdfPages(admin, path)).toEqual([expect.stringContaining(name)]);
  });

  it.each([
    ['de-DE', '1. Feb. 2026 Opening balance 1.234,50'],
    ['ar-EG', '1 Feb 2026 Opening balance 1,234.50'],
  ])('formats dates and amounts for %s', async (locale, expectedText) => {
    const { admin, path } = await createStatement({ ...OPENING, openingBalanceMinor: 123_450 });

    expect(await fetchPdfPages(admin, path, { locale })).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  it('repeats the header on every page', async () => {
    const { admin, account, path } = await createStatement();
    await insertSales(server, admin, account, 60);

    expect(await fetchPdfPages(admin, path)).toEqual(
      Array(3).fill(expect.stringContaining('Date Details Debit Credit Balance')),
    );
  });

  it('numbers every page', async () => {
    const { admin, account, path } = await createStatement();
    await insertSales(server, admin, account, 60);

    expect(await fetchPdfPages(admin, path)).toEqual(
      [1, 2, 3].map(pageNumber => expect.stringContaining(`Page ${pageNumber} of 3`)),
    );
  });

  it('rejects a PDF of more than 1,000 entries', async () => {
    const { admin, account, path } = await createStatement();
    await insertSales(server, admin, account, 1001);

    expect((await admin.get(`/exports/${path}`)).body.code).toBe('export_too_large');
  });

  it('leaves out voided entries', async () => {
    const { admin, account, path } = await createStatement(OPENING);
    const { id } = await createTestEntry(admin, account);
    await admin.post(`/finance/entries/${id}/void`, {});

    expect(await fetchCsvRecords(admin, path)).toMatchObject([{ Type: 'Opening balance' }]);
  });

  it('carries the running balance across pages of a CSV', async () => {
    const { admin, account, path } = await createStatement(OPENING);
    await insertSales(server, admin, account, 1005);

    const records = await fetchCsvRecords(admin, path, MARCH);

    expect(records.map(record => record.Balance)).toEqual(
      Array.from({ length: 1006 }, (_, index) => `${100 + index}.00`),
    );
  });

  it('writes dates as date cells', async () => {
    const { admin, path } = await createStatement(OPENING);

    const [, [date]] = await fetchSheetRows(admin, path);

    expect(date).toEqual(new Date('2026-02-01'));
  });
});

describe('receipt', () => {
  it.each([
    ['collection', 'Amount received €40.00 Received from Cedar Workshop Received by Test Ltd'],
    ['payment', 'Amount paid €40.00 Paid to Cedar Workshop Paid by Test Ltd'],
  ])('names the amount and both parties of a %s', async (type, expectedText) => {
    const { admin, account } = await createStatement();
    const { id } = await createTestEntry(admin, account, { type });

    expect(await fetchPdfPages(admin, `entries/${id}/receipt`)).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  it('marks a voided entry as not valid', async () => {
    const { admin, account } = await createStatement();
    const { id } = await createTestEntry(admin, account);
    await admin.post(`/finance/entries/${id}/void`, {});

    expect(await fetchPdfPages(admin, `entries/${id}/receipt`)).toEqual([
      expect.stringContaining('This receipt is not valid'),
    ]);
  });

  it('returns 422 for a sale', async () => {
    const { admin, account } = await createStatement();
    const { id } = await createTestEntry(admin, account, { type: 'sale' });

    expect((await admin.get(`/exports/entries/${id}/receipt`)).status).toBe(422);
  });
});
