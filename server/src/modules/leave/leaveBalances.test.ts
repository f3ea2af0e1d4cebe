import { expect, it } from 'vitest';
import { requireSuccess } from '../../../scripts/apiClient.ts';
import { createTestCompany, removeTestMember } from '../../../test/factories/company.ts';
import {
  createLeaveTeam,
  createTestLeave,
  fetchBalance,
  postLeave,
  postLeaveAction,
  recordTestLeave,
} from '../../../test/factories/leave.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const NEW_YEAR_PERIOD = { start: '2026-12-28', end: '2027-01-05' };

function fetchValuesByYear(member, field, years = [2026, 2027, 2028]) {
  return Promise.all(years.map(async year => (await fetchBalance(member, year))[field]));
}

function putEntitlement(admin, member, entitledDays) {
  return admin.put(`/leave/members/${member.userId}/entitlements/2027`, { entitledDays });
}

function updateCompany(admin, changes) {
  return requireSuccess(admin.patch('/company', changes));
}

it.each([
  ['2027-03-31', { year: 2026, start: '2026-04-01', end: '2027-03-31', remainingDays: 9 }],
  ['2027-04-01', { year: 2027, start: '2027-04-01', end: '2028-03-31', remainingDays: 14 }],
])(
  'returns the leave year that holds %s when the year starts in April',
  async (today, expectedBalance) => {
    const { admin, staff } = await createLeaveTeam(server, { today, leaveYearStartMonth: 4 });
    await recordTestLeave(admin, staff);

    expect((await staff.get('/leave/balance')).body).toMatchObject(expectedBalance);
  },
);

it('draws on each leave year for its own days', async () => {
  const { admin, staff } = await createLeaveTeam(server);

  await postLeaveAction(admin, await createTestLeave(staff, NEW_YEAR_PERIOD), 'approve');

  expect(await fetchValuesByYear(staff, 'usedDays')).toEqual([4, 3, 0]);
});

it.each(['sick', 'unpaid'])('does not count %s leave against the balance', async type => {
  const { admin, staff } = await createLeaveTeam(server, { defaultLeaveDays: 2 });

  await recordTestLeave(admin, staff, { type });

  expect(await fetchBalance(staff)).toMatchObject({ usedDays: 0, remainingDays: 2 });
});

it('sets an entitlement for one member and one year', async () => {
  const { admin, staff } = await createLeaveTeam(server);

  await putEntitlement(admin, staff, 17.5);

  expect(await fetchValuesByYear(staff, 'entitledDays')).toEqual([14, 17.5, 14]);
  expect((await fetchBalance(admin)).entitledDays).toBe(14);
});

it('restores the default for an entitlement of null', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await putEntitlement(admin, staff, 20);

  const { body } = await putEntitlement(admin, staff, null);

  expect(body).toMatchObject({ entitledDays: 14, hasOwnEntitlement: false });
});

it.each([-1, 10.3, 367])('returns 422 for an entitlement of %d', async entitledDays => {
  const { admin, staff } = await createLeaveTeam(server);

  expect((await putEntitlement(admin, staff, entitledDays)).status).toBe(422);
});

it('reports 0 remainingDays once the entitlement is below the booked days', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await createTestLeave(staff);
  await putEntitlement(admin, staff, 0);

  const { body } = await postLeave(staff, { start: '2027-02-01', end: '2027-02-01' });

  expect(body.remainingDays).toBe(0);
});

it('applies a new default from the current leave year on', async () => {
  const { admin, staff } = await createLeaveTeam(server);

  await updateCompany(admin, { defaultLeaveDays: 18 });
  await updateCompany(admin, { defaultLeaveDays: 20 });

  expect(await fetchValuesByYear(staff, 'entitledDays')).toEqual([14, 20, 20]);
});

it('gives the current default to a year that a new start month makes current', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await updateCompany(admin, { defaultLeaveDays: 20 });

  await updateCompany(admin, { leaveYearStartMonth: 4 });

  expect(await fetchValuesByYear(staff, 'entitledDays', [2025, 2026])).toEqual([14, 20]);
});

it('regroups the booked days after a change of start month', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await recordTestLeave(admin, staff, NEW_YEAR_PERIOD);

  await updateCompany(admin, { leaveYearStartMonth: 4 });

  expect(await fetchValuesByYear(staff, 'usedDays')).toEqual([7, 0, 0]);
});

it('lists the balances of active members only', async () => {
  const { admin, staff } = await createLeaveTeam(server);
  await createTestLeave(admin);
  await removeTestMember(server, staff);

  expect(await fetchAllPages(admin, '/leave/balances?limit=1')).toMatchObject([
    { userId: admin.userId, pendingDays: 5 },
  ]);
});

it("returns 404 for the balance of another company's member", async () => {
  const { admin } = await createLeaveTeam(server);
  const { userId } = await createTestCompany(server);

  expect((await admin.get(`/leave/balance?userId=${userId}`)).status).toBe(404);
});
