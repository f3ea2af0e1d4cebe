import { expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { parseCsv } from '../../../test/factories/exports.ts';
import { createTestAccount } from '../../../test/factories/finance.ts';
import { previewImport, runImport } from '../../../test/factories/imports.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const HEADER = 'Name;Type;Tax ID;Phone;Opening balance\n';

const listAccounts = async admin => (await admin.get('/finance/accounts')).body.items;
const importRows = (admin, rows) => runImport(admin, 'accounts', HEADER + rows);
const listFaults = async (admin, rows) =>
  (await previewImport(admin, 'accounts', HEADER + rows)).faults;

it("stores a new account's balance as an opening entry of the company's today", async () => {
  server.clock.setTime('2026-03-10T23:00:00Z');
  const admin = await createTestCompany(server, { timeZone: 'Asia/Tokyo' });

  await importRows(admin, 'Baltic Packaging;Vendor;LV 123;+371 555;(€ 1.234,50)');

  const [account] = await listAccounts(admin);
  expect(account).toMatchObject({
    kind: 'supplier',
    taxId: 'LV 123',
    phone: '+371 555',
    balanceMinor: -123450,
  });
  expect((await admin.get(`/finance/accounts/${account.id}/entries`)).body.items).toMatchObject([
    { type: 'opening', date: '2026-03-11', runningBalanceMinor: -123450 },
  ]);
});

it.each([
  ['JPY', '500', 500],
  ['KWD', '0.125', 125],
])('stores %s %s in minor units', async (currency, amount, balanceMinor) => {
  const admin = await createTestCompany(server, { currency });

  await importRows(admin, `Cedar;;;;${amount}`);

  expect(await listAccounts(admin)).toMatchObject([{ balanceMinor }]);
});

it('reads the type under the header Kind', async () => {
  const admin = await createTestCompany(server);

  await runImport(admin, 'accounts', 'Name,Kind\nCedar,Supplier');

  expect(await listAccounts(admin)).toMatchObject([{ kind: 'supplier' }]);
});

it("has a template with the app's labels as headers", async () => {
  const admin = await createTestCompany(server);

  const { body } = await admin.get('/imports/accounts/template?format=csv');

  expect(parseCsv(body)).toEqual([['Name', 'Type', 'Tax ID', 'Phone', 'Opening balance']]);
});

it.each([
  ['Customer.', 'customer'],
  ['Customer & supplier', 'both'],
])('reads the type %j as %s', async (text, kind) => {
  const admin = await createTestCompany(server);

  await importRows(admin, `Cedar;${text}`);

  expect(await listAccounts(admin)).toMatchObject([{ kind }]);
});

it.each(['-----', '====;====;;;====', '```'])('makes no account of the row %s', async row => {
  const report = await importRows(await createTestCompany(server), `Cedar\n${row}`);

  expect(report).toMatchObject({ newCount: 1, skippedRowNumbers: [3] });
});

it('locks the currency', async () => {
  const admin = await createTestCompany(server);

  await importRows(admin, 'Cedar;;;;5');

  expect((await admin.patch('/company', { currency: 'USD' })).body.code).toBe('currency_locked');
});

it('stores each account once when the file is imported twice at once', async () => {
  const admin = await createTestCompany(server);
  const rows = Array.from({ length: 1200 }, (_, index) => `Shop ${index};;;;1`).join('\n');

  await Promise.all([importRows(admin, rows), importRows(admin, rows)]);

  expect((await admin.get('/finance/insights')).body.receivableMinor).toBe(120_000);
});

it('matches by tax id in another spelling', async () => {
  const admin = await createTestCompany(server);
  const account = await createTestAccount(admin, { taxId: 'DE 123-4' });

  await importRows(admin, 'Cedar Joinery;;de1234');

  expect(await listAccounts(admin)).toEqual([{ ...account, name: 'Cedar Joinery' }]);
});

it.each([
  ['its balance', { openingBalanceMinor: 100 }, 'Cedar Joinery;;DE1;;999'],
  ['the values of blank cells', { phone: '555' }, 'Cedar Joinery;;DE1;;'],
])('lets a changed account keep %s', async (_values, values, row) => {
  const admin = await createTestCompany(server);
  const account = await createTestAccount(admin, { taxId: 'DE1', ...values });

  await importRows(admin, row);

  expect(await listAccounts(admin)).toEqual([{ ...account, name: 'Cedar Joinery' }]);
});

it.each([
  ['its leading zeros', '0094019245', '94019245'],
  ['its country prefix', 'DE 123456789', '123456789'],
])('matches by name when the tax id lacks %s', async (_form, taxId, importedTaxId) => {
  const admin = await createTestCompany(server);
  const account = await createTestAccount(admin, { taxId, openingBalanceMinor: 100 });

  await importRows(admin, `Cedar Workshop;;${importedTaxId};;1`);

  expect(await listAccounts(admin)).toEqual([account]);
});

it('keeps a phone number whose leading zero a spreadsheet dropped', async () => {
  const admin = await createTestCompany(server);
  const account = await createTestAccount(admin, { phone: '05321234567' });

  await importRows(admin, 'Cedar Workshop;;;5321234567');

  expect(await listAccounts(admin)).toEqual([account]);
});

it.each(['1.250,-', '1’250.–', '€ 1250,--'])(
  'reads the whole amount %s as positive',
  async text => {
    const admin = await createTestCompany(server);

    await importRows(admin, `Cedar;;;;${text}`);

    expect(await listAccounts(admin)).toMatchObject([{ balanceMinor: 125_000 }]);
  },
);

it('matches an account without a tax id by name', async () => {
  const admin = await createTestCompany(server);
  const { id } = await createTestAccount(admin);

  await importRows(admin, 'CEDAR  workshop;;DE1');

  expect(await listAccounts(admin)).toMatchObject([{ id, taxId: 'DE1' }]);
});

it.each([
  ['another tax id under the same name', 'DE1', 'Cedar Workshop;;DE2'],
  ['a tax id without digits', 'n/a', 'Birch Ltd;;n/a'],
])('does not match %s', async (_form, taxId, row) => {
  const admin = await createTestCompany(server);
  await createTestAccount(admin, { taxId });

  expect(await importRows(admin, row)).toMatchObject({ newCount: 1, changedCount: 0 });
});

it('reports a name that two accounts have', async () => {
  const admin = await createTestCompany(server);
  await createTestAccount(admin);
  await createTestAccount(admin);

  expect(await listFaults(admin, 'Cedar Workshop')).toMatchObject([
    { rowNumber: 2, cause: 'ambiguous_match' },
  ]);
});

it.each([
  ['Cedar;;DE1\nBirch;;DE 1', 'duplicate'],
  ['Cedar;;DE1\ncedar', 'duplicate'],
  ['Cedar\nBirch;partner', 'unknown_kind'],
  ['Cedar\nBirch;;;;0,125', 'too_many_decimals'],
  ['Cedar\n;customer', 'missing'],
])('reports the last of the rows %j as %s', async (rows, cause) => {
  expect(await listFaults(await createTestCompany(server), rows)).toMatchObject([
    { rowNumber: 3, cause },
  ]);
});

it.each([
  ['finance', [{ name: 'refetch', payload: { tag: 'Finance' } }]],
  ['staff', []],
])('sends a %s member the events %j', async (role, expectedEvents) => {
  const admin = await createTestCompany(server);
  const { getEvents } = await connectSocket(server, await addTestMember(server, admin, role));

  await importRows(admin, 'Cedar');

  expect(await getEvents()).toEqual(expectedEvents);
});
