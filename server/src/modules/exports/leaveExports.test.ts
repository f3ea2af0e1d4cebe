import { expect, it } from 'vitest';
import { fetchCsvRecords } from '../../../test/factories/exports.ts';
import { createLeaveTeam, createTestLeave } from '../../../test/factories/leave.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function createRequests() {
  const { admin, staff } = await createLeaveTeam(server);
  await createTestLeave(staff, { note: 'Skiing' });
  await createTestLeave(admin, { note: 'Moving', start: '2027-02-01', end: '2027-02-02' });
  return { admin, staff };
}

it("gives an admin every member's requests", async () => {
  const { admin } = await createRequests();

  expect(await fetchCsvRecords(admin, 'leave')).toMatchObject([
    { Note: 'Moving', Type: 'Annual', From: '2027-02-01', 'Working days': '2' },
    { Note: 'Skiing', Status: 'Pending', To: '2027-01-22', 'Working days': '5' },
  ]);
});

it('gives staff only their own requests', async () => {
  const { staff } = await createRequests();

  expect(await fetchCsvRecords(staff, 'leave')).toMatchObject([{ Note: 'Skiing' }]);
});

it('lists a request that has only its last day in the period', async () => {
  const { admin } = await createRequests();

  const records = await fetchCsvRecords(admin, 'leave', { from: '2027-01-22', to: '2027-01-31' });

  expect(records).toMatchObject([{ Note: 'Skiing' }]);
});
