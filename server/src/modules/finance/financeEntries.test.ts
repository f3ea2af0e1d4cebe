import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { addTestMember, createTestCompany } from '../../../test/factories/company.ts';
import { createTestAccount, postEntry } from '../../../test/factories/finance.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function setUpAccount(companyValues = {}) {
  const admin = await createTestCompany(server, companyValues);
  const account = await createTestAccount(admin, {
    openingBalanceMinor: 100,
    openingDate: '2026-03-01',
  });
  const path = `/finance/accounts/${account.id}`;
  return {
    admin,
    sendEntry: (values = {}) => postEntry(admin, account, { amountMinor: 40, ...values }),
    voidEntry: (entry, body?) => admin.post(`/finance/entries/${entry.id}/void`, body),
    getBalance: async () => (await admin.get(path)).body.balanceMinor,
    listEntries: (query = '') => fetchAllPages(admin, `${path}/entries?limit=2&${query}`),
  };
}

async function countBlockedQueries() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
    server.context.db,
  );
  return rows.length;
}

it.each([
  ['collection', 60],
  ['purchase', 60],
  ['payment', 140],
  ['sale', 140],
])('a %s of 40 takes a balance of 100 to %i', async (type, expectedBalance) => {
  const { sendEntry, getBalance } = await setUpAccount();

  const { body } = await sendEntry({ type });

  expect(body.account.balanceMinor).toBe(expectedBalance);
  expect(await getBalance()).toBe(expectedBalance);
});

it.each([
  [{ amountMinor: 0 }, 'amountMinor'],
  [{ amountMinor: -1 }, 'amountMinor'],
  [{ amountMinor: 19.99 }, 'amountMinor'],
  [{ type: 'opening', amountMinor: 0 }, 'amountMinor'],
  [{ method: undefined }, 'method'],
  [{ date: '2026-02-30' }, 'date'],
  [{ dueDate: '2026-04-01' }, 'dueDate'],
  [{ type: 'sale', dueDate: '2026-03-09' }, 'dueDate'],
  [{ description: 'a\0b' }, 'description'],
])('rejects %j at %s', async (values, expectedField) => {
  const { sendEntry } = await setUpAccount();

  const { status, body } = await sendEntry(values);

  expect([status, Object.keys(body.fieldErrors)]).toEqual([422, [expectedField]]);
});

it.each([
  ['JPY', 1e9],
  ['EUR', 1e11],
  ['KWD', 1e12],
])('limits an amount in %s to %i minor units', async (currency, amountMinor) => {
  const { sendEntry } = await setUpAccount({ currency });

  expect((await sendEntry({ amountMinor })).status).toBe(201);
  expect((await sendEntry({ amountMinor: amountMinor + 1 })).status).toBe(422);
});

it('records a replayed entry once', async () => {
  const { sendEntry, getBalance } = await setUpAccount();
  const id = randomUUID();
  await sendEntry({ id });

  expect((await sendEntry({ id })).status).toBe(200);
  expect(await getBalance()).toBe(60);
});

it('counts each of twenty simultaneous collections', async () => {
  const { sendEntry, getBalance } = await setUpAccount();

  await Promise.all(Array.from({ length: 20 }, () => sendEntry({ amountMinor: 1 })));

  expect(await getBalance()).toBe(80);
});

it('rejects a second opening balance', async () => {
  const { sendEntry } = await setUpAccount();

  expect((await sendEntry({ type: 'opening' })).body.code).toBe('opening_balance_exists');
});

it('takes a new opening balance once the first is voided', async () => {
  const { sendEntry, voidEntry, listEntries, getBalance } = await setUpAccount();
  await voidEntry((await listEntries())[0]);

  await sendEntry({ type: 'opening', amountMinor: -70 });

  expect(await getBalance()).toBe(-70);
});

it('orders a statement by date, then by order of recording', async () => {
  const { sendEntry, listEntries } = await setUpAccount();
  await sendEntry({ amountMinor: 10, date: '2026-03-10' });
  await sendEntry({ amountMinor: 20, date: '2026-03-10' });
  await sendEntry({ amountMinor: 5, date: '2026-03-05' });

  const entries = await listEntries();

  expect(entries.map(entry => entry.runningBalanceMinor)).toEqual([65, 85, 95, 100]);
});

it('includes earlier entries in the running balance of a period', async () => {
  const { sendEntry, listEntries } = await setUpAccount();
  for (const date of ['2026-03-31', '2026-04-01', '2026-04-02', '2026-04-30', '2026-05-01']) {
    await sendEntry({ amountMinor: 10, date });
  }

  const entries = await listEntries('from=2026-04-01&to=2026-04-30');

  expect(entries.map(entry => entry.runningBalanceMinor)).toEqual([60, 70, 80]);
});

it('restores the balance once when an entry is voided twice at the same time', async () => {
  const { sendEntry, voidEntry, getBalance } = await setUpAccount();
  const { body: entry } = await sendEntry();

  await Promise.all([voidEntry(entry), voidEntry(entry)]);

  expect(await getBalance()).toBe(100);
});

it('keeps the user, time and reason of the first void', async () => {
  server.clock.setTime('2026-03-11T10:00:00Z');
  const { admin, sendEntry, voidEntry } = await setUpAccount();
  const accountant = await addTestMember(server, admin, 'finance');
  const { body: entry } = await sendEntry();
  await accountant.post(`/finance/entries/${entry.id}/void`, { reason: 'Entered twice' });

  const { body } = await voidEntry(entry, { reason: 'Wrong account' });

  expect(body).toMatchObject({
    voided: true,
    voidedBy: accountant.userId,
    voidedAt: expect.stringMatching(/^2026-03-11T10/),
    voidReason: 'Entered twice',
  });
});

it("rejects an amount typed in another currency than the company's", async () => {
  const { sendEntry } = await setUpAccount();

  expect((await sendEntry({ currency: 'JPY' })).body.code).toBe('currency_changed');
});

it('rejects an entry that waited for a change of currency', async () => {
  const { admin, sendEntry } = await setUpAccount();
  const change = await server.context.db.startTransaction().execute();
  await sql`select from companies where id = ${admin.companyId} for update`.execute(change);
  await sql`update companies set currency = 'USD' where id = ${admin.companyId}`.execute(change);

  const pendingResponse = sendEntry();
  await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(1);
  await change.commit().execute();

  expect((await pendingResponse).body.code).toBe('currency_changed');
});

it.each([
  ['finance', [{ name: 'refetch', payload: { tag: 'Finance' } }]],
  ['staff', []],
])('emits to a %s member only what the role may see', async (role, expectedEvents) => {
  const { admin, sendEntry } = await setUpAccount();
  const { getEvents } = await connectSocket(server, await addTestMember(server, admin, role));

  await sendEntry();

  expect(await getEvents()).toEqual(expectedEvents);
});
