import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  buildCompanyInput,
  createTestCompany,
  createTestUser,
  removeTestMember,
} from '../../../test/factories/company.ts';
import { createTestAccount } from '../../../test/factories/finance.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

describe('creating a company', () => {
  it('makes the creator its admin', async () => {
    const user = await createTestUser(server);

    await user.post('/companies', buildCompanyInput());

    expect((await user.get('/me')).body.memberships).toMatchObject([
      { role: 'admin', company: { name: 'Test Ltd' } },
    ]);
  });

  it('defaults defaultLeaveDays to 14', async () => {
    const admin = await createTestCompany(server);

    expect((await admin.get('/company')).body.defaultLeaveDays).toBe(14);
  });

  it('creates one company for a replayed request', async () => {
    const user = await createTestUser(server);
    const input = buildCompanyInput();
    await user.post('/companies', input);

    expect((await user.post('/companies', input)).status).toBe(200);
    expect((await user.get('/me')).body.memberships).toHaveLength(1);
  });

  it('returns 403 for a replay by a creator who has been removed', async () => {
    const creator = await createTestUser(server);
    const input = buildCompanyInput();
    await creator.post('/companies', input);
    await removeTestMember(server, { userId: creator.userId, companyId: input.id });

    expect((await creator.post('/companies', input)).body.code).toBe('not_a_member');
  });

  it("returns 409 for the id of another user's company", async () => {
    const { companyId } = await createTestCompany(server);
    const user = await createTestUser(server);

    expect((await user.post('/companies', buildCompanyInput({ id: companyId }))).status).toBe(409);
  });

  it.each([
    ['JPY', 0],
    ['HUF', 2],
    ['KWD', 3],
  ])('stores the ISO exponent of %s', async (currency, expectedExponent) => {
    const admin = await createTestCompany(server, { currency });

    expect((await admin.get('/company')).body.currencyExponent).toBe(expectedExponent);
  });

  it.each([
    ['name', ' '],
    ['currency', 'ABC'],
    ['currency', 'XAU'],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '+01:00'],
    ['leaveYearStartMonth', 13],
  ])('returns 422 for the %s %j', async (field, value) => {
    const user = await createTestUser(server);

    const response = await user.post('/companies', buildCompanyInput({ [field]: value }));

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });
});

it('lists each currency with its exponent', async () => {
  const user = await createTestUser(server);

  const { currencies } = (await user.get('/companies/options')).body;

  expect(currencies).toContainEqual({ code: 'EUR', name: 'Euro', exponent: 2 });
});

it("lists a time zone under its city's current name", async () => {
  const user = await createTestUser(server);

  const { timeZones } = (await user.get('/companies/options')).body;

  expect(timeZones).toContainEqual(
    expect.objectContaining({ city: 'Kolkata', name: 'India Standard Time' }),
  );
});

describe('updating a company', () => {
  it('stores the zone that an abbreviation stands for', async () => {
    const admin = await createTestCompany(server);

    await admin.patch('/company', { timeZone: 'PST' });

    expect((await admin.get('/company')).body.timeZone).toBe('America/Los_Angeles');
  });

  it.each([
    ['US/Pacific-New', 'America/Los_Angeles'],
    ['Canada/East-Saskatchewan', 'America/Regina'],
  ])('stores the obsolete zone name %s as %s', async (timeZone, expectedTimeZone) => {
    const admin = await createTestCompany(server, { timeZone });

    expect((await admin.get('/company')).body.timeZone).toBe(expectedTimeZone);
  });

  it('changes only the named fields', async () => {
    const admin = await createTestCompany(server, { defaultLeaveDays: 20 });
    const { body: company } = await admin.get('/company');

    await admin.patch('/company', { name: 'Renamed Ltd' });

    expect((await admin.get('/company')).body).toEqual({ ...company, name: 'Renamed Ltd' });
  });

  it('changes the exponent with the currency while no entry exists', async () => {
    const admin = await createTestCompany(server);
    await createTestAccount(admin);

    expect((await admin.patch('/company', { currency: 'JPY' })).body.currencyExponent).toBe(0);
  });

  it.each([
    ['USD', 409],
    ['EUR', 200],
  ])(
    'setting the currency to %s returns %i once an entry exists in EUR',
    async (currency, expectedStatus) => {
      const admin = await createTestCompany(server);
      await createTestAccount(admin, { openingBalanceMinor: 10_000 });

      expect((await admin.patch('/company', { currency })).status).toBe(expectedStatus);
    },
  );

  it('emits refetch to the members', async () => {
    const admin = await createTestCompany(server);
    const { getEvents } = await connectSocket(server, await addTestMember(server, admin, 'staff'));

    await admin.patch('/company', { name: 'Renamed Ltd' });

    expect(await getEvents()).toEqual([{ name: 'refetch', payload: { tag: 'Company' } }]);
  });
});
