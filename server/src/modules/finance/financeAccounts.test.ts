import { expect, it } from 'vitest';
import { createTestCompany } from '../../../test/factories/company.ts';
import {
  buildAccountInput,
  createTestAccount,
  createTestEntry,
  postEntry,
} from '../../../test/factories/finance.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function setUpAccount(values = {}) {
  const admin = await createTestCompany(server);
  const account = await createTestAccount(admin, values);
  return { admin, account, path: `/finance/accounts/${account.id}` };
}

it.each([10_000, -10_000])('stores an opening balance of %i as an entry', async amountMinor => {
  const { admin, account, path } = await setUpAccount({ openingBalanceMinor: amountMinor });

  const { body } = await admin.get(`${path}/entries`);

  expect(account.balanceMinor).toBe(amountMinor);
  expect(body.items).toMatchObject([{ type: 'opening', amountMinor, method: null }]);
});

it("dates an opening balance today in the company's time zone", async () => {
  server.clock.setTime('2026-03-31T20:00:00Z');
  const admin = await createTestCompany(server, { timeZone: 'Asia/Tokyo' });
  const account = await createTestAccount(admin, { openingBalanceMinor: 500 });

  const { body } = await admin.get(`/finance/accounts/${account.id}/entries`);

  expect(body.items[0].date).toBe('2026-04-01');
});

it('stores no account when its opening balance is above the limit', async () => {
  const admin = await createTestCompany(server);

  const response = await admin.post(
    '/finance/accounts',
    buildAccountInput({ openingBalanceMinor: -100_000_000_001 }),
  );

  expect(response.body.fieldErrors).toHaveProperty('openingBalanceMinor');
  expect((await admin.get('/finance/accounts')).body.items).toEqual([]);
});

it('records the opening balance of a replayed create once', async () => {
  const admin = await createTestCompany(server);
  const input = buildAccountInput({ openingBalanceMinor: 100 });
  await admin.post('/finance/accounts', input);

  expect(await admin.post('/finance/accounts', input)).toMatchObject({
    status: 200,
    body: { balanceMinor: 100 },
  });
});

it.each([
  ['', ['alder', 'Baltic', 'Café 100%']],
  ['kind=customer', ['alder', 'Café 100%']],
  ['kind=supplier', ['Baltic', 'Café 100%']],
  ['archived=true', ['Delta']],
  ['overdue=true', ['alder']],
  ['search=CAFE', ['Café 100%']],
  ['search=%25', ['Café 100%']],
  ['search=de811', ['Baltic']],
  ['search=5550142', ['Café 100%']],
])('lists the accounts that match "%s" by name', async (query, expectedNames) => {
  const { admin, path } = await setUpAccount({ name: 'Delta' });
  await admin.patch(path, { archived: true });
  await createTestAccount(admin, { name: 'Café 100%', kind: 'both', phone: '555 01 42' });
  await createTestAccount(admin, { name: 'Baltic', kind: 'supplier', taxId: 'DE811' });
  await createTestAccount(admin, {
    name: 'alder',
    openingBalanceMinor: 1,
    openingDate: '2000-01-01',
  });

  const accounts = await fetchAllPages(admin, `/finance/accounts?limit=1&${query}`);

  expect(accounts.map(account => account.name)).toEqual(expectedNames);
});

it('changes only the fields that an update names, and never the balance', async () => {
  const { admin, account, path } = await setUpAccount({
    taxId: 'DE811',
    phone: '555',
    openingBalanceMinor: 100,
  });

  const { body } = await admin.patch(path, { phone: null, balanceMinor: 0 });

  expect(body).toEqual({ ...account, phone: null });
});

it('rejects an entry on an archived account', async () => {
  const { admin, account, path } = await setUpAccount();
  await admin.patch(path, { archived: true });

  expect(await postEntry(admin, account)).toMatchObject({
    status: 409,
    body: { code: 'account_archived' },
  });
});

it('takes entries again on a restored account', async () => {
  const { admin, account, path } = await setUpAccount();
  await admin.patch(path, { archived: true });
  await admin.patch(path, { archived: false });

  expect((await postEntry(admin, account)).status).toBe(201);
});

it('deletes an account without entries', async () => {
  const { admin, path } = await setUpAccount();

  expect((await admin.delete(path)).status).toBe(204);
  expect((await admin.get(path)).status).toBe(404);
});

it('rejects deleting an account whose only entry is voided', async () => {
  const { admin, account, path } = await setUpAccount();
  const entry = await createTestEntry(admin, account);
  await admin.post(`/finance/entries/${entry.id}/void`);

  expect(await admin.delete(path)).toMatchObject({
    status: 409,
    body: { code: 'account_has_entries' },
  });
});

it('lets only one of a simultaneous entry and deletion succeed', async () => {
  const { admin, account, path } = await setUpAccount();

  const responses = await Promise.all([postEntry(admin, account), admin.delete(path)]);

  expect(responses.map(response => response.status).join()).toBeOneOf(['201,409', '404,204']);
});
